import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  actionLabel,
  onAction,
}: BannerProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  const isLargeText = useIsLargeText();
  useVoiceOverAnnouncement(tone === 'danger' ? `${title ?? ''} ${message}`.trim() : undefined);
  return (
    <View style={[styles.banner, isLargeText && styles.wrappingBanner, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <View accessible role="alert" aria-live="polite" style={styles.text}>
        {!!title && (
          <Text variant="rowTitle" color={tone}>
            {title}
          </Text>
        )}
        <Text color={title ? 'textSecondary' : tone}>{message}</Text>
      </View>
      {actionLabel && onAction && (
        <Touchable
          aria-label={actionLabel}
          onPress={() => onAction()}
          style={[styles.action, isLargeText && styles.wrappedAction]}
        >
          <Text variant="label" align="right" style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  wrappingBanner: { flexWrap: 'wrap', rowGap: 0 },
  text: { flex: 1, gap: 2, paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '35%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  wrappedAction: { width: '100%', maxWidth: '100%', paddingBottom: SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
