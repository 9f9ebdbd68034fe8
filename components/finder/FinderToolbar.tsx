import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapButton } from '@/components/map/MapButton';
import { CountBadge, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { RADIUS_MILES } from '@/constants/finder';
import { MAP_COLORS, MAP_MAX_FONT_SCALE } from '@/constants/map';
import { GUTTER, MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { setDestination } from '@/stores/tripStore';
import type { SearchCriteria } from '@/types/finder';
import type { Coordinate } from '@/types/geo';

import { FilterSheet } from './FilterSheet';
import { FuelChips } from './FuelChips';

interface FinderToolbarProps {
  origin: Coordinate | null;
  criteria: SearchCriteria;
  stationCount: number | undefined;
}

export function FinderToolbar({ origin, criteria, stationCount }: FinderToolbarProps): ReactNode {
  const { navigate } = useAppNavigation();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { destination, amenities, radiusMiles, fuel, isAlongRoute } = criteria;
  const hasRadiusFilter = !isAlongRoute && radiusMiles !== RADIUS_MILES.default;
  const filterCount = amenities.length + Number(hasRadiusFilter);

  return (
    <View style={[styles.toolbar, { paddingTop }]}>
      <LinearGradient colors={MAP_COLORS.toolbarScrim} style={styles.scrim} />
      <View style={styles.row}>
        <View style={styles.field}>
          <Touchable
            aria-label={destination ? `Destination: ${destination.label}` : 'Search a destination'}
            onPress={() =>
              navigate('DestinationSearch', { target: 'destination', near: origin ?? undefined })
            }
            style={styles.fieldButton}
          >
            <Icon name={destination ? 'flag' : 'search'} size={18} color="onHero" />
            <Text
              variant={destination ? 'cardTitle' : 'bodyLarge'}
              color={destination ? 'onHero' : 'onHeroSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAP_MAX_FONT_SCALE}
              style={styles.fieldText}
            >
              {destination?.label ?? 'Where are you headed?'}
            </Text>
          </Touchable>
          {destination && (
            <IconButton
              icon="close"
              label="Clear destination"
              color="onHero"
              onPress={() => setDestination(null)}
            />
          )}
        </View>
        <View>
          <MapButton
            icon="options-outline"
            label={filterCount > 0 ? `Filters, ${filterCount} active` : 'Filters'}
            onPress={() => setIsFilterOpen(true)}
          />
          <View aria-hidden style={styles.filterCount}>
            <CountBadge count={filterCount} style={styles.filterBadge} />
          </View>
        </View>
      </View>
      <FuelChips fuel={fuel} />
      <FilterSheet
        criteria={criteria}
        stationCount={stationCount}
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.xs, paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', inset: 0, bottom: -SPACING.md, pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: MAP_COLORS.panelBorder,
    backgroundColor: MAP_COLORS.panel,
  },
  fieldButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    height: MIN_TOUCH_TARGET,
    paddingLeft: 14,
  },
  fieldText: { flex: 1 },
  filterCount: {
    position: 'absolute',
    top: -4,
    right: -4,
    pointerEvents: 'none',
  },
  filterBadge: { backgroundColor: MAP_COLORS.selected },
});
