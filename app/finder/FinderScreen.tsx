import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { FinderContent } from '@/components/finder/FinderContent';
import { PositionContext } from '@/hooks/finder/usePosition';
import { useSearchOrigin } from '@/hooks/finder/useSearchOrigin';
import { useDevicePosition } from '@/hooks/location/useDevicePosition';
import { useTripStore } from '@/stores/tripStore';

export function FinderScreen(): ReactNode {
  const isFocused = useIsFocused();
  const start = useTripStore((trip) => trip.start);
  const position = useDevicePosition('search', isFocused && !start);
  const origin = useSearchOrigin(start, position.fix);
  return (
    <PositionContext value={position}>
      {isFocused && <StatusBar style="light" />}
      <FinderContent
        origin={origin}
        needsStart={!start && !position.fix && position.status !== 'locating'}
      />
    </PositionContext>
  );
}
