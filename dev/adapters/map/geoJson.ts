import type { Feature, FeatureCollection } from 'geojson';

import type { MapCircle } from '@/types/adapters/map';
import type { Coordinate } from '@/types/geo';
import { offsetCoordinate } from '@/utils/geo';

const CIRCLE_SEGMENT_COUNT = 96;

export function toLngLat({ lat, lng }: Coordinate): [number, number] {
  return [lng, lat];
}

export function buildRouteFeature(route: Coordinate[]): Feature {
  const coordinates = route.map(toLngLat);
  return { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } };
}

export function buildCircleFeatures(circles: MapCircle[]): FeatureCollection {
  const features = circles.map(({ center, radiusMeters, ...properties }): Feature => {
    const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
      const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
      return offsetCoordinate(
        center,
        radiusMeters * Math.cos(angle),
        radiusMeters * Math.sin(angle),
      );
    });
    const coordinates = [ring.map(toLngLat)];
    return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } };
  });
  return { type: 'FeatureCollection', features };
}
