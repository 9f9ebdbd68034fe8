import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import type { IconName } from '@/types/icon';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  actionLabel?: string;
  onAction?: () => void;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  actionLabel,
  onAction,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {actionLabel && onAction && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xxxl,
    paddingHorizontal: SPACING.lg,
  },
  text: { gap: 6, width: '100%', maxWidth: 300 },
  action: { minWidth: 180 },
});
