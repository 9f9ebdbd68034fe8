import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

interface TopOverlayProps extends PropsWithChildren {
  onHeightChange: (height: number) => void;
}

/** Stacks panels over the top of the map, below the status bar. */
export function TopOverlay({ onHeightChange, children }: TopOverlayProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  return (
    <View
      style={[styles.overlay, { paddingTop }]}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
