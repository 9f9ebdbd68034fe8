import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { MapPadding } from '@/types/adapters/map';

export const PANEL_INDEXES = { collapsed: 0, split: 1, expanded: 2 } as const;
export const PANEL_HEADER_HEIGHT = 72;

const TOOLBAR_HEIGHT = 112;
/** Keeps fitted pins clear of the map's buttons. */
const MAP_BUTTON_INSET = 68;
/** The part of the screen between the toolbar and the tab bar that the split panel takes. */
const SPLIT_FRACTIONS = { standardText: 0.58, largeText: 0.72 };
/** The header, the controls and two compact station cards. */
const MIN_SPLIT_HEIGHT = 264;

interface PanelLayout {
  snapPoints: number[];
  mapPadding: MapPadding;
  /** The height of the panel's content that is below the screen's edge or under the tab bar. */
  hiddenHeight: number;
}

export function usePanelLayout(panelIndex: number): PanelLayout {
  const { height } = useWindowDimensions();
  const top = useSafeAreaInsets().top + TOOLBAR_HEIGHT;
  const clearance = useBottomClearance();
  const splitFraction = SPLIT_FRACTIONS[useIsLargeText() ? 'largeText' : 'standardText'];
  const snapPoints = useMemo(() => {
    const availableHeight = height - top - clearance;
    const splitHeight = Math.max(availableHeight * splitFraction, MIN_SPLIT_HEIGHT);
    const heights = [PANEL_HEADER_HEIGHT, splitHeight, availableHeight];
    return heights.map((panelHeight) => Math.round(panelHeight + clearance));
  }, [height, top, clearance, splitFraction]);

  // The expanded panel hides the map, which keeps its split layout.
  const bottom = snapPoints[Math.min(panelIndex, PANEL_INDEXES.split)] ?? 0;
  const mapPadding = useMemo(
    () => ({ top, right: MAP_BUTTON_INSET, bottom, left: SPACING.xxl }),
    [top, bottom],
  );
  const hiddenHeight = height - top - (snapPoints[panelIndex] ?? 0) + clearance;
  return { snapPoints, mapPadding, hiddenHeight };
}
