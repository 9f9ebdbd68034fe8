import { requireManager } from '@/components/navigation/requireManager';
import type { ScreenMap } from '@/types/navigation';

import { ChatScreen } from './ChatScreen';

export const chatScreens: ScreenMap = { Chat: requireManager(ChatScreen) };
