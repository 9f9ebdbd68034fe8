import type { Coordinate } from './geo';
import type { Schema } from './schema';

export type RouteResponse = Schema<'Route'>;
export type RouteStep = Schema<'RouteStep'>;
export type Maneuver = RouteStep['maneuver'];

export interface RouteDestination extends Coordinate {
  name: string;
  address: string | null;
}

/** A typed start address. */
export interface RouteStart extends Coordinate {
  label: string;
}

/** The query parameters that restrict a route to a truck's roads. A car has none. */
export interface VehicleQuery {
  heightFeet?: number;
  weightPounds?: number;
}
