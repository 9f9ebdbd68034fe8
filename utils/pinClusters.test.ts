import * as fc from 'fast-check';

import type { MapPin } from '@/types/adapters/map';

import { clusterPins } from './pinClusters';

function buildPins(latitudes: number[]): MapPin[] {
  return latitudes.map((lat, index) => ({
    id: String(index),
    lat,
    lng: -93,
    label: '',
    description: '',
    tone: 'standard',
  }));
}

const latitudeLists = fc.array(fc.double({ min: 41, max: 43, noNaN: true }));
const zooms = fc.double({ min: 0, max: 20, noNaN: true });

it('groups nearby pins at a low zoom only', () => {
  const pins = buildPins([42, 42.01]);

  expect(clusterPins(pins, 10)).toHaveLength(1);
  expect(clusterPins(pins, 14)).toHaveLength(2);
});

it('puts every pin in exactly one cluster', () => {
  fc.assert(
    fc.property(latitudeLists, zooms, (latitudes, zoom) => {
      const members = clusterPins(buildPins(latitudes), zoom).flatMap((cluster) => cluster.members);

      expect(members).toHaveLength(latitudes.length);
      expect(new Set(members).size).toBe(latitudes.length);
    }),
  );
});

it('leads each cluster with its earliest pin', () => {
  fc.assert(
    fc.property(latitudeLists, zooms, (latitudes, zoom) => {
      for (const { leader, members } of clusterPins(buildPins(latitudes), zoom)) {
        expect(Number(leader.id)).toBe(Math.min(...members.map(({ id }) => Number(id))));
      }
    }),
  );
});
