import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { openRoute } from '@/stores/linkStore';
import { startSession } from '@/stores/sessionStore';
import type { Session } from '@/types/session';

/** Exchanges a mailed token for a session, then offers a user with no password to set one. */
export function useLinkSignIn(exchangeToken: () => Promise<Session>): ApiMutation<Session, void> {
  return useApiMutation({
    send: exchangeToken,
    isErrorInline: true,
    isRetryInline: true,
    onSuccess: (session) => {
      startSession(session);
      if (!session.user.hasPassword) openRoute({ name: 'SetPassword' });
    },
  });
}
