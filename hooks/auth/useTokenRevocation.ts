import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { revokeToken, useSessionStore } from '@/stores/sessionStore';

/**
 * Revokes signed-out sessions on the server, which stops their pushes. A failed request is repeated
 * at the next launch, reconnection or return to the foreground.
 */
export function useTokenRevocation(): void {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const tokens = useSessionStore((state) => state.unrevokedTokens);
  useEffect(() => {
    if (tokens[0] && isOnline && isForeground) void revokeToken(tokens[0]);
  }, [tokens, isOnline, isForeground]);
}
