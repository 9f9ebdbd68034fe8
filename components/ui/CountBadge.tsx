import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** An unread count; renders nothing for 0. */
export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="micro" color="onFill" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.dangerFill,
  },
}));
