import type { Fuel } from '@/constants/fuels';
import type { StationPage, StationSearch } from '@/types/finder';
import type { Schema } from '@/types/schema';
import { formatCoordinate } from '@/utils/geo';

import { sendRequest } from './apiClient';

export async function searchStations(
  search: StationSearch,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<StationPage> {
  const { fuel, amenities, vehicle, destination, isAlongRoute, radiusMiles, fillUp } =
    search.criteria;
  const filters = { fuel, amenities: amenities.join() || undefined, ...vehicle };
  const from = formatCoordinate(search.origin);

  if (destination && isAlongRoute) {
    const query = { ...filters, from, to: formatCoordinate(destination) };
    const response = await sendRequest('get', '/stations/along-route', { query, signal });
    const { items, polyline, routeDistanceMiles: distanceMiles, searchedMiles } = response;
    const route = { polyline, distanceMiles, searchedMiles };
    return { search, items, nextCursor: null, totalCount: items.length, route };
  }

  const { lat, lng } = destination ?? search.origin;
  const query = {
    ...filters,
    lat,
    lng,
    radiusMiles,
    cursor,
    ...(destination && { from }),
    ...(fillUp && { sort: 'totalCost' as const, ...fillUp }),
  };
  return { search, ...(await sendRequest('get', '/stations', { query, signal })) };
}

export function getStation(
  stationId: string,
  signal: AbortSignal,
): Promise<Schema<'StationDetail'>> {
  return sendRequest('get', '/stations/{station_id}', { path: { station_id: stationId }, signal });
}

export function getCardCheck(
  stationId: string,
  fuel: Fuel,
  signal: AbortSignal,
): Promise<Schema<'CardCheck'>> {
  const path = { station_id: stationId };
  return sendRequest('get', '/stations/{station_id}/card-check', { path, query: { fuel }, signal });
}

export function createLocationReport(
  stationId: string,
  body: Schema<'LocationReportInput'>,
): Promise<Schema<'LocationReportReceipt'>> {
  const path = { station_id: stationId };
  return sendRequest('post', '/stations/{station_id}/location-reports', { path, body });
}
