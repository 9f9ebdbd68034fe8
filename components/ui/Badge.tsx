import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={12} color={tone} />}
        <Text variant="micro" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The outer row keeps the badge at its content width without overriding the parent's alignment.
  row: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1 },
});
