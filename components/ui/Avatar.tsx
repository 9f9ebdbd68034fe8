import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { getInitials } from '@/utils/text';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 44, tone = 'accent' }: AvatarProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  const textSize = { fontSize: Math.max(11, size * 0.36), lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text variant="rowTitle" color={tone} allowFontScaling={false} style={textSize}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
