import type { Place } from '@/types/finder';
import type { Coordinate } from '@/types/geo';

import { sendRequest } from './apiClient';

/** Results nearer to `bias` come first. */
export async function searchPlaces(
  text: string,
  bias: Coordinate | undefined,
  signal: AbortSignal,
): Promise<Place[]> {
  const query = { q: text, lat: bias?.lat, lng: bias?.lng };
  const { items } = await sendRequest('get', '/geocode', { query, signal });
  return items;
}
