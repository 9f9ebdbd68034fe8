import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { GUTTER, RADIUS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatInstruction } from '@/utils/announcements';
import { formatMeters } from '@/utils/distance';
import type { MeasuredStep } from '@/utils/routeProgress';

import { ManeuverIcon } from './ManeuverIcon';

export const STEP_ROW_HEIGHT = 60;

interface StepRowProps {
  step: MeasuredStep;
  /** The drive that leads up to the maneuver, which the departure lacks. */
  meters: number | null;
  isNext: boolean;
  destinationName: string;
}

export function StepRow({ step, meters, isNext, destinationName }: StepRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={[styles.tile, isNext && styles.nextTile]}>
        <ManeuverIcon maneuver={step.maneuver} size={22} color={isNext ? 'accent' : 'text'} />
      </View>
      <View style={[styles.text, !isLargeText && styles.inlineText]}>
        <Text variant="rowTitle" style={styles.instruction}>
          {formatInstruction(step, destinationName)}
        </Text>
        {meters !== null && (
          <Text
            variant="label"
            color={isNext ? 'accent' : 'textSecondary'}
            isTabular
            style={styles.distance}
          >
            {`${isNext ? 'in' : 'after'} ${formatMeters(meters)}`}
          </Text>
        )}
      </View>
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
  nextTile: { backgroundColor: colors.accentTint },
  text: { flex: 1 },
  inlineText: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  instruction: { flexShrink: 1 },
  distance: { flexShrink: 0 },
}));
