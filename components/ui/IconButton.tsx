import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { IconName } from '@/types/icon';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'muted' | 'surface' | 'primary';
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  plain: {},
  muted: { backgroundColor: colors.muted },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
