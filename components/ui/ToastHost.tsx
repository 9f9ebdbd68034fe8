import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import { dismissToast, useToastStore } from '@/stores/toastStore';

import { TONE_ICONS } from './Banner';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { HEADER_HEIGHT } from './ScreenHeader';
import { Text } from './Text';

/** Leaves the header's back button and actions uncovered. */
const TOP_OFFSET = HEADER_HEIGHT + SPACING.sm;
const DURATION_MS = 4_000;
const LONG_DURATION_MS = 12_000;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${toast.title} ${toast.message ?? ''}`);
    const timer = setTimeout(
      dismissToast,
      toast.tone === 'danger' || toast.action ? LONG_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { tone, title, message, action } = toast;
  return (
    <Animated.View entering={FadeInUp} style={[styles.toast, { top: top + TOP_OFFSET }]}>
      <IconTile icon={TONE_ICONS[tone]} tone={tone} size={36} />
      <View style={[styles.content, isLargeText && styles.stackedContent]}>
        <View accessible role="alert" style={styles.text}>
          <Text variant="rowTitle">{title}</Text>
          {!!message && (
            <Text variant="caption" color="textSecondary">
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Button
            label={action.label}
            size="small"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </View>
      <IconButton icon="close" label="Dismiss" color="textHint" onPress={dismissToast} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    ...SHADOWS.raised,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginLeft: SPACING.md,
  },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));
