import type { Schema } from './schema';

export type RouteResponse = Schema<'Route'>;
export type RouteStep = Schema<'RouteStep'>;
export type Maneuver = RouteStep['maneuver'];
