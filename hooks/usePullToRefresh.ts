import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

import { showOfflineToast } from '@/stores/toastStore';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a RefreshControl whose spinner shows for a pull only, not for background refetches. */
export function usePullToRefresh(refresh: () => Promise<unknown>): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    if (!onlineManager.isOnline()) return showOfflineToast();
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
