import type { Place, Station, StationPrice } from '@/types/finder';

import { stubApi } from './apiStubs';

export const POSITION = { lat: 41.95, lng: -93.2 };

export function buildPrice(overrides: Partial<StationPrice> = {}): StationPrice {
  return {
    posted: '3.459',
    discount: '0.060',
    net: '3.399',
    observedAt: new Date().toISOString(),
    isOutdated: false,
    ...overrides,
  };
}

export function buildStation(overrides: Partial<Station> = {}): Station {
  const name = overrides.name ?? 'Northway Fuel';
  return {
    id: name.replaceAll(' ', '-'),
    name,
    address: '12 Main Street, Alder Falls, IA',
    lat: 41.97,
    lng: -93.21,
    amenities: [],
    distanceMiles: 2.4,
    isOpen: null,
    price: buildPrice(),
    tripDistance: null,
    totalCost: null,
    detour: null,
    savingAgainstNearest: null,
    ...overrides,
  };
}

export function buildPlace(title: string, overrides: Partial<Place> = {}): Place {
  const label = `${title}, IA`;
  return { title, subtitle: 'IA', label, kind: 'town', lat: 42.02, lng: -92.41, ...overrides };
}

export function stubStations(...items: Station[]): void {
  stubApi('get', '/stations', { items, nextCursor: null, totalCount: items.length });
}
