import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function SectionHeader({ title, actionLabel, onAction }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {actionLabel && onAction && (
        <Touchable aria-label={actionLabel} onPress={() => onAction()} style={styles.action}>
          <Text variant="label" color="accent">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
