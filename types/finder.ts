import type { Fuel } from '@/constants/fuels';

import type { Coordinate } from './geo';
import type { VehicleQuery } from './route';
import type { Schema } from './schema';

export type Place = Schema<'GeocodeResult'>;
export type Amenity = Schema<'Amenity'>;
export type StationPrice = Schema<'Price'>;
export type Detour = NonNullable<Schema<'StationItem'>['detour']>;
export type Station = Schema<'StationItem'> & { milesAhead?: number };

interface FillUp {
  gallons: number;
  mpg: number;
}

interface StationFilters {
  fuel: Fuel;
  amenities: Amenity[];
  radiusMiles: number;
}

/** Everything about a search that the user chooses. */
export interface SearchCriteria extends StationFilters {
  /** Null when the search starts at the device's position. */
  start: Place | null;
  destination: Place | null;
  isAlongRoute: boolean;
  /** Sorts by the total cost of this fill-up. Null sorts by net price. */
  fillUp: FillUp | null;
  vehicle: VehicleQuery;
}

export interface StationSearch {
  origin: Coordinate;
  criteria: SearchCriteria;
}

export interface StationPage {
  /** Stored with the page, so that a list restored from the cache can be labelled. */
  search: StationSearch;
  items: Station[];
  nextCursor: string | null;
  totalCount: number;
  route?: { polyline: string; distanceMiles: number; searchedMiles: number };
}
