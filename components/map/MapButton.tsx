import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { MAP_COLORS } from '@/constants/map';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import type { IconName } from '@/types/icon';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function MapButton({ icon, label, onPress }: MapButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} color="onHero" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: MAP_COLORS.panelBorder,
    backgroundColor: MAP_COLORS.panel,
  },
});
