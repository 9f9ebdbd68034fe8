import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY, MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** Moves only when `value` changes, so a refused or unconfirmed change never appears applied. */
export function Toggle({ label, value, onValueChange, isDisabled }: ToggleProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

type ToggleRowProps = Omit<ToggleProps, 'label'> &
  Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'isPlain'>;

export function ToggleRow({ value, onValueChange, isDisabled, ...row }: ToggleRowProps): ReactNode {
  const toggleProps = { label: row.title, value, onValueChange, isDisabled };
  return <ListRow {...row} trailing={<Toggle {...toggleProps} />} />;
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { backgroundColor: colors.accentFill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.onFill },
}));
