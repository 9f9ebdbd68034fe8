import { useQueryClient } from '@tanstack/react-query';

import { usePurchasePolling } from '@/hooks/transactions/useTransactions';
import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import {
  decideLimitOverride,
  fetchLimitOverrides,
  type OverrideFilter,
  requestLimitOverride,
} from '@/services/limitOverridesApi';
import type { LimitOverride, OverrideDecision } from '@/types/cards';
import type { Schema } from '@/types/schema';
import { overrideRequestSchema } from '@/utils/cardSchemas';
import { formatMoney } from '@/utils/money';

import { CARD_QUERY_KEYS } from './useCardAction';
import type { CardForm } from './useCardForms';

const OVERRIDES_QUERY_KEY = ['limit-overrides'];

export function useLimitOverrides(status: OverrideFilter): PagedQuery<Schema<'LimitOverridePage'>> {
  return usePagedQuery({
    queryKey: [...OVERRIDES_QUERY_KEY, status],
    fetchPage: (cursor, signal) => fetchLimitOverrides({ status, cursor }, signal),
    staleTime: 0,
    ...usePurchasePolling(),
  });
}

interface DecisionVariables {
  overrideId: string;
  decision: OverrideDecision;
}

export function useOverrideDecision(): ApiMutation<LimitOverride, DecisionVariables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    send: ({ overrideId, decision }: DecisionVariables) =>
      decideLimitOverride(overrideId, decision),
    invalidates: [OVERRIDES_QUERY_KEY, ...CARD_QUERY_KEYS],
    successMessage: ({ amount, driver, status }) =>
      `${formatMoney(amount)} ${status} for ${driver.name}`,
    // Another manager may have answered first.
    onError: () => void queryClient.invalidateQueries({ queryKey: OVERRIDES_QUERY_KEY }),
  });
}

export function useOverrideRequestForm(
  onSent: () => void,
): Omit<CardForm<typeof overrideRequestSchema>, 'hasUnsavedChanges'> {
  const form = useValidatedForm(overrideRequestSchema, { amount: '', note: '' });
  const mutation = useApiMutation({
    send: requestLimitOverride,
    form,
    invalidates: [OVERRIDES_QUERY_KEY, ['my-card']],
    successMessage: 'Request sent',
    onSuccess: onSent,
  });
  return {
    form,
    submit: form.handleSubmit((body) => mutation.submit(body)),
    isSaving: mutation.isPending,
  };
}
