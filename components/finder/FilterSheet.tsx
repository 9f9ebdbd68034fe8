import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button, Checkbox, Sheet, Text } from '@/components/ui';
import { AMENITIES, AMENITY_DETAILS } from '@/constants/amenities';
import { RADIUS_MILES } from '@/constants/finder';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { updateFinderPreferences } from '@/stores/finderPreferencesStore';
import type { Amenity, SearchCriteria } from '@/types/finder';

interface FilterSheetProps {
  criteria: SearchCriteria;
  isOpen: boolean;
  onClose: () => void;
}

/** Each change applies at once, so closing the sheet loses nothing. */
export function FilterSheet({ criteria, isOpen, onClose }: FilterSheetProps): ReactNode {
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
          <View key={amenity} style={styles.amenity}>
            <Checkbox
              label={AMENITY_DETAILS[amenity].label}
              value={criteria.amenities.includes(amenity)}
              onValueChange={(isRequired) => toggleAmenity(amenity, isRequired)}
            />
          </View>
        ))}
      </View>
      <View style={styles.row}>
        <Button
          label="Reset"
          variant="secondary"
          onPress={() =>
            updateFinderPreferences({ amenities: [], radiusMiles: RADIUS_MILES.default })
          }
        />
        <Button label="Show stations" onPress={onClose} style={styles.fill} />
      </View>
    </Sheet>
  );
}

function RadiusSlider({ radiusMiles }: { radiusMiles: number }): ReactNode {
  const { colors } = useTheme();
  const [draggedMiles, setDraggedMiles] = useState<number | null>(null);
  // Without its own gesture, the sheet's pan gesture would cancel a drag of the slider.
  const [sliderGesture] = useState(() =>
    Gesture.Native().shouldActivateOnStart(true).disallowInterruption(true),
  );

  function saveRadius(miles: number): void {
    updateFinderPreferences({ radiusMiles: miles });
    setDraggedMiles(null);
  }

  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant="cardTitle" style={styles.fill}>
          Search radius
        </Text>
        <Text variant="cardTitle" color="accent" isTabular>
          {draggedMiles ?? radiusMiles} mi
        </Text>
      </View>
      <GestureDetector gesture={sliderGesture}>
        <Slider
          aria-label="Search radius in miles"
          value={radiusMiles}
          minimumValue={RADIUS_MILES.minimum}
          maximumValue={RADIUS_MILES.maximum}
          step={1}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          onValueChange={setDraggedMiles}
          onSlidingComplete={saveRadius}
          style={styles.slider}
        />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  slider: { height: MIN_TOUCH_TARGET },
  amenities: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -SPACING.sm },
  amenity: { width: '50%' },
});
