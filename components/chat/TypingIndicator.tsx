import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { IncomingBubble, SenderAvatar } from './MessageBubble';

const DOT_DELAYS_MS = [0, 160, 320];

function Dot({ delayMs }: { delayMs: number }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: 500 }), -1, true)));
  }, [opacity, delayMs]);
  return <Animated.View style={[styles.dot, pulse]} />;
}

export function TypingIndicator({ agentName }: { agentName: string }): ReactNode {
  const styles = useStyles();
  return (
    <IncomingBubble
      avatar={<SenderAvatar name={agentName} isAgent />}
      label={`${agentName} is typing`}
    >
      <View style={styles.dots}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <Dot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </IncomingBubble>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexDirection: 'row', gap: SPACING.xs, paddingVertical: 5 },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.textHint },
}));
