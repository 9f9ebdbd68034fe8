import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconTile, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import type { IconName } from '@/types/icon';

interface ChoiceRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a radio group. */
export function ChoiceRow({
  title,
  subtitle,
  icon,
  isSelected,
  onSelect,
}: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {!useIsLargeText() && <IconTile icon={icon} tone={isSelected ? 'accent' : 'neutral'} />}
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'accent' : 'controlBorder'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADIUS.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  text: { flex: 1, gap: 2 },
}));
