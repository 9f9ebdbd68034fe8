import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Body text can double. Larger text grows by the same points, so that the sizes keep their order. */
const MAX_FONT_SIZE_INCREASE = TYPOGRAPHY.body.fontSize;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, so that amounts line up. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = variant === 'hero' || variant === 'figure',
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, 1 + MAX_FONT_SIZE_INCREASE / TYPOGRAPHY[variant].fontSize)}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
