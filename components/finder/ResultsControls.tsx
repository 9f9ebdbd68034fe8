import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, SegmentedControl, Text } from '@/components/ui';
import { VehicleChip } from '@/components/vehicle/VehicleChip';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import {
  updateFinderPreferences,
  useFinderPreferencesStore,
} from '@/stores/finderPreferencesStore';
import { setIsAlongRoute } from '@/stores/tripStore';
import type { SearchCriteria, StationPage } from '@/types/finder';
import { formatDistance } from '@/utils/distance';
import { formatCount } from '@/utils/text';

import { FillUpSheet } from './FillUpSheet';

const SCOPE_OPTIONS = [
  { value: 'destination', label: 'Near destination' },
  { value: 'route', label: 'Along the route' },
] as const;

interface ResultsControlsProps {
  criteria: SearchCriteria;
  page: StationPage | undefined;
}

function describeArea({ route, search }: StationPage): string {
  if (!route) return `within ${search.criteria.radiusMiles} mi`;
  return route.searchedMiles < route.distanceMiles - 1
    ? `in the next ${formatDistance(route.searchedMiles)}`
    : `along ${formatDistance(route.distanceMiles)}`;
}

/** The result count, the sort order and, with a destination, the area to search. */
export function ResultsControls({ criteria, page }: ResultsControlsProps): ReactNode {
  const { destination, isAlongRoute, fillUp } = criteria;
  const hasSavedFillUp = useFinderPreferencesStore((preferences) => preferences.fillUp !== null);
  const [isFillUpOpen, setIsFillUpOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const countText = page && formatCount(page.totalCount, 'station');
  useVoiceOverAnnouncement(countText);

  function sortByTotalCost(): void {
    if (hasSavedFillUp) updateFinderPreferences({ sort: 'totalCost' });
    else setIsFillUpOpen(true);
  }

  return (
    <View>
      {destination && (
        <View style={styles.scope}>
          <SegmentedControl
            label="Area to search"
            options={SCOPE_OPTIONS}
            value={isAlongRoute ? 'route' : 'destination'}
            onChange={(scope) => setIsAlongRoute(scope === 'route')}
          />
        </View>
      )}
      {page?.totalCount !== 0 && (
        <View style={styles.row}>
          {!page && (
            <Text aria-hidden variant="label" color="textSecondary">
              {isAlongRoute ? 'Vehicle' : 'Sort by'}
            </Text>
          )}
          <View
            accessible
            aria-live="polite"
            style={[styles.summary, isLargeText && styles.inlineSummary]}
          >
            {page && (
              <>
                <Text variant="rowTitle">{countText}</Text>
                <Text variant="caption" color="textSecondary">
                  {describeArea(page)}
                </Text>
              </>
            )}
          </View>
          {isAlongRoute ? (
            <VehicleChip />
          ) : (
            <View role="radiogroup" aria-label="Sort by" style={styles.sort}>
              <Chip
                role="radio"
                label="Net price"
                isSelected={!fillUp}
                onPress={() => updateFinderPreferences({ sort: 'netPrice' })}
              />
              <Chip
                role="radio"
                label="Total cost"
                isSelected={!!fillUp}
                onPress={sortByTotalCost}
              />
            </View>
          )}
        </View>
      )}
      {fillUp && (
        <ChipRow>
          <Chip
            label={`${fillUp.gallons} gal · ${fillUp.mpg} mpg`}
            aria-label={`Change fill-up: ${fillUp.gallons} gallons at ${fillUp.mpg} mpg`}
            trailingIcon="chevron-down"
            onPress={() => setIsFillUpOpen(true)}
          />
          <VehicleChip />
        </ChipRow>
      )}
      <FillUpSheet isOpen={isFillUpOpen} onClose={() => setIsFillUpOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  scope: { paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  summary: { flexGrow: 1 },
  inlineSummary: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  sort: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 6 },
});
