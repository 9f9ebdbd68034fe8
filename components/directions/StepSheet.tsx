import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_ACCESSIBILITY_PROPS } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import type { ActiveRoute } from '@/hooks/directions/useGuidance';
import { useBackButton } from '@/hooks/useBackButton';
import { createThemedStyles } from '@/hooks/useTheme';

import { StepRow } from './StepRow';
import { type TripAction, TripSummary } from './TripSummary';

export const SHEET_HANDLE_HEIGHT = 24;

interface StepSheetProps {
  active: ActiveRoute;
  destinationName: string;
  action: TripAction;
  collapsedHeight: number;
  /** The height of the panels at the top, which the expanded sheet leaves visible. */
  topInset: number;
  onSummaryHeightChange: (height: number) => void;
}

/** The ETA, above the steps that remain. Dragging it up shows all of them. */
export function StepSheet({
  active,
  destinationName,
  action,
  collapsedHeight,
  topInset,
  onSummaryHeightChange,
}: StepSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  useBackButton(isExpanded, () => sheetRef.current?.snapToIndex(0));
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const { steps } = active.route;
  const { stepIndex } = active.summary;
  const { traveledMeters } = active.progress;
  return (
    <BottomSheet
      ref={sheetRef}
      {...SHEET_ACCESSIBILITY_PROPS}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      topInset={topInset}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onChange={(index) => setIsExpanded(index === 1)}
    >
      <View onLayout={(event) => onSummaryHeightChange(event.nativeEvent.layout.height)}>
        <TripSummary
          active={active}
          action={action}
          isExpanded={isExpanded}
          onToggleSteps={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
        />
      </View>
      <BottomSheetScrollView>
        <View role="list" aria-label="Steps" style={{ paddingBottom: insets.bottom + SPACING.lg }}>
          {steps.map((step, index) => {
            // The departure stays listed while it is driven; any other maneuver is done by then.
            if (stepIndex > 0 && index <= stepIndex) return null;
            const approach = steps[index - 1];
            return (
              <StepRow
                key={index}
                step={step}
                meters={
                  approach
                    ? approach.endMeters - Math.max(approach.startMeters, traveledMeters)
                    : null
                }
                isNext={index === stepIndex + 1}
                destinationName={destinationName}
              />
            );
          })}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { borderRadius: RADIUS.xxl, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.border },
}));
