import { METERS_PER_MILE } from './geo';

const FEET_PER_MILE = 5280;

/** "350 ft" under a tenth of a mile, "4.2 mi" under a hundred, then "1,204 mi". */
export function formatDistance(miles: number): string {
  if (miles < 0.1) return `${roundFeet(miles)} ft`;
  const fractionDigits = miles < 99.95 ? 1 : 0;
  const value = miles.toLocaleString('en-US', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return `${value} mi`;
}

export function formatMeters(meters: number): string {
  return formatDistance(meters / METERS_PER_MILE);
}

/** A distance as a navigation voice says it: "500 feet", "a quarter mile", "2 miles". */
export function formatSpokenDistance(miles: number): string {
  if (miles < 0.19) return `${roundFeet(miles)} feet`;
  if (miles < 0.375) return 'a quarter mile';
  if (miles < 0.625) return 'a half mile';
  if (miles < 0.875) return 'three quarters of a mile';
  return miles < 1.5 ? '1 mile' : `${Math.round(miles)} miles`;
}

/** "1 min" at least, then "45 min", "2 hr" or "1 hr 5 min". */
export function formatDuration(seconds: number): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

function roundFeet(miles: number): number {
  const feet = miles * FEET_PER_MILE;
  const increment = feet < 100 ? 10 : 50;
  return Math.round(feet / increment) * increment;
}
