import { MAP_COLORS } from '@/constants/map';
import type { PositionFix } from '@/types/adapters/location';
import type { MapCircle, MapMarker, SearchArea } from '@/types/adapters/map';
import type { Coordinate } from '@/types/geo';
import type { PinCluster } from '@/utils/pinClusters';

import { DiscMarker, type DiscVariant } from './DiscMarker';
import { PricePin } from './PricePin';

const Z_INDEXES = {
  start: 1,
  destination: 1,
  muted: 2,
  standard: 3,
  position: 4,
  heading: 4,
  best: 5,
  selected: 6,
};

export function buildClusterMarker(
  { leader, members }: PinCluster,
  isSelected: boolean,
  onPress: () => void,
): MapMarker {
  const tone = isSelected ? 'selected' : leader.tone;
  const hiddenCount = members.length - 1;
  return {
    key: [leader.id, leader.label, tone, hiddenCount].join(':'),
    coordinate: leader,
    content: <PricePin label={leader.label} tone={tone} hiddenCount={hiddenCount} />,
    label: hiddenCount > 0 ? `${leader.description}, and ${hiddenCount} more` : leader.description,
    anchor: 'bottom',
    zIndex: Z_INDEXES[tone],
    onPress,
  };
}

export function buildDiscMarker(
  variant: DiscVariant,
  label: string,
  coordinate: Coordinate,
): MapMarker {
  const content = <DiscMarker variant={variant} />;
  return { key: variant, coordinate, content, label, anchor: 'center', zIndex: Z_INDEXES[variant] };
}

export function buildPositionMarker(fix: PositionFix): MapMarker {
  const { headingDegrees } = fix;
  if (headingDegrees === null) return buildDiscMarker('position', 'Your position', fix);
  return { ...buildDiscMarker('heading', 'Your position', fix), headingDegrees };
}

export function buildAccuracyCircle(fix: PositionFix): MapCircle {
  return {
    key: 'accuracy',
    center: fix,
    radiusMeters: fix.accuracyMeters,
    fillColor: MAP_COLORS.accuracyFill,
    strokeColor: MAP_COLORS.accuracyStroke,
  };
}

export function buildSearchAreaCircle(area: SearchArea): MapCircle {
  return {
    ...area,
    key: 'searchArea',
    fillColor: MAP_COLORS.searchAreaFill,
    strokeColor: MAP_COLORS.searchAreaStroke,
  };
}
