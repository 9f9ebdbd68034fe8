import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapSurface } from '@/components/map/MapSurface';
import { GUTTER, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import type { PositionFix } from '@/types/adapters/location';
import type { MapCamera } from '@/types/adapters/map';
import type { RouteDestination, RouteStart } from '@/types/route';
import { calculateCorners } from '@/utils/mapBounds';

import { TopOverlay } from './TopOverlay';
import { TripHeader } from './TripHeader';

/** The area shown around the destination while the origin is unknown. */
const DESTINATION_RADIUS_METERS = 3000;

interface OverviewLayoutProps extends PropsWithChildren {
  destination: RouteDestination;
  start: RouteStart | undefined;
  fix: PositionFix | null;
  onBack: () => void;
}

/** A map of the trip's two ends above a panel, for the states that have no route to follow. */
export function OverviewLayout({
  destination,
  start,
  fix,
  onBack,
  children,
}: OverviewLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  // Later fixes move the marker but not the camera, which the user may have panned.
  const [firstFix, setFirstFix] = useState(fix);
  if (fix && !firstFix) setFirstFix(fix);
  const origin = start ?? firstFix;
  const camera = useMemo<MapCamera>(
    () => ({
      kind: 'fit',
      coordinates: origin
        ? [origin, destination]
        : calculateCorners({ center: destination, radiusMeters: DESTINATION_RADIUS_METERS }),
    }),
    [origin, destination],
  );
  return (
    <View style={styles.screen}>
      <MapSurface
        camera={camera}
        padding={{ top, right: 0, bottom, left: 0 }}
        start={start}
        userPosition={fix}
        destination={destination}
      />
      <TopOverlay onHeightChange={setTop}>
        <TripHeader
          startLabel={start?.label ?? 'Your location'}
          destinationName={destination.name}
          onBack={onBack}
        />
      </TopOverlay>
      <ScrollView
        bounces={false}
        style={styles.panel}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
        onLayout={(event) => setBottom(event.nativeEvent.layout.height)}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'space-between' },
  panel: {
    flexGrow: 0,
    borderTopLeftRadius: RADIUS.xxl,
    borderTopRightRadius: RADIUS.xxl,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.lg, paddingTop: SPACING.xxl, paddingHorizontal: GUTTER },
}));
