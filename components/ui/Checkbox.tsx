import { Checkbox as CheckboxMark } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  icon?: IconName;
}

/** The whole row is the control, so that the target is larger than the mark. */
export function Checkbox({ label, value, onValueChange, icon }: CheckboxProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <View aria-hidden style={styles.markContainer}>
        {value ? (
          <CheckboxMark value color={colors.accentFill} style={styles.mark} />
        ) : (
          <View style={[styles.mark, styles.outline, { borderColor: colors.controlBorder }]} />
        )}
      </View>
      {icon && <Icon name={icon} size={18} color="textSecondary" />}
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_TARGET },
  markContainer: { pointerEvents: 'none' },
  mark: { width: 22, height: 22, borderRadius: 6, overflow: 'hidden' },
  outline: { borderWidth: 2 },
  label: { flex: 1 },
});
