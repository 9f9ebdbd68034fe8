import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/hooks/useAdapters';
import type { LocationAccess, LocationPurpose, PositionFix } from '@/types/adapters/location';

export const POSITION_TIMEOUT_MS = 10_000;

export type PositionStatus =
  'locating' | 'located' | 'timedOut' | Exclude<LocationAccess, 'granted' | 'approximate'>;

export interface DevicePosition {
  status: PositionStatus;
  fix: PositionFix | null;
  /** The user granted approximate location only. */
  isApproximate: boolean;
  retry: () => void;
  openSettings: () => void;
}

/** Requests location access, then follows the position. There is never a default position. */
export function useDevicePosition(purpose: LocationPurpose, isEnabled = true): DevicePosition {
  const { location } = useAdapters();
  const [attempt, setAttempt] = useState(0);
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const [fix, setFix] = useState<PositionFix | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const promptedAttempt = useRef<number>(null);
  const isPermitted = access === 'granted' || access === 'approximate';

  useEffect(() => {
    if (!isEnabled) return;
    // Android would prompt on each return to the screen, and a second refusal is permanent.
    const hasPrompted = promptedAttempt.current === attempt;
    promptedAttempt.current = attempt;
    const pendingAccess = hasPrompted ? location.getAccess() : location.requestAccess();
    pendingAccess.then(setAccess, () => setAccess('denied'));
    // The user can change the access in the system settings and then return.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void location.getAccess().then(setAccess);
    });
    return () => subscription.remove();
  }, [location, isEnabled, attempt]);

  useEffect(() => {
    if (!isEnabled || !isPermitted) return;
    // The fix of an earlier watch bridges the wait for a new one, but only until the timeout.
    const expiryTimer = setTimeout(() => setFix(null), POSITION_TIMEOUT_MS);
    const stopWatching = location.watchPosition(purpose, (newFix) => {
      clearTimeout(expiryTimer);
      setFix(newFix);
    });
    return () => {
      clearTimeout(expiryTimer);
      stopWatching();
    };
  }, [location, purpose, isEnabled, isPermitted, attempt]);

  // Restarts when access is granted, so the time spent at the system prompt is not counted.
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(() => setHasTimedOut(true), POSITION_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isEnabled, isPermitted, attempt]);

  const retry = useCallback(() => setAttempt((previous) => previous + 1), []);
  const openSettings = useCallback(() => void location.openSettings(), [location]);

  const permittedFix = isPermitted ? fix : null;
  return {
    status: getStatus(access, permittedFix, hasTimedOut),
    fix: permittedFix,
    isApproximate: access === 'approximate',
    retry,
    openSettings,
  };
}

function getStatus(
  access: LocationAccess | null,
  fix: PositionFix | null,
  hasTimedOut: boolean,
): PositionStatus {
  if (access === 'denied' || access === 'blocked' || access === 'servicesOff') return access;
  if (fix) return 'located';
  return hasTimedOut ? 'timedOut' : 'locating';
}
