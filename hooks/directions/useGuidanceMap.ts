import { useMemo, useState } from 'react';

import type { PositionFix } from '@/types/adapters/location';
import type { MapCamera } from '@/types/adapters/map';
import type { Coordinate } from '@/types/geo';
import { isAccuracyPoor } from '@/utils/accuracy';
import { locateOnRoute } from '@/utils/routeProgress';

import type { ActiveRoute } from './useGuidance';

/** The map shows the whole route until the driver has covered this distance. */
const FOLLOW_AFTER_METERS = 25;
const NEAR_MANEUVER_METERS = 800;
const NEAR_ZOOM = 16;
const FAR_ZOOM = 14.5;

type CameraMode = 'overview' | 'follow' | 'free';

interface GuidanceMap {
  camera: MapCamera | null;
  cameraMode: CameraMode;
  setCameraMode: (mode: CameraMode) => void;
  /** The fix, moved onto the route while the driver is on it. */
  userPosition: PositionFix | null;
  remainingShape: Coordinate[];
}

export function useGuidanceMap(
  { route, progress, summary }: ActiveRoute,
  fix: PositionFix | null,
  destination: Coordinate,
): GuidanceMap {
  const [selectedMode, setCameraMode] = useState<CameraMode | null>(null);
  if (selectedMode === null && progress.traveledMeters > FOLLOW_AFTER_METERS) {
    setCameraMode('follow');
  }
  const cameraMode = selectedMode ?? 'overview';

  const matched = useMemo(
    () => locateOnRoute(route, progress.traveledMeters),
    [route, progress.traveledMeters],
  );
  const userPosition = useMemo(() => {
    if (!fix || progress.isOffRoute || isAccuracyPoor(fix)) return fix;
    return { ...fix, ...matched.coordinate, headingDegrees: matched.headingDegrees };
  }, [fix, progress.isOffRoute, matched]);

  const overviewCamera = useMemo<MapCamera>(
    () => ({ kind: 'fit', coordinates: [...route.shape, destination] }),
    [route, destination],
  );
  const zoom = summary.metersToManeuver < NEAR_MANEUVER_METERS ? NEAR_ZOOM : FAR_ZOOM;
  const followCamera = useMemo<MapCamera | null>(
    () =>
      userPosition && {
        kind: 'follow',
        center: userPosition,
        zoom,
        headingDegrees: userPosition.headingDegrees ?? matched.headingDegrees,
      },
    [userPosition, zoom, matched.headingDegrees],
  );

  return {
    camera: { overview: overviewCamera, follow: followCamera, free: null }[cameraMode],
    cameraMode,
    setCameraMode,
    userPosition,
    remainingShape: matched.remainingShape,
  };
}
