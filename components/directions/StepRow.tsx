import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { GUTTER, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatMeters } from '@/utils/distance';
import type { MeasuredStep } from '@/utils/routeProgress';

import { ManeuverIcon } from './ManeuverIcon';

export const STEP_ROW_HEIGHT = 60;

interface StepRowProps {
  step: MeasuredStep;
  /** The part of the step that is left to drive. */
  meters: number;
  isCurrent: boolean;
  destinationName: string;
}

export function StepRow({ step, meters, isCurrent, destinationName }: StepRowProps): ReactNode {
  const styles = useStyles();
  const isArrival = step.maneuver === 'arrive';
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={[styles.tile, isCurrent && styles.currentTile]}>
        <ManeuverIcon maneuver={step.maneuver} size={22} color={isCurrent ? 'accent' : 'text'} />
      </View>
      <Text variant="rowTitle" style={styles.instruction}>
        {isArrival ? `Arrive at ${destinationName}` : step.instruction}
      </Text>
      {!isArrival && (
        <Text variant="label" color={isCurrent ? 'accent' : 'textSecondary'} isTabular>
          {formatMeters(meters)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: STEP_ROW_HEIGHT,
    marginHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.muted,
  },
  currentTile: { backgroundColor: colors.accentTint },
  instruction: { flex: 1 },
}));
