import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, IconTile, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import type { Schema } from '@/types/schema';
import { formatDate, formatTime } from '@/utils/dates';
import { formatAmount, getAppearance } from '@/utils/transactions';

export function TransactionSummary({
  transaction,
}: {
  transaction: Schema<'TransactionDetail'>;
}): ReactNode {
  const timeZone = useFleetTimeZone();
  const { label, icon, tone } = getAppearance({ ...transaction, needsReview: false });
  const amount = formatAmount(transaction);
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Text
        variant={amount ? 'hero' : 'largeTitle'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount ?? label}
      </Text>
      <View style={styles.lines}>
        <Text variant="heading" align="center">
          {transaction.stationName}
        </Text>
        <Text color="textSecondary" align="center">
          {formatDate(transaction.at, timeZone)} at {formatTime(transaction.at, timeZone)}
        </Text>
      </View>
      {amount && <Badge label={label} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  lines: { gap: 2, alignSelf: 'stretch' },
});
