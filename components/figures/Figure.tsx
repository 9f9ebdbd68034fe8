import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui';
import type { ColorName } from '@/constants/colors';

const LABEL_VARIANTS = {
  hero: 'label',
  largeTitle: 'label',
  figure: 'label',
  title: 'caption',
  heading: 'caption',
  rowTitle: 'caption',
} as const;

export interface FigureProps {
  label: string;
  value: string;
  variant?: keyof typeof LABEL_VARIANTS;
  color?: ColorName;
  align?: 'left' | 'right';
  style?: StyleProp<ViewStyle>;
}

/** A label above a number, read as one element. The number shrinks instead of wrapping. */
export function Figure({
  label,
  value,
  variant = 'figure',
  color = 'text',
  align,
  style,
}: FigureProps): ReactNode {
  return (
    <View accessible style={[styles.figure, style]}>
      <Text
        variant={LABEL_VARIANTS[variant]}
        color={color === 'onHero' ? 'onHeroSecondary' : 'textSecondary'}
        align={align}
      >
        {label}
      </Text>
      <Text
        variant={variant}
        color={color}
        align={align}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { gap: 2, maxWidth: '100%' } });
