import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useIsTabScreen } from '@/hooks/useBottomClearance';
import { createThemedStyles } from '@/hooks/useTheme';
import { registerHeader } from '@/stores/headerStore';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header does not scroll, so its subtitle grows less than other text. */
const SUBTITLE_MAX_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  headerRight?: ReactNode;
  headerBottom?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  headerRight,
  headerBottom,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState<number | null>(null);
  useEffect(() => {
    if (isFocused && height !== null) return registerHeader({ height });
  }, [isFocused, height]);

  const hasBackButton = !isTabScreen && navigation.canGoBack();
  const align = isTabScreen ? 'left' : 'center';
  const spacer = !isTabScreen && <View style={styles.spacer} />;
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.header, { paddingTop: top + SPACING.md }]}
    >
      <View style={styles.row}>
        {hasBackButton ? (
          <IconButton icon="arrow-back" label="Back" variant="muted" onPress={navigation.goBack} />
        ) : (
          spacer
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={isTabScreen ? 'largeTitle' : 'heading'}
            align={align}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant={isTabScreen ? 'body' : 'caption'}
              color="textSecondary"
              align={align}
              numberOfLines={1}
              maxFontSizeMultiplier={SUBTITLE_MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {headerRight || spacer}
      </View>
      {headerBottom}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_TARGET },
  titles: { flex: 1 },
  spacer: { width: MIN_TOUCH_TARGET },
}));
