import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Text } from '@/components/ui';
import { MAP_COLORS, MAP_MAX_FONT_SCALE } from '@/constants/map';
import { RADIUS, SPACING } from '@/constants/theme';
import type { IconName } from '@/types/icon';

interface TripHeaderProps {
  startLabel: string;
  destinationName: string;
  onBack: () => void;
}

/** The two ends of the trip, shown when there is no maneuver to show. */
export function TripHeader({ startLabel, destinationName, onBack }: TripHeaderProps): ReactNode {
  return (
    <View style={styles.panel}>
      <IconButton icon="arrow-back" label="Back" color="onHero" onPress={onBack} />
      <View style={styles.endpoints}>
        <Endpoint icon="radio-button-on" prefix="From" label={startLabel} />
        <View style={styles.divider} />
        <Endpoint icon="location" prefix="To" label={destinationName} />
      </View>
    </View>
  );
}

interface EndpointProps {
  icon: IconName;
  prefix: string;
  label: string;
}

function Endpoint({ icon, prefix, label }: EndpointProps): ReactNode {
  return (
    <View accessible aria-label={`${prefix} ${label}`} style={styles.endpoint}>
      <Icon name={icon} size={16} color="onHeroSecondary" />
      <Text
        variant="rowTitle"
        color="onHero"
        numberOfLines={1}
        maxFontSizeMultiplier={MAP_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingLeft: 6,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: MAP_COLORS.panelBorder,
    backgroundColor: MAP_COLORS.panel,
  },
  endpoints: { flex: 1, gap: SPACING.sm },
  endpoint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  divider: { height: 1, marginLeft: SPACING.xxl, backgroundColor: MAP_COLORS.panelBorder },
});
