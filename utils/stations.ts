import type { MapPin } from '@/types/adapters/map';
import type { Detour, Station, StationPrice } from '@/types/finder';

import { formatRelativeTime } from './dates';
import { formatDistance, formatDuration } from './distance';
import { formatMoney, formatPricePerGallon } from './money';

const PRICE_MAX_AGE_MS = 48 * 60 * 60 * 1000;
const MAX_PIN_COUNT = 200;

/** A cached price keeps aging after the server has judged it. */
export function isPriceOutdated(price: StationPrice, now = Date.now()): boolean {
  return price.isOutdated || now - Date.parse(price.observedAt) > PRICE_MAX_AGE_MS;
}

/** Cheapest first, by total cost where the search computed one. Ties keep their order. */
function sortByCost(stations: Station[]): Station[] {
  const hasTotalCosts = stations.some(({ totalCost }) => totalCost);
  const getCost = ({ totalCost, price }: Station): number =>
    Number((hasTotalCosts ? totalCost : price?.net) ?? Number.MAX_VALUE);
  return [...stations].sort((first, second) => getCost(first) - getCost(second));
}

export function findBestStationId(stations: Station[]): string | undefined {
  return sortByCost(stations).find(({ price }) => price)?.id;
}

export function buildStationPins(stations: Station[]): MapPin[] {
  return sortByCost(stations)
    .slice(0, MAX_PIN_COUNT)
    .map(({ id, name, lat, lng, price }, rank) => {
      const label = price ? formatPricePerGallon(price.net) : 'No price';
      const isMuted = !price || isPriceOutdated(price);
      const tone = price && rank === 0 ? 'best' : isMuted ? 'muted' : 'standard';
      return { id, lat, lng, label, tone, description: `Map pin, ${name}, ${label}` };
    });
}

export function hasDiscount({ discount }: StationPrice): boolean {
  return Number(discount) > 0;
}

export function describeDiscount(price: StationPrice): string {
  return hasDiscount(price) ? `${formatPricePerGallon(price.discount)} off` : 'No discount';
}

export function describeDistance({ milesAhead, tripDistance, distanceMiles }: Station): string {
  if (milesAhead !== undefined) return `${formatDistance(milesAhead)} ahead`;
  if (!tripDistance) return formatDistance(distanceMiles);
  const { miles, durationSeconds } = tripDistance;
  if (durationSeconds === null) return `${formatDistance(miles)} direct`;
  return `${formatDistance(miles)} by road · ${formatDuration(durationSeconds)}`;
}

export function describeDetour({ miles, minutes, isDirect }: Detour): string {
  if (isDirect) return `${formatDistance(miles)} detour, direct`;
  if (minutes === 0) return 'No detour';
  return `${formatDuration(minutes * 60)} detour (${formatDistance(miles)})`;
}

/** `saving` is null for the nearest station itself. */
export function describeSaving(saving: string | null): string {
  if (saving === null) return 'Nearest station';
  const amount = Number(saving);
  if (amount === 0) return 'Same as the nearest';
  return amount > 0
    ? `Saves ${formatMoney(amount)} against the nearest`
    : `${formatMoney(-amount)} more than the nearest`;
}

export function describeBest({ totalCost }: Station): string {
  return totalCost ? 'Lowest total' : 'Cheapest';
}

/** The accessibility label of a station's card, with the facts that decide a stop first. */
export function buildStationLabel(station: Station, isBest: boolean): string {
  const { name, price, isOpen, detour, totalCost, savingAgainstNearest } = station;
  return [
    name,
    isBest && describeBest(station),
    isOpen === false && 'Closed',
    price ? `${formatPricePerGallon(price.net)} net` : 'No price',
    price && isPriceOutdated(price) && 'May be outdated',
    describeDistance(station),
    detour && describeDetour(detour),
    totalCost && `${formatMoney(totalCost)} total, ${describeSaving(savingAgainstNearest)}`,
    price && `${formatPricePerGallon(price.posted)} posted, ${describeDiscount(price)}`,
    price && `Updated ${formatRelativeTime(price.observedAt)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function hasOnlyDirectDistances(stations: Station[]): boolean {
  const distances = stations.flatMap(({ tripDistance, detour }) => tripDistance ?? detour ?? []);
  return distances.length > 0 && distances.every(({ isDirect }) => isDirect);
}
