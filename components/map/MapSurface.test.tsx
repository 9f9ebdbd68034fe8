import { act, fireEvent, screen } from '@testing-library/react-native';
import { type ComponentProps, createRef } from 'react';
import { Dimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { renderWithProviders } from '@/testing';
import { createFakeMap } from '@/testing/fakes/map';
import type { MapPin } from '@/types/adapters/map';

import { type MapHandle, MapSurface } from './MapSurface';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: jest.fn(),
}));

const PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const PINS: MapPin[] = [
  { id: 'a', lat: 42, lng: -93, label: '$3.199', description: 'Pin A', tone: 'best' },
  { id: 'b', lat: 42.01, lng: -93, label: '$3.399', description: 'Pin B', tone: 'standard' },
];

async function renderMap(props: Partial<ComponentProps<typeof MapSurface>>) {
  const map = createFakeMap(10);
  await renderWithProviders(<MapSurface camera={null} padding={PADDING} {...props} />, {
    adapters: { map },
  });
  return map;
}

it('credits OpenStreetMap', async () => {
  await renderMap({});

  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

it('labels a cluster with its first pin and the count of the others', async () => {
  await renderMap({ pins: PINS });

  expect(screen.getByLabelText('Pin A, and 1 more')).toHaveTextContent('$3.199+1');
});

it('zooms to the members of a pressed cluster', async () => {
  const onPinPress = jest.fn();
  const map = await renderMap({ pins: PINS, onPinPress });

  fireEvent.press(screen.getByLabelText('Pin A, and 1 more'));

  expect(map.getLastCamera()).toMatchObject({ bounds: { north: expect.closeTo(42.012, 2) } });
  expect(onPinPress).not.toHaveBeenCalled();
});

it('fits the camera again when the window size changes', async () => {
  const window = Dimensions.get('window');
  const map = await renderMap({ camera: { kind: 'fit', coordinates: PINS } });
  const firstCamera = map.getLastCamera();

  act(() => Dimensions.set({ window: { ...window, width: window.width / 2 } }));

  expect(map.getLastCamera()).not.toBe(firstCamera);
});

it('keeps the selected pin out of clusters', async () => {
  await renderMap({ pins: PINS, selectedPinId: 'b' });

  expect(screen.getByLabelText('Pin B')).toBeOnTheScreen();
});

it('draws the position with its accuracy circle and heading', async () => {
  const userPosition = { lat: 42, lng: -93, accuracyMeters: 80, headingDegrees: 90 };
  const map = await renderMap({ userPosition });

  expect(map.getLastProps()).toMatchObject({
    circles: [{ radiusMeters: 80 }],
    markers: [{ label: 'Your position', headingDegrees: 90 }],
  });
});

it.each([
  [false, 500],
  [true, 1],
])('with reduced motion %s, moves the camera in %d ms', async (isReduced, expectedDurationMs) => {
  jest.mocked(useReducedMotion).mockReturnValue(isReduced);
  const ref = createRef<MapHandle>();
  const map = await renderMap({ ref });

  ref.current?.moveTo({ kind: 'fit', coordinates: PINS });

  expect(map.getLastDurationMs()).toBe(expectedDurationMs);
});
