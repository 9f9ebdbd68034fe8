import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { getMaxFontScale } from '@/utils/typography';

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
      maxFontSizeMultiplier={getMaxFontScale(variant)}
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
