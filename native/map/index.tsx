import { type ReactNode, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import NativeMapView, {
  Circle,
  type Details,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { MAP_COLORS, ROUTE_CASING_WIDTH, ROUTE_WIDTH } from '@/constants/map';
import type { MapAdapter, MapBounds, MapViewProps } from '@/types/adapters/map';

import { GoogleMarker } from './GoogleMarker';
import { toLatLng } from './latLng';
import { MAP_STYLE } from './mapStyle';
import { limitPadding } from './padding';

const ROUTE_LINES = [
  { color: MAP_COLORS.routeCasing, width: ROUTE_CASING_WIDTH },
  { color: MAP_COLORS.route, width: ROUTE_WIDTH },
];

function toRegion({ north, east, south, west }: MapBounds): Region {
  return {
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function GoogleMapView({
  ref,
  markers,
  circles,
  route,
  padding,
  onReady,
  onZoomChange,
  onUserMove,
}: MapViewProps): ReactNode {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { height } = useWindowDimensions();
  const routeCoordinates = useMemo(() => route?.map(toLatLng), [route]);

  useImperativeHandle(ref, () => {
    // Android runs a frame's commands before its prop updates, and a padding update cancels the
    // camera's animation. Waiting for the next frame lets the padding apply first.
    function moveCamera(sendCommand: (nativeMap: NativeMapView) => void): void {
      requestAnimationFrame(() => mapRef.current && sendCommand(mapRef.current));
    }
    return {
      fitBounds: (bounds, duration) =>
        moveCamera((nativeMap) => nativeMap.animateToRegion(toRegion(bounds), duration)),
      follow: ({ center, zoom, headingDegrees: heading }, duration) =>
        moveCamera((nativeMap) =>
          nativeMap.animateCamera({ center: toLatLng(center), zoom, heading }, { duration }),
        ),
      setZoom: (zoom, duration) =>
        moveCamera((nativeMap) => nativeMap.animateCamera({ zoom }, { duration })),
    };
  }, []);

  function handleMapReady(): void {
    setIsReady(true);
    onReady();
  }

  async function reportRegionChange(_region: Region, { isGesture }: Details): Promise<void> {
    // A pinch or a double tap fires no `onPanDrag`.
    if (isGesture) onUserMove?.();
    // The call rejects when the map has been unmounted since the event.
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (camera?.zoom !== undefined) onZoomChange(camera.zoom);
  }

  return (
    <NativeMapView
      ref={mapRef}
      testID="map"
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={MAP_STYLE}
      // Android rejects padding until its map exists.
      mapPadding={isReady ? limitPadding(padding, height) : undefined}
      paddingAdjustmentBehavior="never"
      loadingEnabled
      loadingBackgroundColor={MAP_COLORS.land}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onMapReady={handleMapReady}
      onPanDrag={onUserMove}
      onRegionChangeComplete={reportRegionChange}
    >
      {circles.map(({ key, center, radiusMeters, ...colors }) => (
        <Circle key={key} center={toLatLng(center)} radius={radiusMeters} {...colors} />
      ))}
      {routeCoordinates &&
        ROUTE_LINES.map(({ color, width }, index) => (
          <Polyline
            key={color}
            coordinates={routeCoordinates}
            strokeColor={color}
            strokeWidth={width}
            zIndex={index}
          />
        ))}
      {markers.map((marker) => (
        <GoogleMarker key={marker.key} marker={marker} />
      ))}
    </NativeMapView>
  );
}

export const map: MapAdapter = { MapView: GoogleMapView };
