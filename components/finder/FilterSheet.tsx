import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Checkbox, Sheet, Text } from '@/components/ui';
import { AMENITIES, AMENITY_DETAILS } from '@/constants/amenities';
import { RADIUS_MILES } from '@/constants/finder';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { updateFinderPreferences } from '@/stores/finderPreferencesStore';
import type { Amenity, SearchCriteria } from '@/types/finder';
import { formatCount } from '@/utils/text';

import { RadiusSlider } from './RadiusSlider';

interface FilterSheetProps {
  criteria: SearchCriteria;
  /** The number of stations that match `criteria`, once the search has a response. */
  stationCount: number | undefined;
  isOpen: boolean;
  onClose: () => void;
}

function describeMatches(stationCount: number | undefined): string {
  if (stationCount === undefined) return 'Show stations';
  return stationCount === 0 ? 'No stations match' : `Show ${formatCount(stationCount, 'station')}`;
}

/** Each change applies at once, so closing the sheet loses nothing. */
export function FilterSheet({
  criteria,
  stationCount,
  isOpen,
  onClose,
}: FilterSheetProps): ReactNode {
  const isLargeText = useIsLargeText();

  function toggleAmenity(amenity: Amenity, isRequired: boolean): void {
    const amenities = AMENITIES.filter((candidate) =>
      candidate === amenity ? isRequired : criteria.amenities.includes(candidate),
    );
    updateFinderPreferences({ amenities });
  }

  return (
    <Sheet title="Filters" isOpen={isOpen} onClose={onClose}>
      {!criteria.isAlongRoute && <RadiusSlider radiusMiles={criteria.radiusMiles} />}
      <Text role="heading" variant="cardTitle">
        Must have
      </Text>
      <View style={styles.amenities}>
        {AMENITIES.map((amenity) => (
          <View key={amenity} style={{ width: isLargeText ? '100%' : '50%' }}>
            <Checkbox
              label={AMENITY_DETAILS[amenity].label}
              value={criteria.amenities.includes(amenity)}
              onValueChange={(isRequired) => toggleAmenity(amenity, isRequired)}
            />
          </View>
        ))}
      </View>
      <View style={[styles.buttons, isLargeText && styles.stackedButtons]}>
        <Button
          label="Reset"
          variant="secondary"
          onPress={() =>
            updateFinderPreferences({ amenities: [], radiusMiles: RADIUS_MILES.default })
          }
        />
        <Button label={describeMatches(stationCount)} onPress={onClose} style={styles.submit} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  stackedButtons: { flexDirection: 'column-reverse' },
  submit: { flexGrow: 1 },
  amenities: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -SPACING.sm },
});
