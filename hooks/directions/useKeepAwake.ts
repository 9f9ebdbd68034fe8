import { useEffect } from 'react';

import { useAdapters } from '@/hooks/useAdapters';

export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useAdapters();
  useEffect(() => {
    if (!isEnabled) return;
    void keepAwake.activate();
    return () => void keepAwake.deactivate();
  }, [keepAwake, isEnabled]);
}
