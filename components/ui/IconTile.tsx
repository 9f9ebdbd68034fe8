import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone | 'primary';
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = tone === 'primary' ? colors.primary : colors[`${tone}Tint`];
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.28) };
  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone === 'primary' ? 'onPrimary' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
