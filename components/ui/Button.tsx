import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  CONTROL_HEIGHT,
  DISABLED_OPACITY,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { showOfflineToast } from '@/stores/toastStore';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  ghost: 'accent',
  danger: 'onFill',
  dangerOutline: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'medium' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** While offline, the button is disabled and a press shows the offline toast. */
  needsNetwork?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  needsNetwork = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isBlockedOffline = !useIsOnline() && needsNetwork;
  const isInactive = isDisabled || isBlockedOffline;
  const color = LABEL_COLORS[variant];
  return (
    <View style={style}>
      <Touchable
        aria-label={ariaLabel}
        aria-busy={isLoading}
        disabled={isInactive || isLoading}
        onPress={() => onPress()}
        style={[styles.button, styles[size], styles[variant], isInactive && styles.inactive]}
      >
        <View style={[styles.content, isLoading && styles.hidden]}>
          {icon && !isLargeText && <Icon name={icon} size={18} color={color} />}
          <Text
            variant={size === 'small' ? 'label' : 'cardTitle'}
            color={color}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors[color]} style={styles.overlay} />
        )}
      </Touchable>
      {/* A disabled control receives no press, so a transparent layer over it shows the toast. */}
      {isBlockedOffline && (
        <Touchable
          role="none"
          accessible={false}
          testID="offline-overlay"
          onPress={showOfflineToast}
          style={styles.overlay}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
  medium: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.lg },
  small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 14, borderRadius: RADIUS.md },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  ghost: {},
  danger: { backgroundColor: colors.dangerFill },
  dangerOutline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.danger },
  inactive: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
