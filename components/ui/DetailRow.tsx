import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/theme';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
  color?: ColorName;
}

export function DetailRow({ label, value, isEmphasized, color }: DetailRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={isEmphasized ? 'title' : 'rowTitle'}
        color={color}
        align="right"
        isTabular={value.includes('$')}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.lg, paddingVertical: 7 },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
