import { TYPOGRAPHY } from '@/constants/theme';

/** Body text can double. Larger text grows by the same points, so that the sizes keep their order. */
export function getMaxFontScale(variant: keyof typeof TYPOGRAPHY): number {
  return Math.min(2, 1 + TYPOGRAPHY.body.fontSize / TYPOGRAPHY[variant].fontSize);
}
