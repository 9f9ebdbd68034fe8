import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type IconName, IconTile, Text } from '@/components/ui';
import { BACKDROP_COLORS } from '@/constants/backdrop';
import type { Tone } from '@/constants/colors';
import { SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { HighwayScene } from './HighwayScene';
import { Logo } from './Logo';

const SKY_COLORS = [
  BACKDROP_COLORS.skyTop,
  BACKDROP_COLORS.skyMiddle,
  BACKDROP_COLORS.horizon,
] as const;
const PLAIN_SKY_COLORS = [BACKDROP_COLORS.skyMiddle, BACKDROP_COLORS.ground] as const;
const SCENE_ASPECT_RATIO = 390 / 190;
const MIN_BRAND_HEIGHT = 84;

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The brand backdrop, with a card for one step of signing in. */
export function AuthLayout({ title, message, icon, tone, children }: AuthLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [hasScene, setHasScene] = useState(true);

  // The scene yields its space to the card on a small phone and while the keyboard is open.
  function handleSkyLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const sceneHeight = layout.width / SCENE_ASPECT_RATIO;
    setHasScene(layout.height >= insets.top + MIN_BRAND_HEIGHT + sceneHeight);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {useIsFocused() && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
      >
        <LinearGradient
          colors={hasScene ? SKY_COLORS : PLAIN_SKY_COLORS}
          onLayout={handleSkyLayout}
          style={[styles.sky, { paddingTop: insets.top }]}
        >
          <View style={styles.brand}>
            <View style={styles.wordmark}>
              <Logo size={34} />
              <Text variant="largeTitle" color="onHero">
                Netgallon
              </Text>
            </View>
            <Text color="onHeroSecondary" align="center">
              Pay less for every gallon.
            </Text>
          </View>
          <View aria-hidden style={hasScene ? styles.scene : styles.sceneSpacer}>
            {hasScene && <HighwayScene />}
          </View>
        </LinearGradient>
        <View style={styles.card}>
          {icon && <IconTile icon={icon} tone={tone} size={52} />}
          <View style={styles.titles}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {!!message && <Text color="textSecondary">{message}</Text>}
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: BACKDROP_COLORS.ground },
  content: { flexGrow: 1 },
  sky: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xl,
  },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  scene: { width: '100%', aspectRatio: SCENE_ASPECT_RATIO, marginBottom: -1 },
  sceneSpacer: { height: 48 },
  card: {
    gap: 14,
    marginTop: -28,
    marginHorizontal: SPACING.md,
    padding: SPACING.xl,
    borderRadius: 28,
    backgroundColor: colors.surface,
    ...SHADOWS.raised,
  },
  titles: { gap: SPACING.xs },
}));
