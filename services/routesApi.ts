import type { PositionFix } from '@/types/adapters/location';
import type { Coordinate } from '@/types/geo';
import type { RouteResponse, VehicleQuery } from '@/types/route';
import { formatCoordinate } from '@/utils/geo';

import { sendRequest } from './apiClient';

export function fetchRoute(
  origin: PositionFix,
  destination: Coordinate,
  vehicleQuery: VehicleQuery,
  signal: AbortSignal,
): Promise<RouteResponse> {
  const query = {
    from: formatCoordinate(origin),
    to: formatCoordinate(destination),
    ...(origin.headingDegrees !== null && { heading: Math.round(origin.headingDegrees) }),
    ...vehicleQuery,
  };
  return sendRequest('get', '/route', { query, signal });
}
