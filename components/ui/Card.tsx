import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  /** The accessibility label of a pressable card; by default its text is read. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, label, style, ...props }: CardProps): ReactNode {
  const cardStyle = [useStyles().card, style];
  if (!onPress) return <View style={cardStyle} {...props} />;
  return <Touchable aria-label={label} onPress={() => onPress()} style={cardStyle} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...SHADOWS.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
