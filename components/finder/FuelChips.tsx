import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { type Fuel, FUEL_OPTIONS } from '@/constants/fuels';
import { MAP_COLORS } from '@/constants/map';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { updateFinderPreferences } from '@/stores/finderPreferencesStore';

/** The fuel filter, styled to lie over the map. */
export function FuelChips({ fuel }: { fuel: Fuel }): ReactNode {
  return (
    <View role="radiogroup" aria-label="Fuel type" style={styles.row}>
      {FUEL_OPTIONS.map(({ value, label }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={label}
          aria-checked={value === fuel}
          onPress={() => updateFinderPreferences({ fuel: value })}
          style={styles.target}
        >
          <View style={[styles.chip, value === fuel && styles.selected]}>
            <Text variant="label" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  target: { flexGrow: 1, flexShrink: 1, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: MAP_COLORS.panelBorder,
    backgroundColor: MAP_COLORS.panel,
  },
  selected: { borderColor: MAP_COLORS.selected, backgroundColor: MAP_COLORS.selected },
});
