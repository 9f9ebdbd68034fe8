import type { ReactNode } from 'react';

import { ChatPlaceholder } from '@/components/chat/ChatPlaceholder';
import { Composer } from '@/components/chat/Composer';
import { ConnectionBanner } from '@/components/chat/ConnectionBanner';
import { describeThread } from '@/components/chat/ThreadStatus';
import { Transcript } from '@/components/chat/Transcript';
import { Avatar, Screen } from '@/components/ui';
import { useChat } from '@/hooks/chat/useChat';

export function ChatScreen(): ReactNode {
  const chat = useChat();
  const thread = chat.historyQuery.data?.thread;
  return (
    <Screen
      title="Support chat"
      subtitle={describeThread(thread)}
      headerRight={thread?.agentName && <Avatar name={thread.agentName} />}
      headerBottom={<ConnectionBanner chat={chat} />}
      footer={<Composer chat={chat} />}
      isScrollable={false}
    >
      {thread && chat.rows.length > 0 ? (
        <Transcript chat={chat} thread={thread} />
      ) : (
        <ChatPlaceholder query={chat.historyQuery} />
      )}
    </Screen>
  );
}
