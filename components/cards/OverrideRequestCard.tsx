import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Badge, Button, Card, DetailRow, ListRow, Text } from '@/components/ui';
import { OVERRIDE_STATUSES } from '@/constants/cards';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createThemedStyles } from '@/hooks/useTheme';
import type { LimitOverrideItem, OverrideDecision } from '@/types/cards';
import { expandCardMask, formatCardName } from '@/utils/cards';
import { formatRelativeTime } from '@/utils/dates';
import { formatMoney, formatWholeMoney } from '@/utils/money';

interface OverrideRequestCardProps {
  override: LimitOverrideItem;
  /** The decision on this request that is being sent. */
  pendingDecision: OverrideDecision | undefined;
  onDecide: (decision: OverrideDecision) => void;
}

export function OverrideRequestCard({
  override,
  pendingDecision,
  onDecide,
}: OverrideRequestCardProps): ReactNode {
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const { driver, card, usage, decidedBy } = override;
  const amount = formatMoney(override.amount);
  const subtitle = `${formatCardName(card.last4)} · ${formatRelativeTime(override.createdAt)}`;
  const isWaiting = override.status === 'requested';
  return (
    <Card style={styles.card}>
      <ListRow
        isPlain
        leading={<Avatar name={driver.name} />}
        title={driver.name}
        subtitle={subtitle}
        label={`${driver.name}, ${expandCardMask(subtitle)}`}
        onPress={() => navigate('CardDetail', { cardId: card.id })}
      />
      <View style={styles.amountRow}>
        <Text variant="figure">{amount} extra</Text>
        {!isWaiting && <Badge {...OVERRIDE_STATUSES[override.status]} />}
      </View>
      {!!override.note && (
        <View style={styles.note}>
          <Text>“{override.note}”</Text>
        </View>
      )}
      {decidedBy && (
        <Text variant="caption" color="textSecondary">
          {override.status === 'refused' ? 'Refused' : 'Approved'} by {decidedBy.name}
        </Text>
      )}
      {isWaiting && (
        <>
          <View>
            <DetailRow
              label="Spent today"
              value={`${formatMoney(usage.spentToday)} of ${formatWholeMoney(override.dailyLimit)}`}
            />
            <DetailRow
              label="This month"
              value={`${formatMoney(usage.spentThisMonth)} of ${formatWholeMoney(override.monthlyLimit)}`}
            />
          </View>
          <View style={styles.actions}>
            <Button
              label="Refuse"
              aria-label={`Refuse ${amount} for ${driver.name}`}
              variant="secondary"
              needsNetwork
              isLoading={pendingDecision === 'refuse'}
              onPress={() => onDecide('refuse')}
              style={styles.action}
            />
            <Button
              label="Approve"
              aria-label={`Approve ${amount} for ${driver.name}`}
              needsNetwork
              isLoading={pendingDecision === 'approve'}
              onPress={() => onDecide('approve')}
              style={styles.action}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  note: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.muted },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
}));
