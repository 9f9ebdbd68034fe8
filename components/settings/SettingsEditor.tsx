import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  ChipGroupField,
  DetailRow,
  DiscardGuard,
  EmailField,
  FormSection,
  MoneyField,
  Screen,
  SelectField,
  TextField,
} from '@/components/ui';
import { FUEL_OPTIONS } from '@/constants/fuels';
import { useSettingsForm } from '@/hooks/settings/useFleetSettings';
import type { FleetSettings } from '@/services/fleetApi';
import { formatWholeMoney } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { listTimeZoneOptions } from '@/utils/timeZones';

interface SettingsEditorProps extends PropsWithChildren {
  title: string;
  settings: FleetSettings;
}

/** `children` appear above the form. */
export function SettingsEditor({ title, settings, children }: SettingsEditorProps): ReactNode {
  const { form, submit, isSaving, hasUnsavedChanges } = useSettingsForm(settings);
  const { control } = form;
  return (
    <Screen
      title={title}
      footer={<Button label="Save settings" needsNetwork isLoading={isSaving} onPress={submit} />}
    >
      {children}
      <FormSection title="Company">
        <TextField control={control} name="name" label="Company name" autoCapitalize="words" />
        <EmailField
          control={control}
          name="billingEmail"
          label="Billing contact"
          hint="Invoices and payment notices go to this email."
        />
        <SelectField
          control={control}
          name="timeZone"
          label="Time zone"
          hint="Daily and monthly limits reset at midnight in this zone."
          options={listTimeZoneOptions(settings.timeZone)}
        />
      </FormSection>
      <FormSection
        title="Default card limits"
        description="For new cards. Existing cards keep their own."
      >
        <MoneyField control={control} name="defaultPerTxn" label="Per purchase" />
        <MoneyField control={control} name="defaultDaily" label="Daily" />
        <MoneyField control={control} name="defaultMonthly" label="Monthly" />
      </FormSection>
      <FormSection title="Fuel types">
        <ChipGroupField
          control={control}
          name="allowedFuels"
          label="Allowed fuels"
          hint="Turning a fuel off applies to every card at once."
          options={FUEL_OPTIONS}
        />
      </FormSection>
      <FormSection title="Credit terms" description="To change these, ask in Support chat.">
        <View>
          <DetailRow label="Credit limit" value={formatWholeMoney(settings.creditLimit)} />
          <DetailRow label="Time to pay" value={formatCount(settings.paymentTermsDays, 'day')} />
        </View>
      </FormSection>
      <DiscardGuard hasChanges={hasUnsavedChanges} />
    </Screen>
  );
}
