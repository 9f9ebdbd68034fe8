import type { ReactNode } from 'react';

import { Banner, Text } from '@/components/ui';
import type { ChatThread } from '@/types/chat';

import { TypingIndicator } from './TypingIndicator';

export function describeThread(thread: ChatThread | undefined): string {
  if (thread?.agentName) return `With ${thread.agentName}`;
  return thread?.status === 'waiting' ? 'Waiting for an agent' : 'Netgallon support';
}

interface ThreadStatusProps {
  thread: ChatThread;
  isAgentTyping: boolean;
}

/** What follows the newest message. */
export function ThreadStatus({ thread, isAgentTyping }: ThreadStatusProps): ReactNode {
  if (thread.agentName) return isAgentTyping && <TypingIndicator agentName={thread.agentName} />;
  if (thread.status === 'waiting') {
    return (
      <Banner
        icon="time"
        title="You're in the queue"
        message="An agent will join you here. You can leave this screen and come back for the reply."
      />
    );
  }
  return (
    <Text variant="caption" color="textSecondary" align="center">
      Send a message to start a new chat.
    </Text>
  );
}
