import type { MapStyleElement } from 'react-native-maps';

import { MAP_COLORS } from '@/constants/map';

const HIDDEN = [{ visibility: 'off' }];

function paint(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

export const MAP_STYLE: MapStyleElement[] = [
  paint('all', 'geometry', MAP_COLORS.land),
  paint('all', 'labels.text.fill', MAP_COLORS.roadLabel),
  paint('all', 'labels.text.stroke', MAP_COLORS.land),
  paint('administrative', 'geometry.stroke', MAP_COLORS.majorRoad),
  paint('administrative.locality', 'labels.text.fill', MAP_COLORS.townLabel),
  paint('road', 'geometry', MAP_COLORS.minorRoad),
  paint('road.arterial', 'geometry', MAP_COLORS.majorRoad),
  paint('road.highway', 'geometry', MAP_COLORS.highway),
  paint('water', 'geometry', MAP_COLORS.water),
  { featureType: 'poi', stylers: HIDDEN },
  { featureType: 'transit', stylers: HIDDEN },
];
