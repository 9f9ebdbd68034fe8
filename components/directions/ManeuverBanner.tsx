import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { MAP_COLORS, MAP_MAX_FONT_SCALE } from '@/constants/map';
import { GRADIENTS, RADIUS, SPACING } from '@/constants/theme';
import type { ActiveRoute } from '@/hooks/directions/useGuidance';
import { formatInstruction } from '@/utils/announcements';
import { formatMeters } from '@/utils/distance';

import { ManeuverIcon } from './ManeuverIcon';

const ICON_SIZE = 52;
/** The maneuver after the next one is shown when the two are this close. */
const CLOSE_MANEUVER_METERS = 400;

interface ManeuverBannerProps {
  active: ActiveRoute;
  destinationName: string;
  isRequestPending: boolean;
}

export function ManeuverBanner({
  active: { route, progress, summary },
  destinationName,
  isRequestPending,
}: ManeuverBannerProps): ReactNode {
  const [step, followingStep] = route.steps.slice(summary.stepIndex + 1);
  // A driver who is back on the route needs the next maneuver, even while a request is pending.
  if (progress.isOffRoute && isRequestPending) {
    return (
      <BannerFrame gradient="slate" title="Recalculating" message="Finding a new route">
        <ActivityIndicator size="large" color={MAP_COLORS.text} />
      </BannerFrame>
    );
  }
  if (progress.isOffRoute || !step) {
    return (
      <BannerFrame gradient="slate" title="Off the route" message="Head for the blue line">
        <Icon name="navigate-circle-outline" size={ICON_SIZE} color="onHero" />
      </BannerFrame>
    );
  }
  const isFollowingClose = step.endMeters - step.startMeters <= CLOSE_MANEUVER_METERS;
  return (
    <View style={styles.container}>
      <BannerFrame
        gradient="blue"
        title={formatMeters(summary.metersToManeuver)}
        message={formatInstruction(step, destinationName)}
      >
        <ManeuverIcon maneuver={step.maneuver} size={ICON_SIZE} color="onHero" />
      </BannerFrame>
      {followingStep && isFollowingClose && (
        <View accessible aria-label={`Then: ${followingStep.spokenAlert}`} style={styles.following}>
          <Text variant="cardTitle" color="onHero" maxFontSizeMultiplier={MAP_MAX_FONT_SCALE}>
            Then
          </Text>
          <ManeuverIcon maneuver={followingStep.maneuver} size={22} color="onHero" />
        </View>
      )}
    </View>
  );
}

interface BannerFrameProps {
  gradient: keyof typeof GRADIENTS;
  title: string;
  message: string;
  children: ReactNode;
}

function BannerFrame({ gradient, title, message, children }: BannerFrameProps): ReactNode {
  return (
    <LinearGradient colors={GRADIENTS[gradient]} style={styles.frame}>
      <View aria-hidden style={styles.icon}>
        {children}
      </View>
      <View accessible testID="maneuver-banner" style={styles.text}>
        <Text variant="largeTitle" color="onHero" numberOfLines={1} adjustsFontSizeToFit isTabular>
          {title}
        </Text>
        <Text
          variant="heading"
          color="onHero"
          numberOfLines={3}
          maxFontSizeMultiplier={MAP_MAX_FONT_SCALE}
          aria-live="polite"
        >
          {message}
        </Text>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, pointerEvents: 'box-none' },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: MAP_COLORS.panelBorder,
  },
  icon: { width: ICON_SIZE, alignItems: 'center' },
  text: { flex: 1 },
  following: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.md,
    backgroundColor: MAP_COLORS.routeCasing,
  },
});
