import { memo, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '@/types/adapters/map';

import { toLatLng } from './latLng';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const INITIAL_DRAW_MS = 500;

export const GoogleMarker = memo(function GoogleMarker({
  marker,
}: {
  marker: MapMarker;
}): ReactNode {
  // While tracking, the map copies the view to a bitmap on every frame.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), INITIAL_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.coordinate)}
      anchor={ANCHORS[marker.anchor]}
      zIndex={marker.zIndex}
      flat={marker.headingDegrees !== undefined}
      rotation={marker.headingDegrees ?? 0}
      accessibilityLabel={marker.label}
      tracksViewChanges={isTracking}
      onPress={() => marker.onPress?.()}
    >
      {/* Android sizes the bitmap to the first native child, so the content must have one root. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
});
