import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Option } from '@/types/option';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" align="center" color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: 14, backgroundColor: colors.muted },
  target: { flex: 1, minHeight: MIN_TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  selected: {
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.border,
    ...SHADOWS.card,
  },
}));
