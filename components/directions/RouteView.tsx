import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapButton } from '@/components/map/MapButton';
import { MapSurface } from '@/components/map/MapSurface';
import { MAP_CREDIT_CLEARANCE } from '@/constants/map';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import type { ActiveRoute } from '@/hooks/directions/useGuidance';
import { useGuidanceMap } from '@/hooks/directions/useGuidanceMap';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { toggleMute, useVoiceStore } from '@/stores/voiceStore';
import type { PositionFix } from '@/types/adapters/location';
import type { RouteDestination, RouteStart } from '@/types/route';

import { STEP_ROW_HEIGHT } from './StepRow';
import { SHEET_HANDLE_HEIGHT, StepSheet } from './StepSheet';
import { TopOverlay } from './TopOverlay';
import type { TripAction } from './TripSummary';

const INITIAL_SUMMARY_HEIGHT = 112;
/** The fraction shows that the collapsed sheet has more steps. A preview shows one more. */
const VISIBLE_STEP_COUNT = 1.6;
/** Moves the driver below the map's center, to show more of the road ahead. */
const LOOKAHEAD_FRACTION = 0.4;

interface RouteViewProps {
  active: ActiveRoute;
  destination: RouteDestination;
  /** Set for a preview, which has no live position. */
  start: RouteStart | undefined;
  fix: PositionFix | null;
  header: ReactNode;
  action: TripAction;
}

/** The route on the map, between `header` and the sheet of steps. */
export function RouteView({
  active,
  destination,
  start,
  fix,
  header,
  action,
}: RouteViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isMuted = useVoiceStore((state) => state.isMuted);
  const [top, setTop] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(INITIAL_SUMMARY_HEIGHT);
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const visibleStepCount =
    (isShortWindow || isLargeText ? 0 : VISIBLE_STEP_COUNT) + (start ? 1 : 0);
  const bottom =
    SHEET_HANDLE_HEIGHT +
    summaryHeight +
    Math.max(visibleStepCount * STEP_ROW_HEIGHT, insets.bottom);
  const map = useGuidanceMap(active, fix, destination);
  const isFollowing = map.cameraMode === 'follow';
  const lookaheadHeight = isFollowing ? (window.height - top - bottom) * LOOKAHEAD_FRACTION : 0;
  const right = isFollowing ? 0 : MIN_TOUCH_TARGET;
  const padding = { top: top + lookaheadHeight, right, bottom, left: 0 };

  return (
    <View style={styles.screen}>
      <MapSurface
        camera={map.camera}
        padding={padding}
        route={map.remainingShape}
        start={start}
        destination={destination}
        userPosition={map.userPosition}
        onUserMove={() => map.setCameraMode('free')}
      />
      <TopOverlay onHeightChange={setTop}>{header}</TopOverlay>
      <View style={[styles.buttons, { bottom: bottom + MAP_CREDIT_CLEARANCE }]}>
        {!start && (
          <MapButton
            icon={isMuted ? 'volume-mute' : 'volume-high'}
            label={isMuted ? 'Unmute voice' : 'Mute voice'}
            onPress={toggleMute}
          />
        )}
        {fix && !isFollowing && (
          <MapButton icon="navigate" label="Recenter" onPress={() => map.setCameraMode('follow')} />
        )}
        {map.cameraMode === (fix ? 'follow' : 'free') && (
          <MapButton
            icon="map"
            label="Show whole route"
            onPress={() => map.setCameraMode('overview')}
          />
        )}
      </View>
      <StepSheet
        active={active}
        destinationName={destination.name}
        action={action}
        collapsedHeight={bottom}
        topInset={top}
        onSummaryHeightChange={setSummaryHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  buttons: { position: 'absolute', right: SPACING.md, gap: SPACING.sm },
});
