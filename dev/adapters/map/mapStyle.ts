import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { MAP_COLORS, ROUTE_CASING_WIDTH, ROUTE_WIDTH } from '@/constants/map';

/** With no `glyphs` in the style, labels use the browser's fonts and nothing is fetched. */
const FONT = ['Inter_500Medium', 'sans-serif'];
const LABEL_HALO = { 'text-halo-color': MAP_COLORS.land, 'text-halo-width': 1.5 };
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const EMPTY_SOURCE = {
  type: 'geojson' as const,
  data: { type: 'FeatureCollection' as const, features: [] },
};

const ROAD_CLASSES = [
  { name: 'local', color: MAP_COLORS.localRoad, width: 0.7, minZoom: 8, labelZoom: 13 },
  { name: 'minor', color: MAP_COLORS.minorRoad, width: 1, minZoom: 6, labelZoom: 11 },
  { name: 'major', color: MAP_COLORS.majorRoad, width: 1.5, minZoom: 0, labelZoom: 9 },
  { name: 'highway', color: MAP_COLORS.highway, width: 2.2, minZoom: 0, labelZoom: 8 },
];

function matchRoadClass(name: string): ExpressionSpecification {
  return ['==', ['get', 'roadClass'], name];
}

const ROAD_LAYERS = ROAD_CLASSES.map(({ name, color, width, minZoom }): LayerSpecification => ({
  id: `${name}-roads`,
  type: 'line',
  source: 'streets',
  minzoom: minZoom,
  filter: matchRoadClass(name),
  layout: ROUND_LINE,
  paint: {
    'line-color': color,
    'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 8, width, 16, width * 6 + 6],
  },
}));

const ROAD_LABEL_LAYERS = ROAD_CLASSES.map(({ name, labelZoom }): LayerSpecification => ({
  id: `${name}-labels`,
  type: 'symbol',
  source: 'streets',
  minzoom: labelZoom,
  filter: matchRoadClass(name),
  layout: {
    'symbol-placement': 'line',
    'text-field': ['get', 'name'],
    'text-font': FONT,
    'text-size': 10,
  },
  paint: { 'text-color': MAP_COLORS.roadLabel, ...LABEL_HALO },
}));

const OVERLAY_LAYERS: LayerSpecification[] = [
  { id: 'circles', type: 'fill', source: 'circles', paint: { 'fill-color': ['get', 'fillColor'] } },
  {
    id: 'circle-outlines',
    type: 'line',
    source: 'circles',
    paint: { 'line-color': ['get', 'strokeColor'] },
  },
  {
    id: 'route-casing',
    type: 'line',
    source: 'route',
    layout: ROUND_LINE,
    paint: { 'line-color': MAP_COLORS.routeCasing, 'line-width': ROUTE_CASING_WIDTH },
  },
  {
    id: 'route',
    type: 'line',
    source: 'route',
    layout: ROUND_LINE,
    paint: { 'line-color': MAP_COLORS.route, 'line-width': ROUTE_WIDTH },
  },
];

const TOWN_LABEL_LAYER: LayerSpecification = {
  id: 'town-labels',
  type: 'symbol',
  source: 'streets',
  maxzoom: 13,
  filter: ['has', 'placeClass'],
  layout: {
    'text-field': ['get', 'name'],
    'text-font': FONT,
    'text-size': ['match', ['get', 'placeClass'], 'village', 11, 13],
    'text-anchor': 'top',
    'text-offset': [0, 1],
    'text-padding': 12,
  },
  paint: { 'text-color': MAP_COLORS.townLabel, ...LABEL_HALO },
};

export function buildMapStyle(streetsUrl: string): StyleSpecification {
  return {
    version: 8,
    sources: {
      streets: { type: 'geojson', data: streetsUrl },
      circles: EMPTY_SOURCE,
      route: EMPTY_SOURCE,
    },
    layers: [...ROAD_LAYERS, ...OVERLAY_LAYERS, ...ROAD_LABEL_LAYERS, TOWN_LABEL_LAYER],
  };
}
