import type { MapPadding } from '@/types/adapters/map';

const MIN_VIEWPORT_HEIGHT = 80;

/** Google Maps on Android throws when it fits bounds into a viewport that padding has used up. */
export function limitPadding(padding: MapPadding, mapHeight: number): MapPadding {
  const scale = (mapHeight - MIN_VIEWPORT_HEIGHT) / (padding.top + padding.bottom);
  if (scale >= 1) return padding;
  return { ...padding, top: padding.top * scale, bottom: padding.bottom * scale };
}
