import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions, Text } from 'react-native';
import NativeMapView, { Circle, Marker, Polyline } from 'react-native-maps';

import type { MapMarker, MapViewHandle, MapViewProps } from '@/types/adapters/map';

import { map } from '.';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// On iOS the package checks at import whether the Google Maps view is linked.
jest.mock('react-native-maps', () => {
  jest.requireActual('react-native').UIManager.hasViewManagerConfig = () => true;
  return jest.requireActual('react-native-maps');
});

const PADDING = { top: 100, right: 0, bottom: 300, left: 0 };
const COORDINATE = { lat: 42, lng: -93 };
const LAT_LNG = { latitude: 42, longitude: -93 };
const MARKER: MapMarker = {
  key: 'pin',
  coordinate: COORDINATE,
  content: <Text>$3.399</Text>,
  label: 'Pin',
  anchor: 'bottom',
  zIndex: 1,
};

function renderMap(props: Partial<MapViewProps> = {}) {
  const ref = createRef<MapViewHandle>();
  const callbacks = { onReady: jest.fn(), onZoomChange: jest.fn() };
  render(
    <map.MapView ref={ref} markers={[]} circles={[]} padding={PADDING} {...callbacks} {...props} />,
  );
  return { ref, ...callbacks };
}

function getMapProps() {
  return screen.UNSAFE_getByType(NativeMapView).props;
}

function renderReadyMap(props: Partial<MapViewProps> = {}) {
  const result = renderMap(props);
  fireEvent(screen.getByTestId('map'), 'mapReady');
  return result;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('uses Google Maps on both platforms', () => {
  renderMap();

  expect(getMapProps().provider).toBe('google');
});

it('applies the padding only when the map is ready', () => {
  const { onReady } = renderMap();
  expect(getMapProps().mapPadding).toBeUndefined();

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(getMapProps().mapPadding).toEqual(PADDING);
  expect(onReady).toHaveBeenCalledTimes(1);
});

it('reports a press on a marker', () => {
  const onPress = jest.fn();
  renderReadyMap({ markers: [{ ...MARKER, onPress }] });

  fireEvent.press(screen.getByText('$3.399'), { nativeEvent: {} });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('stops redrawing a marker after its first draw', () => {
  jest.useFakeTimers();
  renderReadyMap({ markers: [MARKER] });
  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(true);

  act(() => jest.advanceTimersByTime(500));

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});

it('turns a marker that has a heading with the map', () => {
  renderReadyMap({ markers: [{ ...MARKER, headingDegrees: 90 }] });

  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({ flat: true, rotation: 90 });
});

it('draws circles and the route', () => {
  const colors = { fillColor: 'blue', strokeColor: 'blue' };
  const circle = { key: 'accuracy', center: COORDINATE, radiusMeters: 80, ...colors };
  renderReadyMap({ circles: [circle], route: [COORDINATE] });

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ center: LAT_LNG, radius: 80 });
  expect(screen.UNSAFE_getAllByType(Polyline)[0]?.props.coordinates).toEqual([LAT_LNG]);
});

it('fits bounds as a region, a frame after the padding is sent', () => {
  jest.useFakeTimers();
  const animateToRegion = jest.spyOn(NativeMapView.prototype, 'animateToRegion').mockReturnValue();
  const { ref } = renderReadyMap();

  ref.current?.fitBounds({ north: 43, south: 41, east: -91, west: -95 }, 500);
  expect(animateToRegion).not.toHaveBeenCalled();
  act(() => jest.runOnlyPendingTimers());

  const region = { ...LAT_LNG, latitudeDelta: 2, longitudeDelta: 4 };
  expect(animateToRegion).toHaveBeenCalledWith(region, 500);
});

it('follows a center with a zoom and a heading', () => {
  jest.useFakeTimers();
  const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera').mockReturnValue();
  const { ref } = renderReadyMap();

  ref.current?.follow({ kind: 'follow', center: COORDINATE, zoom: 16, headingDegrees: 90 }, 500);
  act(() => jest.runOnlyPendingTimers());

  const camera = { center: LAT_LNG, zoom: 16, heading: 90 };
  expect(animateCamera).toHaveBeenCalledWith(camera, { duration: 500 });
});

it('reports the zoom when the camera comes to rest', async () => {
  const camera = { center: LAT_LNG, heading: 0, pitch: 0, zoom: 11.5 };
  jest.spyOn(NativeMapView.prototype, 'getCamera').mockResolvedValue(camera);
  const { onZoomChange } = renderReadyMap();

  fireEvent(screen.UNSAFE_getByType(NativeMapView), 'regionChangeComplete', {}, {});

  await waitFor(() => expect(onZoomChange).toHaveBeenCalledWith(11.5));
});

it.each([
  [true, 1],
  [false, 0],
])('for isGesture=%s reports %d user moves', async (isGesture, expectedCount) => {
  jest.spyOn(NativeMapView.prototype, 'getCamera').mockRejectedValue(new Error('no map view'));
  const onUserMove = jest.fn();
  renderReadyMap({ onUserMove });

  await getMapProps().onRegionChangeComplete({}, { isGesture });

  expect(onUserMove).toHaveBeenCalledTimes(expectedCount);
});

it('reports no zoom when the camera is unreadable', async () => {
  jest.spyOn(NativeMapView.prototype, 'getCamera').mockRejectedValue(new Error('no map view'));
  const { onZoomChange } = renderReadyMap();

  await getMapProps().onRegionChangeComplete({}, {});

  expect(onZoomChange).not.toHaveBeenCalled();
});

it('leaves a viewport when the padding is as high as the window', () => {
  const { height } = Dimensions.get('window');
  renderReadyMap({ padding: { ...PADDING, top: height / 2, bottom: height / 2 } });

  const { top, bottom } = getMapProps().mapPadding;
  expect(height - top - bottom).toBeCloseTo(80);
});

it("gives a marker's content one native root", () => {
  renderReadyMap({ markers: [MARKER] });

  expect(screen.UNSAFE_getByType(Marker).props.children.props.collapsable).toBe(false);
});
