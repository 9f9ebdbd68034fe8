import { type ReactNode, useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';

import { Badge, Banner, Text } from '@/components/ui';
import { GUTTER, SPACING } from '@/constants/theme';
import type { Chat } from '@/hooks/chat/useChat';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { getErrorMessage } from '@/services/apiError';
import type { ChatRow, ChatThread } from '@/types/chat';

import { IncomingMessage, OwnMessage } from './MessageBubble';
import { ThreadStatus } from './ThreadStatus';

// Within this distance of the newest message, the list follows new ones.
const FOLLOW_DISTANCE = 120;

/** An inverted list: it opens at the newest message and stays there when the keyboard opens. */
export function Transcript({ chat, thread }: { chat: Chat; thread: ChatThread }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const listRef = useRef<FlatList<ChatRow>>(null);
  const { rows, earlier } = chat;

  const newestRow = rows[0];
  const newestOwnKey = newestRow?.type === 'own' ? newestRow.key : null;
  useEffect(() => {
    if (newestOwnKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestOwnKey]);

  function renderRow(row: ChatRow): ReactNode {
    switch (row.type) {
      case 'day':
        return (
          <View style={styles.divider}>
            <View style={styles.rule} />
            <Text role="heading" variant="micro" color="textSecondary">
              {row.text}
            </Text>
            <View style={styles.rule} />
          </View>
        );
      case 'statusChange':
        return (
          <View style={styles.centered}>
            <Badge label={row.text} />
          </View>
        );
      case 'incoming':
        return <IncomingMessage message={row.message} hasSenderName={row.hasSenderName} />;
      case 'own':
        return (
          <OwnMessage
            message={row.message}
            canRetry={chat.connectionState === 'connected'}
            onRetry={() => chat.resendMessage(row.message)}
            onDelete={() => chat.discardMessage(row.message)}
          />
        );
    }
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      testID="transcript"
      data={rows}
      initialNumToRender={20}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      onEndReached={earlier.error ? undefined : earlier.load}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: FOLLOW_DISTANCE,
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.row}>
          <ThreadStatus thread={thread} isAgentTyping={chat.isAgentTyping} />
        </View>
      }
      ListFooterComponent={
        <View style={styles.row}>
          {earlier.isLoading && (
            <ActivityIndicator aria-label="Loading earlier messages" color={colors.accent} />
          )}
          {earlier.error && (
            <Banner
              tone="danger"
              message={getErrorMessage(earlier.error)}
              actionLabel="Retry"
              onAction={earlier.load}
            />
          )}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  row: { paddingVertical: 5 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  centered: { alignItems: 'center', paddingVertical: SPACING.xs },
}));
