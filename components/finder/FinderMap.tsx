import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MapButton } from '@/components/map/MapButton';
import { type MapHandle, MapSurface } from '@/components/map/MapSurface';
import { MAP_CREDIT_CLEARANCE } from '@/constants/map';
import { GUTTER, SPACING } from '@/constants/theme';
import { useFinderCamera } from '@/hooks/finder/useFinderCamera';
import { usePosition } from '@/hooks/finder/usePosition';
import type { StationResults } from '@/hooks/finder/useStationSearch';
import type { MapPadding } from '@/types/adapters/map';
import type { SearchCriteria, Station } from '@/types/finder';
import type { Coordinate } from '@/types/geo';
import { decodePolyline, METERS_PER_MILE } from '@/utils/geo';
import { surroundEndpoints } from '@/utils/mapBounds';
import { buildStationPins } from '@/utils/stations';

const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 200;

interface FinderMapProps {
  origin: Coordinate | null;
  criteria: SearchCriteria;
  results: StationResults | undefined;
  padding: MapPadding;
  selectedStationId: string | undefined;
  onStationPress: (station: Station) => void;
}

export function FinderMap({
  origin,
  criteria,
  results,
  padding,
  selectedStationId,
  onStationPress,
}: FinderMapProps): ReactNode {
  const mapRef = useRef<MapHandle>(null);
  const { fix } = usePosition();
  const visibleHeight = useWindowDimensions().height - padding.top - padding.bottom;
  const search = results?.firstPage.search;
  const { start, destination, isAlongRoute, radiusMiles } = search?.criteria ?? criteria;
  const center = destination ?? search?.origin ?? origin;
  const polyline = results?.firstPage.route?.polyline;

  const route = useMemo(() => (polyline ? decodePolyline(polyline) : undefined), [polyline]);
  const pins = useMemo(() => buildStationPins(results?.stations ?? []), [results]);
  const searchArea = useMemo(
    () =>
      center && !isAlongRoute ? { center, radiusMeters: radiusMiles * METERS_PER_MILE } : undefined,
    [center, isAlongRoute, radiusMiles],
  );
  const tripEnds = useMemo(
    () =>
      isAlongRoute && origin && destination ? surroundEndpoints(origin, destination) : undefined,
    [isAlongRoute, origin, destination],
  );
  const camera = useFinderCamera(results?.firstPage.items, searchArea, route ?? tripEnds);
  // The criteria under which the user moved the map. Only other criteria or Recenter move it again.
  const [movedCriteria, setMovedCriteria] = useState<SearchCriteria | null>(null);
  const handleUserMove = useCallback(() => setMovedCriteria(criteria), [criteria]);

  const handlePinPress = useCallback(
    (stationId: string) => {
      const station = results?.stations.find(({ id }) => id === stationId);
      if (station) onStationPress(station);
    },
    [results, onStationPress],
  );

  function zoomBy(levelCount: number): void {
    handleUserMove();
    mapRef.current?.zoomBy(levelCount);
  }

  function recenterMap(): void {
    setMovedCriteria(null);
    if (camera) mapRef.current?.moveTo(camera);
  }

  return (
    <>
      <MapSurface
        ref={mapRef}
        camera={movedCriteria === criteria ? null : camera}
        padding={padding}
        pins={pins}
        selectedPinId={selectedStationId}
        onPinPress={handlePinPress}
        userPosition={criteria.start ? null : fix}
        start={start}
        destination={destination}
        route={route}
        searchArea={searchArea}
        onUserMove={handleUserMove}
      />
      <View style={[styles.buttons, { bottom: padding.bottom + MAP_CREDIT_CLEARANCE }]}>
        {visibleHeight >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && (
          <>
            <MapButton icon="add" label="Zoom in" onPress={() => zoomBy(1)} />
            <MapButton icon="remove" label="Zoom out" onPress={() => zoomBy(-1)} />
          </>
        )}
        <MapButton icon="locate" label="Recenter" onPress={recenterMap} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: GUTTER, gap: SPACING.xs },
});
