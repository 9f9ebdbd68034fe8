import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MIN_TOUCH_TARGET, SPACING, WRAPPING_ROW } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { IconName } from '@/types/icon';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends PropsWithChildren {
  title: string;
  /** The lines that `title` may fill. The limit doubles at large text sizes. */
  titleLineCount?: number;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone | 'primary';
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  label?: string;
  /** Omits the card frame, for a row inside a Card or a Sheet. */
  isPlain?: boolean;
}

/** `children` appear under the subtitle. */
export function ListRow({
  title,
  titleLineCount = 2,
  subtitle,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textHint" />,
  label,
  isPlain = false,
  children,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <View style={[styles.row, isLargeText && WRAPPING_ROW.row]}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={[styles.text, isLargeText && WRAPPING_ROW.text]}>
        <Text variant="rowTitle" numberOfLines={titleLineCount * (isLargeText ? 2 : 1)}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
  if (!isPlain) {
    return (
      <Card onPress={onPress} label={label} style={styles.card}>
        {content}
      </Card>
    );
  }
  if (!onPress) return <View style={styles.plain}>{content}</View>;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.plain}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingHorizontal: 14 },
  plain: { paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_TARGET },
  text: { flex: 1, gap: 2 },
});
