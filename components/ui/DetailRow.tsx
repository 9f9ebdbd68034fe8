import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
  color?: ColorName;
}

export function DetailRow({ label, value, isEmphasized, color }: DetailRowProps): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <View accessible style={[styles.container, !isStacked && styles.row]}>
      <Text color="textSecondary" style={!isStacked && styles.label}>
        {label}
      </Text>
      <Text
        variant={isEmphasized ? 'title' : 'rowTitle'}
        color={color}
        align={isStacked ? 'left' : 'right'}
        isTabular={value.includes('$')}
        style={!isStacked && styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 7 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.lg },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
