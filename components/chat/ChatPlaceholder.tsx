import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState, QueryPlaceholder, Skeleton } from '@/components/ui';
import { GUTTER, RADIUS, SPACING } from '@/constants/theme';
import type { Chat } from '@/hooks/chat/useChat';

const SKELETON_BUBBLES = [
  { width: '62%', height: 44, alignItems: 'flex-end' },
  { width: '74%', height: 84, alignItems: 'flex-start' },
  { width: '48%', height: 44, alignItems: 'flex-end' },
  { width: '66%', height: 64, alignItems: 'flex-start' },
] as const;

function TranscriptSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {SKELETON_BUBBLES.map(({ width, height, alignItems }) => (
        <View key={width} style={{ alignItems }}>
          <Skeleton width={width} height={height} radius={RADIUS.lg} />
        </View>
      ))}
    </View>
  );
}

/** The loading, error, offline and empty states, in which there is no message to show. */
export function ChatPlaceholder({ query }: { query: Chat['historyQuery'] }): ReactNode {
  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      {query.data ? (
        <EmptyState
          icon="chatbubbles"
          title="How can we help?"
          message="Ask about a card, a purchase or an invoice. Your fleet's managers share this chat."
        />
      ) : (
        <QueryPlaceholder query={query} skeleton={<TranscriptSkeleton />} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: GUTTER },
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: SPACING.lg },
});
