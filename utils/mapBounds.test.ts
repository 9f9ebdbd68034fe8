import { calculateBounds, surroundEndpoints } from './mapBounds';

it('leaves a quarter of the map below the southern end of a trip with no route', () => {
  const start = { lat: 43, lng: -93 };
  const end = { lat: 42, lng: -93 };

  const { north, south } = calculateBounds(surroundEndpoints(start, end));

  expect((end.lat - south) / (north - south)).toBeGreaterThan(0.25);
});
