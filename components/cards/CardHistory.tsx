import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, IconTile, SectionHeader, Skeleton, Text } from '@/components/ui';
import { CARD_EVENTS } from '@/constants/cards';
import { RADIUS, SPACING } from '@/constants/theme';
import { useCardHistory } from '@/hooks/cards/useCardQueries';
import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import { getErrorMessage } from '@/services/apiError';
import type { CardHistoryEntry } from '@/types/cards';
import { formatDayHeading, formatTime } from '@/utils/dates';

function HistoryRow({ entry }: { entry: CardHistoryEntry }): ReactNode {
  const timeZone = useFleetTimeZone();
  const { label, icon, tone } = CARD_EVENTS[entry.kind];
  const time = `${formatDayHeading(entry.createdAt, timeZone)}, ${formatTime(entry.createdAt, timeZone)}`;
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} size={32} />
      <View style={styles.text}>
        <Text variant="rowTitle">{label}</Text>
        {entry.details.map((detail) => (
          <Text key={detail} variant="caption" color="textSecondary">
            {detail}
          </Text>
        ))}
        <Text variant="caption" color="textHint">
          {entry.actor ? `${entry.actor.name} · ${time}` : time}
        </Text>
      </View>
    </View>
  );
}

export function CardHistory({ cardId }: { cardId: string }): ReactNode {
  const query = useCardHistory(cardId);
  return (
    <>
      <SectionHeader title="History" />
      {query.isLoading && <Skeleton height={120} radius={RADIUS.lg} />}
      {query.isPending && query.isPaused && (
        <Banner
          tone="neutral"
          icon="cloud-offline"
          message="The history will load when you're back online."
        />
      )}
      {query.data && (
        <Card style={styles.card}>
          {query.data.items.map((entry) => (
            <HistoryRow key={entry.id} entry={entry} />
          ))}
          {query.hasNextPage && (
            <Button
              label="Show earlier changes"
              variant="secondary"
              size="small"
              needsNetwork
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </Card>
      )}
      {query.error && !query.isFetching && (
        <Banner
          tone="danger"
          message={getErrorMessage(query.error)}
          actionLabel="Retry"
          onAction={() => void query.refetch()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 3 },
});
