import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui';
import { RADIUS_MILES } from '@/constants/finder';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { updateFinderPreferences } from '@/stores/finderPreferencesStore';

export function RadiusSlider({ radiusMiles }: { radiusMiles: number }): ReactNode {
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
        <Text role="heading" variant="cardTitle" style={styles.title}>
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
  title: { flex: 1 },
  slider: { height: MIN_TOUCH_TARGET },
});
