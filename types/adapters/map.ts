import type { ComponentType, ReactNode, Ref } from 'react';

import type { Coordinate } from '../geo';

export interface MapBounds {
  north: number;
  east: number;
  south: number;
  west: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** `zoom` is on the Google Maps scale: at 0 the world is 256 dp wide. */
export interface FollowCamera {
  kind: 'follow';
  center: Coordinate;
  zoom: number;
  headingDegrees?: number;
}

export type MapCamera = { kind: 'fit'; coordinates: Coordinate[] } | FollowCamera;

export interface MapPin extends Coordinate {
  id: string;
  label: string;
  /** The accessibility label. */
  description: string;
  tone: 'best' | 'standard' | 'muted';
}

export interface SearchArea {
  center: Coordinate;
  radiusMeters: number;
}

export interface MapMarker {
  /** Phones draw `content` once per key, so the key must change whenever `content` does. */
  key: string;
  coordinate: Coordinate;
  content: ReactNode;
  label: string;
  anchor: 'center' | 'bottom';
  zIndex: number;
  /** Clockwise from north. A marker with a heading turns with the map. */
  headingDegrees?: number;
  onPress?: () => void;
}

export interface MapCircle {
  key: string;
  center: Coordinate;
  radiusMeters: number;
  fillColor: string;
  strokeColor: string;
}

export interface MapViewHandle {
  fitBounds(bounds: MapBounds, durationMs: number): void;
  follow(camera: FollowCamera, durationMs: number): void;
  setZoom(zoom: number, durationMs: number): void;
}

export interface MapViewProps {
  /** Usable after `onReady`. */
  ref: Ref<MapViewHandle>;
  markers: MapMarker[];
  circles: MapCircle[];
  route?: Coordinate[];
  /** The area that panels cover, which the camera excludes. */
  padding: MapPadding;
  onReady: () => void;
  /** Called when the camera comes to rest. */
  onZoomChange: (zoom: number) => void;
  /** Called when a gesture pans or zooms the map. */
  onUserMove?: () => void;
}

export interface MapAdapter {
  MapView: ComponentType<MapViewProps>;
}
