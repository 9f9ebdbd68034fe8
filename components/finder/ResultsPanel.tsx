import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { IconButton, SHEET_ACCESSIBILITY_PROPS } from '@/components/ui';
import { GUTTER, RADIUS, SPACING } from '@/constants/theme';
import { PANEL_HEADER_HEIGHT, PANEL_INDEXES } from '@/hooks/finder/usePanelLayout';
import { useBackButton } from '@/hooks/useBackButton';
import { createThemedStyles } from '@/hooks/useTheme';

interface ResultsPanelProps extends PropsWithChildren {
  index: number;
  snapPoints: number[];
  onIndexChange: (index: number) => void;
  header: ReactNode;
}

/** BottomSheet takes its handle as a component type, so the content arrives through a context. */
const HandleContentContext = createContext<ReactNode>(null);

function PanelHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
      <View style={styles.header}>{useContext(HandleContentContext)}</View>
    </View>
  );
}

/** The panel under the map. Its header drags it, so that its list scrolls at every height. */
export function ResultsPanel({
  index,
  snapPoints,
  onIndexChange,
  header,
  children,
}: ResultsPanelProps): ReactNode {
  const styles = useStyles();
  const isExpanded = index === PANEL_INDEXES.expanded;
  useBackButton(isExpanded, () => onIndexChange(PANEL_INDEXES.split));
  const handleContent = (
    <>
      {header}
      <IconButton
        icon={isExpanded ? 'map-outline' : 'list'}
        label={isExpanded ? 'Show map' : 'Show list'}
        variant="muted"
        onPress={() => onIndexChange(isExpanded ? PANEL_INDEXES.split : PANEL_INDEXES.expanded)}
      />
    </>
  );
  return (
    <HandleContentContext value={handleContent}>
      <BottomSheet
        {...SHEET_ACCESSIBILITY_PROPS}
        index={index}
        snapPoints={snapPoints}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        handleComponent={PanelHandle}
        backgroundStyle={styles.background}
        onChange={onIndexChange}
      >
        {children}
      </BottomSheet>
    </HandleContentContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { borderRadius: RADIUS.xxl, backgroundColor: colors.background },
  handle: {
    minHeight: PANEL_HEADER_HEIGHT,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADIUS.xxl,
    borderTopRightRadius: RADIUS.xxl,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  indicator: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
