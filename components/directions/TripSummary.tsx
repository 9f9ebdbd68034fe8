import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipRow, Text } from '@/components/ui';
import { VehicleChip } from '@/components/vehicle/VehicleChip';
import { MAP_MAX_FONT_SCALE } from '@/constants/map';
import { GUTTER, SPACING } from '@/constants/theme';
import type { ActiveRoute } from '@/hooks/directions/useGuidance';
import { formatDuration, formatMeters } from '@/utils/distance';

/** The arrival time is in the phone's time zone, like the clock in the status bar. */
const TIME_FORMAT: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

export interface TripAction {
  label: string;
  variant: 'primary' | 'danger';
  onPress: () => void;
}

interface TripSummaryProps {
  active: ActiveRoute;
  action: TripAction;
  isExpanded: boolean;
  onToggleSteps: () => void;
}

export function TripSummary({
  active: { summary, arrivalMs },
  action,
  isExpanded,
  onToggleSteps,
}: TripSummaryProps): ReactNode {
  const arrivalTime = new Date(arrivalMs).toLocaleTimeString('en-US', TIME_FORMAT);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View accessible testID="trip-summary" style={styles.figures}>
          <Text
            variant="largeTitle"
            color="success"
            numberOfLines={1}
            adjustsFontSizeToFit
            isTabular
          >
            {formatDuration(summary.remainingSeconds)}
          </Text>
          <Text color="textSecondary" maxFontSizeMultiplier={MAP_MAX_FONT_SCALE} isTabular>
            {`${formatMeters(summary.remainingMeters)} · ETA ${arrivalTime}`}
          </Text>
        </View>
        <Button
          {...action}
          size={action.variant === 'danger' ? 'medium' : 'small'}
          style={styles.action}
        />
      </View>
      <ChipRow>
        <Chip
          label="Steps"
          aria-label={isExpanded ? 'Hide steps' : 'Show all steps'}
          isSelected={isExpanded}
          onPress={onToggleSteps}
        />
        <VehicleChip />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  figures: { flex: 1 },
  action: { minWidth: 88, maxWidth: '45%' },
});
