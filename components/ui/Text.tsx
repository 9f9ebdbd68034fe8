import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Headings and figures are large already, so they scale less than body text. */
const LARGE_FONT_SIZE = 20;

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
      maxFontSizeMultiplier={TYPOGRAPHY[variant].fontSize >= LARGE_FONT_SIZE ? 1.5 : 2}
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
