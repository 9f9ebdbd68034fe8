import { create } from 'zustand';

import type { PositionFix } from '@/types/adapters/location';

/** While `fix` is set, the location stand-in reports it in place of the browser's position. */
export const useSimulatedPosition = create<{ fix: PositionFix | null }>(() => ({ fix: null }));
