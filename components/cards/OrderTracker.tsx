import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, Divider, Icon, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useCardAction } from '@/hooks/cards/useCardAction';
import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import type { CardOrder, CardSummary } from '@/types/cards';
import { formatDate } from '@/utils/dates';

const STEPS = [
  { status: 'requested', label: 'Order placed', timeKey: 'createdAt' },
  { status: 'shipped', label: 'Shipped', timeKey: 'shippedAt' },
  { status: 'delivered', label: 'Delivered', timeKey: 'deliveredAt' },
] as const;

const TITLES: Record<CardOrder['status'], string> = {
  requested: 'The card is being made',
  shipped: 'The card is on its way',
  delivered: 'The card has arrived',
};

/** The progress of an ordered card, and its activation once it is delivered. */
export function OrderTracker({ card }: { card: CardSummary }): ReactNode {
  const styles = useStyles();
  const timeZone = useFleetTimeZone();
  const isLargeText = useIsLargeText();
  const action = useCardAction(card.id);
  const { order } = card;
  if (card.status !== 'ordered' || !order) return null;
  const align = isLargeText ? 'left' : 'center';
  const currentIndex = STEPS.findIndex(({ status }) => status === order.status);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="cardTitle">
        {TITLES[order.status]}
      </Text>
      {card.state === 'awaiting_activation' && (
        <Button
          label="Activate card"
          icon="flash"
          needsNetwork
          isLoading={action.isPending}
          onPress={() => action.submit('activate')}
        />
      )}
      <View style={isLargeText ? styles.stepColumn : styles.stepRow}>
        {STEPS.map(({ label, timeKey }, index) => {
          const isDone = index <= currentIndex;
          const time = order[timeKey];
          const timeText = time ? formatDate(time, timeZone) : isDone ? 'Done' : 'Not yet';
          return (
            <View key={label} accessible style={isLargeText ? styles.wideStep : styles.step}>
              {index > 0 && !isLargeText && (
                <View style={[styles.connector, isDone && styles.done]} />
              )}
              <View style={[styles.marker, isDone && styles.done]}>
                {isDone && <Icon name="checkmark" size={14} color="onFill" />}
              </View>
              <View>
                <Text variant="label" color={isDone ? 'text' : 'textHint'} align={align}>
                  {label}
                </Text>
                <Text variant="caption" color="textHint" align={align}>
                  {timeText}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
      <Divider />
      <View>
        <Text variant="rowTitle">{order.shipName}</Text>
        <Text color="textSecondary">{order.shipAddress}</Text>
      </View>
      {!!order.trackingNumber && (
        <View>
          <Text variant="rowTitle">{order.carrier ?? 'Carrier'} tracking number</Text>
          <Text selectable numberOfLines={1} adjustsFontSizeToFit color="textSecondary" isTabular>
            {order.trackingNumber}
          </Text>
        </View>
      )}
    </Card>
  );
}

const MARKER_SIZE = 22;

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 14 },
  stepRow: { flexDirection: 'row' },
  stepColumn: { gap: SPACING.sm },
  step: { flex: 1, alignItems: 'center', gap: 6 },
  wideStep: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  // Spans from the previous step's marker to this one.
  connector: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    left: '-50%',
    right: '50%',
    height: 2,
    marginHorizontal: MARKER_SIZE / 2 + SPACING.xs,
    backgroundColor: colors.border,
  },
  done: { backgroundColor: colors.accentFill },
}));
