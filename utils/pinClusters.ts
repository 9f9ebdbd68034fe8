import Supercluster from 'supercluster';

import type { MapPin } from '@/types/adapters/map';

const CLUSTER_RADIUS_DP = 76;
const MAX_CLUSTER_ZOOM = 16;
const TILE_SIZE_DP = 256;

export interface PinCluster {
  /** The member that comes first in the input, which is drawn for the whole cluster. */
  leader: MapPin;
  members: MapPin[];
}

/** Groups the pins that would overlap at `zoom`. `pins` is in order of importance. */
export function clusterPins(pins: MapPin[], zoom: number): PinCluster[] {
  if (zoom >= MAX_CLUSTER_ZOOM) return pins.map((pin) => ({ leader: pin, members: [pin] }));
  const zoomLevel = Math.max(0, Math.floor(zoom));
  // With one zoom level, each cluster forms around its leader, so leaders never overlap.
  const index = new Supercluster<{ pin: MapPin; rank: number }>({
    minZoom: zoomLevel,
    maxZoom: zoomLevel,
    extent: TILE_SIZE_DP,
    radius: CLUSTER_RADIUS_DP / 2 ** (zoom - zoomLevel),
  });
  index.load(
    pins.map((pin, rank) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
      properties: { pin, rank },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], zoomLevel).map(({ properties }) => {
    const entries =
      'cluster' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    const first = entries.reduce((best, entry) => (entry.rank < best.rank ? entry : best));
    return { leader: first.pin, members: entries.map(({ pin }) => pin) };
  });
}
