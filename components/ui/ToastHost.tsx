import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GRADIENTS, GUTTER, MIN_TOUCH_TARGET, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import { useHeaderStore } from '@/stores/headerStore';
import { dismissToast, useToastStore } from '@/stores/toastStore';

import { TONE_ICONS } from './Banner';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** The height of the row of controls at the top of a screen that has no header. */
const TOP_CONTROLS_HEIGHT = MIN_TOUCH_TARGET + 2 * SPACING.md;
const DURATION_MS = 4_000;
const LONG_DURATION_MS = 12_000;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const header = useHeaderStore((state) => state.header);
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
  const top = (header?.height ?? insets.top + TOP_CONTROLS_HEIGHT) + SPACING.sm;
  return (
    <Animated.View entering={FadeInUp} testID="toast" style={[styles.toast, { top }]}>
      <IconTile icon={TONE_ICONS[tone]} tone={tone} size={36} />
      <View style={[styles.content, isLargeText && styles.stackedContent]}>
        <View accessible role="alert" style={styles.text}>
          <Text variant="rowTitle" color="onHero">
            {title}
          </Text>
          {!!message && (
            <Text variant="caption" color="onHeroSecondary">
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Button
            label={action.label}
            variant="secondary"
            size="small"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </View>
      <IconButton icon="close" label="Dismiss" color="onHeroSecondary" onPress={dismissToast} />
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
    borderColor: colors.heroOverlay,
    backgroundColor: GRADIENTS.slate[0],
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
