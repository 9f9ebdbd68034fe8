import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Figure, type FigureProps } from './Figure';

const DIGIT_WIDTH = 9;
/** The screen's gutters, the card's padding and the gaps between the figures. */
const RESERVED_WIDTH = 98;

/** A card's secondary figures: side by side, or one below the other when they would not fit. */
export function FigureRow({ figures }: { figures: FigureProps[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const characterCount = figures.map(({ value }) => value).join('').length;
  const isStacked =
    isLargeText || characterCount * DIGIT_WIDTH * fontScale > width - RESERVED_WIDTH;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {figures.map((figure) => (
        <Figure
          key={figure.label}
          variant="rowTitle"
          {...figure}
          align={isStacked ? 'left' : figure.align}
          style={isStacked ? !isLargeText && styles.line : styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  column: { gap: SPACING.sm },
  cell: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
