import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, ListRow, MoneyField, Sheet, TextField } from '@/components/ui';
import { OVERRIDE_STATUSES } from '@/constants/cards';
import { SPACING } from '@/constants/theme';
import { useOverrideRequestForm } from '@/hooks/cards/useLimitOverrides';
import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import type { DriverCard, LimitOverride } from '@/types/cards';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

function OverrideStatusBanner({ override }: { override: LimitOverride }): ReactNode {
  const expiryTime = formatDateTime(override.expiresAt, useFleetTimeZone());
  const amount = formatMoney(override.amount);
  const { tone, icon } = OVERRIDE_STATUSES[override.status];
  const texts: Partial<Record<LimitOverride['status'], { title: string; message: string }>> = {
    requested: {
      title: `You asked for ${amount} extra`,
      message: "We'll tell you as soon as a manager answers.",
    },
    approved: {
      title: `You have ${amount} extra`,
      message: `It covers one purchase until ${expiryTime}.`,
    },
    refused: {
      title: `Your request for ${amount} was refused`,
      message: 'Your usual limits still apply.',
    },
  };
  const text = texts[override.status];
  return text && <Banner tone={tone} icon={icon} {...text} />;
}

function OverrideRequestPrompt(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const { form, submit, isSaving } = useOverrideRequestForm(closeSheet);
  return (
    <Card style={styles.prompt}>
      <ListRow
        isPlain
        icon="hand-left-outline"
        tone="warning"
        title="Your card reached a limit"
        subtitle="A manager can approve extra for one purchase."
      />
      <Button label="Ask for more" size="small" needsNetwork onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title="Ask for more"
        subtitle="If approved, it covers one purchase within 24 hours."
      >
        <MoneyField control={form.control} name="amount" label="Extra amount" />
        <TextField
          control={form.control}
          name="note"
          label="Note (optional)"
          placeholder="Why you need it"
          multiline
        />
        <Button label="Send request" needsNetwork isLoading={isSaving} onPress={submit} />
      </Sheet>
    </Card>
  );
}

/** The driver's latest request for extra, and the offer to make one after a limit decline. */
export function OverridePanel({ driverCard }: { driverCard: DriverCard }): ReactNode {
  const { limitOverride, canRequestOverride } = driverCard;
  return (
    <>
      {limitOverride && <OverrideStatusBanner override={limitOverride} />}
      {canRequestOverride && <OverrideRequestPrompt />}
    </>
  );
}

const styles = StyleSheet.create({ prompt: { gap: SPACING.xs, paddingTop: SPACING.sm } });
