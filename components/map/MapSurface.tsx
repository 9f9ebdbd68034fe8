import {
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import { MAP_COLORS } from '@/constants/map';
import { FONTS, SPACING } from '@/constants/theme';
import { useAdapters } from '@/hooks/useAdapters';
import type { PositionFix } from '@/types/adapters/location';
import type {
  MapCamera,
  MapPadding,
  MapPin,
  MapViewHandle,
  SearchArea,
} from '@/types/adapters/map';
import type { Coordinate } from '@/types/geo';
import { calculateBounds } from '@/utils/mapBounds';
import { clusterPins } from '@/utils/pinClusters';

import {
  buildAccuracyCircle,
  buildClusterMarker,
  buildDiscMarker,
  buildPositionMarker,
  buildSearchAreaCircle,
} from './markers';

const CAMERA_DURATION_MS = 500;
const ZOOM_DURATION_MS = 200;
/** Google Maps on Android rejects an animation of 0 ms. */
const IMMEDIATE_DURATION_MS = 1;

export interface MapHandle {
  zoomBy(levelCount: number): void;
  moveTo(camera: MapCamera): void;
}

interface MapSurfaceProps {
  ref?: Ref<MapHandle>;
  /** Applied when it, the padding or the window's size changes. Null leaves the map where it is. */
  camera: MapCamera | null;
  padding: MapPadding;
  /** In order of importance: a cluster shows the label of its first pin. */
  pins?: MapPin[];
  selectedPinId?: string;
  onPinPress?: (pinId: string) => void;
  userPosition?: PositionFix | null;
  start?: Coordinate | null;
  destination?: Coordinate | null;
  route?: Coordinate[];
  searchArea?: SearchArea;
  /** Called when the user pans or zooms, including by pressing a cluster. */
  onUserMove?: () => void;
}

/** A map that fills its parent. */
export function MapSurface({
  ref,
  camera,
  padding,
  pins,
  selectedPinId,
  onPinPress,
  userPosition,
  start,
  destination,
  route,
  searchArea,
  onUserMove,
}: MapSurfaceProps): ReactNode {
  const { MapView } = useAdapters().map;
  const [view, setView] = useState<MapViewHandle | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [zoom, setZoom] = useState<number | null>(null);
  const hasMoved = useRef(false);
  const isMotionReduced = useReducedMotion();
  const { width, height } = useWindowDimensions();

  const moveTo = useCallback(
    (target: MapCamera, isAnimated = true) => {
      const durationMs =
        isAnimated && !isMotionReduced ? CAMERA_DURATION_MS : IMMEDIATE_DURATION_MS;
      if (target.kind === 'follow') view?.follow(target, durationMs);
      else view?.fitBounds(calculateBounds(target.coordinates), durationMs);
    },
    [view, isMotionReduced],
  );

  useEffect(() => {
    if (!isReady || !camera) return;
    moveTo(camera, hasMoved.current);
    hasMoved.current = true;
  }, [isReady, camera, moveTo, padding.top, padding.bottom, width, height]);

  useImperativeHandle(ref, () => ({
    moveTo,
    zoomBy(levelCount) {
      const durationMs = isMotionReduced ? IMMEDIATE_DURATION_MS : ZOOM_DURATION_MS;
      if (zoom !== null) view?.setZoom(zoom + levelCount, durationMs);
    },
  }));

  const pinMarkers = useMemo(() => {
    if (!pins || zoom === null) return [];
    const unselectedPins = pins.filter(({ id }) => id !== selectedPinId);
    const selectedPins = pins.filter(({ id }) => id === selectedPinId);
    const clusters = [...clusterPins(unselectedPins, zoom), ...clusterPins(selectedPins, zoom)];
    return clusters.map((cluster) =>
      buildClusterMarker(cluster, cluster.leader.id === selectedPinId, () => {
        if (cluster.members.length === 1) return onPinPress?.(cluster.leader.id);
        onUserMove?.();
        moveTo({ kind: 'fit', coordinates: cluster.members });
      }),
    );
  }, [pins, zoom, selectedPinId, onPinPress, onUserMove, moveTo]);

  const markers = [
    ...pinMarkers,
    start && buildDiscMarker('start', 'Start', start),
    destination && buildDiscMarker('destination', 'Destination', destination),
    userPosition && buildPositionMarker(userPosition),
  ];
  const circles = useMemo(
    () =>
      [
        searchArea && buildSearchAreaCircle(searchArea),
        userPosition && buildAccuracyCircle(userPosition),
      ].filter((circle) => !!circle),
    [searchArea, userPosition],
  );

  return (
    <View style={styles.container}>
      <MapView
        ref={setView}
        markers={markers.filter((marker) => !!marker)}
        circles={circles}
        route={route}
        padding={padding}
        onReady={() => setIsReady(true)}
        onZoomChange={setZoom}
        onUserMove={onUserMove}
      />
      <Text
        variant="micro"
        maxFontSizeMultiplier={1}
        style={[styles.credit, { bottom: padding.bottom + SPACING.xs }]}
      >
        © OpenStreetMap contributors
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, zIndex: 0, backgroundColor: MAP_COLORS.land },
  credit: {
    position: 'absolute',
    right: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: MAP_COLORS.land,
    color: MAP_COLORS.roadLabel,
    fontFamily: FONTS.regular,
    pointerEvents: 'none',
  },
});
