import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { useEffect } from 'react';

import { PUBLIC_ROUTES } from '@/constants/links';
import { buildNavigateAction } from '@/hooks/useAppNavigation';
import { useOptionalUser } from '@/hooks/useCurrentUser';
import { takePendingRoutes, useLinkStore } from '@/stores/linkStore';

/** Opens queued links once the navigator is ready; private ones wait for a fleet member. */
export function usePendingRoutes(
  navigation: NavigationContainerRef<ParamListBase>,
  isReady: boolean,
): void {
  const user = useOptionalUser();
  const pendingRoutes = useLinkStore((state) => state.pendingRoutes);
  useEffect(() => {
    if (!isReady) return;
    const routes = takePendingRoutes(({ name }) => !!user?.fleet || PUBLIC_ROUTES.includes(name));
    routes.forEach((route) => navigation.dispatch(buildNavigateAction(route, user?.role)));
  }, [navigation, isReady, pendingRoutes, user]);
}
