import type { ReactNode } from 'react';

import { Banner, StaleDataBanner } from '@/components/ui';
import type { Chat } from '@/hooks/chat/useChat';

export function ConnectionBanner({ chat }: { chat: Chat }): ReactNode {
  if (chat.historyQuery.data === undefined) return null;
  switch (chat.connectionState) {
    case 'offline':
      return <Banner tone="warning" icon="cloud-offline" message="Offline · Chat is paused" />;
    case 'reconnecting':
      return <Banner tone="warning" icon="sync" message="Connection lost. Reconnecting…" />;
    default:
      return <StaleDataBanner query={chat.historyQuery} />;
  }
}
