import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { GUTTER, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** At the standard text size. */
const MAX_WIDTH = 260;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  'aria-label': ariaLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(MAX_WIDTH * fontScale, width - 2 * GUTTER);
  const color = isSelected ? 'onFill' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      {...(role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      onPress={() => onPress()}
      style={[styles.target, { maxWidth }]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One scrolling row of chips that extends through its parent's gutter. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  rowContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
}));
