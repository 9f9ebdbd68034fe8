import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { DiscardGuard, Icon, Text, Touchable } from '@/components/ui';
import { DISABLED_OPACITY, FONTS, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import type { Chat } from '@/hooks/chat/useChat';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { showOfflineToast } from '@/stores/toastStore';
import type { ConnectionState } from '@/types/chat';
import { getMaxFontScale } from '@/utils/typography';

const MAX_BODY_LENGTH = 2000;

const PLACEHOLDERS: Record<ConnectionState, string> = {
  connecting: 'Connecting…',
  connected: 'Write a message',
  reconnecting: 'Reconnecting…',
  offline: 'Offline',
};

export function Composer({ chat }: { chat: Chat }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [draft, setDraft] = useState('');
  const body = draft.trim();
  const excessLength = body.length - MAX_BODY_LENGTH;
  const isEditable = chat.connectionState === 'connected' && chat.historyQuery.data !== undefined;
  const canSend = isEditable && body !== '' && excessLength <= 0;

  function changeDraft(text: string): void {
    setDraft(text);
    if (text.trim()) chat.sendTyping();
  }

  function sendDraft(): void {
    chat.sendMessage(body);
    setDraft('');
  }

  return (
    <View style={styles.composer}>
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="danger">
          A message holds {MAX_BODY_LENGTH.toLocaleString('en-US')} characters. Shorten this one by{' '}
          {excessLength.toLocaleString('en-US')}.
        </Text>
      )}
      <View style={[styles.pill, !isEditable && styles.disabledPill]}>
        <TextInput
          multiline
          numberOfLines={draft ? undefined : 1}
          aria-label="Message"
          aria-disabled={!isEditable}
          editable={isEditable}
          value={draft}
          onChangeText={changeDraft}
          placeholder={PLACEHOLDERS[chat.connectionState]}
          placeholderTextColor={colors.textHint}
          maxFontSizeMultiplier={getMaxFontScale('bodyLarge')}
          style={styles.input}
        />
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          onPress={sendDraft}
          style={[styles.sendButton, !canSend && styles.disabledSendButton]}
        >
          <Icon name="arrow-up" size={22} color={canSend ? 'onFill' : 'textHint'} />
        </Touchable>
      </View>
      {chat.connectionState === 'offline' && (
        <Touchable
          role="none"
          accessible={false}
          testID="offline-overlay"
          onPress={showOfflineToast}
          style={StyleSheet.absoluteFill}
        />
      )}
      <DiscardGuard hasChanges={body !== '' || chat.hasUnsentMessage} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { gap: SPACING.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderRadius: 28,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  disabledPill: { opacity: DISABLED_OPACITY },
  input: {
    flex: 1,
    maxHeight: 120,
    paddingVertical: 11,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  sendButton: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
  disabledSendButton: { backgroundColor: colors.border },
}));
