import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Button, Icon, type IconName, Text } from '@/components/ui';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { ChatMessage, OutgoingMessage } from '@/types/chat';
import { describeMessage } from '@/utils/chatRows';
import { formatTime } from '@/utils/dates';

const AVATAR_SIZE = 28;

const DELIVERY_MARKS: Record<
  OutgoingMessage['status'],
  { label: string; icon: IconName; color: ColorName }
> = {
  sending: { label: 'Sending', icon: 'time-outline', color: 'textHint' },
  sent: { label: 'Sent', icon: 'checkmark', color: 'textHint' },
  failed: { label: 'Not sent', icon: 'alert-circle', color: 'danger' },
};

interface IncomingBubbleProps extends PropsWithChildren {
  avatar: ReactNode;
  /** What a screen reader says in place of the avatar and `children`. */
  label: string;
}

export function IncomingBubble({ avatar, label, children }: IncomingBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label={label} style={styles.incomingRow}>
      <View style={styles.avatar}>{avatar}</View>
      <View style={[styles.bubble, styles.incomingBubble]}>{children}</View>
    </View>
  );
}

export function SenderAvatar({ name, isAgent }: { name: string; isAgent: boolean }): ReactNode {
  return <Avatar name={name} size={AVATAR_SIZE} tone={isAgent ? 'accent' : 'neutral'} />;
}

interface IncomingMessageProps {
  message: ChatMessage;
  hasSenderName: boolean;
}

/** A message from an agent or from another manager of the fleet. */
export function IncomingMessage({ message, hasSenderName }: IncomingMessageProps): ReactNode {
  const { senderName, senderRole, body, at } = message;
  const isAgent = senderRole === 'agent';
  return (
    <IncomingBubble
      avatar={hasSenderName && <SenderAvatar name={senderName} isAgent={isAgent} />}
      label={`${describeMessage(message)}, ${formatTime(at)}`}
    >
      {hasSenderName && (
        <Text variant="label" color={isAgent ? 'accent' : 'textSecondary'}>
          {senderName}
        </Text>
      )}
      <Text selectable variant="bodyLarge" testID="message-body">
        {body}
      </Text>
      <Text variant="micro" color="textHint" align="right">
        {formatTime(at)}
      </Text>
    </IncomingBubble>
  );
}

interface OwnMessageProps {
  message: OutgoingMessage;
  canRetry: boolean;
  onRetry: () => void;
  onDelete: () => void;
}

export function OwnMessage({ message, canRetry, onRetry, onDelete }: OwnMessageProps): ReactNode {
  const styles = useStyles();
  const { body, at, status, failureReason } = message;
  const mark = DELIVERY_MARKS[status];
  const hasFailed = status === 'failed';
  return (
    <View style={styles.ownColumn}>
      <View
        accessible
        aria-label={`You: ${body}`}
        style={[styles.bubble, styles.ownBubble, hasFailed && styles.failedBubble]}
      >
        <Text
          selectable
          variant="bodyLarge"
          color={hasFailed ? 'text' : 'onFill'}
          testID="message-body"
        >
          {body}
        </Text>
      </View>
      <View accessible style={styles.marks}>
        {status === 'sent' && (
          <Text variant="micro" color="textHint">
            {formatTime(at)}
          </Text>
        )}
        <Icon name={mark.icon} size={13} color={mark.color} />
        <Text variant="micro" color={mark.color} role={hasFailed ? 'alert' : undefined}>
          {mark.label}
        </Text>
      </View>
      {hasFailed && !!failureReason && (
        <Text variant="caption" color="danger" align="right">
          {failureReason}
        </Text>
      )}
      {hasFailed && (
        <View style={styles.marks}>
          <Button label="Delete" variant="ghost" size="small" onPress={onDelete} />
          <Button
            label="Retry"
            icon="refresh"
            variant="secondary"
            size="small"
            needsNetwork
            isDisabled={!canRetry}
            onPress={onRetry}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    flexShrink: 1,
    gap: 2,
    maxWidth: '82%',
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  incomingRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  avatar: { width: AVATAR_SIZE },
  incomingBubble: {
    borderTopLeftRadius: 6,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownColumn: { alignItems: 'flex-end', gap: SPACING.xs },
  ownBubble: {
    borderBottomRightRadius: 6,
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
  failedBubble: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  marks: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
