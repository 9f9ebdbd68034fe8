import { createContext, useContext } from 'react';

import type { DevicePosition } from '@/hooks/location/useDevicePosition';

/** A context, so that a position update re-renders only the components that show it. */
export const PositionContext = createContext<DevicePosition | null>(null);

export function usePosition(): DevicePosition {
  const position = useContext(PositionContext);
  if (!position) throw new Error('usePosition was called outside PositionContext');
  return position;
}
