import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useValidatedForm';
import { fetchFleetSettings, type FleetSettings, updateFleetSettings } from '@/services/fleetApi';
import {
  buildRequiredTextSchema,
  checkLimitOrder,
  emailSchema,
  fuelListSchema,
  spendingLimitSchema,
} from '@/utils/validation';

const SETTINGS_QUERY_KEY = ['fleet', 'settings'];

const settingsSchema = v.pipe(
  v.object({
    name: buildRequiredTextSchema("Enter your company's name.", 100),
    billingEmail: emailSchema,
    timeZone: v.string(),
    defaultPerTxn: spendingLimitSchema,
    defaultDaily: spendingLimitSchema,
    defaultMonthly: spendingLimitSchema,
    allowedFuels: fuelListSchema,
  }),
  checkLimitOrder('defaultPerTxn', 'defaultDaily', 'defaultMonthly'),
);

interface SettingsForm {
  form: UseFormReturn<v.InferOutput<typeof settingsSchema>>;
  submit: () => void;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
}

export function useFleetSettings(): UseQueryResult<FleetSettings> {
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: ({ signal }) => fetchFleetSettings(signal),
    staleTime: 0,
  });
}

export function useSettingsForm(settings: FleetSettings): SettingsForm {
  const queryClient = useQueryClient();
  const { goBack } = useAppNavigation();
  const form = useEditForm(settingsSchema, {
    name: settings.name,
    billingEmail: settings.billingEmail,
    timeZone: settings.timeZone,
    defaultPerTxn: settings.defaultPerTxn,
    defaultDaily: settings.defaultDaily,
    defaultMonthly: settings.defaultMonthly,
    allowedFuels: settings.allowedFuels,
  });
  const mutation = useApiMutation({
    send: updateFleetSettings,
    form,
    // The empty key matches every query: the time zone and the fuels affect most screens.
    invalidates: [[]],
    successMessage: 'Settings saved',
    onSuccess: goBack,
    // After a version conflict, the other manager's values fill the fields not edited here.
    onError: () => void queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY }),
  });
  return {
    form,
    submit: form.handleSubmit((values) =>
      mutation.submit({ ...values, version: settings.version }),
    ),
    isSaving: mutation.isPending,
    hasUnsavedChanges: form.formState.isDirty && !mutation.isSuccess,
  };
}
