import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, IconTile, ListRow, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Schema } from '@/types/schema';
import { expandCardMask, formatCardName } from '@/utils/cards';
import { formatDateTime, formatTime } from '@/utils/dates';
import { describeDecline, describeFuel, formatAmount, getAppearance } from '@/utils/transactions';

interface TransactionRowProps {
  transaction: Schema<'TransactionItem'>;
  showsDriver?: boolean;
  /** False under a day heading. */
  showsDate?: boolean;
  isPlain?: boolean;
}

export function TransactionRow({
  transaction,
  showsDriver = true,
  showsDate = true,
  isPlain,
}: TransactionRowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const timeZone = useFleetTimeZone();
  const isLargeText = useIsLargeText();
  const { id, at, kind, status, stationName, driver, card, needsReview } = transaction;
  const { label, icon, tone } = getAppearance(transaction);
  const amount = formatAmount(transaction);
  const time = (showsDate ? formatDateTime : formatTime)(at, timeZone);
  const holder = showsDriver && (driver?.name ?? formatCardName(card.last4));
  const fuel = describeFuel(transaction);
  const decline = describeDecline(transaction);
  const hasBadge = status !== 'posted' || kind === 'refund' || needsReview;
  const spokenParts = [stationName, amount, hasBadge && label, decline, holder, time, fuel];
  const figures = (
    <View style={isLargeText ? styles.figuresBelow : styles.figuresBeside}>
      {amount && (
        <Text variant="rowTitle" color={status === 'posted' ? 'text' : 'textHint'} isTabular>
          {amount}
        </Text>
      )}
      {hasBadge && <Badge label={label} tone={tone} />}
      {(decline || !hasBadge) && (
        <Text variant="caption" color="textSecondary">
          {decline ?? fuel}
        </Text>
      )}
    </View>
  );
  return (
    <ListRow
      title={stationName}
      titleLineCount={1}
      label={expandCardMask(spokenParts.filter(Boolean).join(', '))}
      leading={!isLargeText && <IconTile icon={icon} tone={tone} size={40} />}
      isPlain={isPlain}
      onPress={() => navigate('TransactionDetail', { transactionId: id })}
      trailing={!isLargeText && figures}
    >
      {holder && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {holder}
        </Text>
      )}
      <Text variant="caption" color="textHint">
        {time}
      </Text>
      {isLargeText && figures}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  figuresBeside: { alignItems: 'flex-end', gap: SPACING.xs },
  figuresBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
});
