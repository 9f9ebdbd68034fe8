import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Figure, type FigureProps } from './Figure';

/** Secondary figures side by side, or stacked at large text sizes. */
export function FigureRow({ figures }: { figures: FigureProps[] }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {figures.map((figure) => (
        <Figure
          key={figure.label}
          variant="rowTitle"
          {...figure}
          align={isLargeText ? 'left' : figure.align}
          style={styles.figure}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  column: { gap: SPACING.sm },
  figure: { flexShrink: 1 },
});
