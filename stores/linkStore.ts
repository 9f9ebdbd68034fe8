import { getStateFromPath } from '@react-navigation/native';
import { create } from 'zustand';

import { LINK_PATHS } from '@/constants/links';
import type { RouteName, RouteTarget } from '@/types/navigation';

/** Routes to open as soon as the navigator is ready and the session allows them. */
export const useLinkStore = create<{ pendingRoutes: RouteTarget[] }>(() => ({ pendingRoutes: [] }));

export function openRoute(route: RouteTarget): void {
  useLinkStore.setState(({ pendingRoutes }) => ({
    pendingRoutes: [...pendingRoutes.filter(({ name }) => name !== route.name), route],
  }));
}

/** Opens a link path such as "cards/123". An unknown or malformed path is ignored. */
export function openPath(path: string): void {
  try {
    const route = getStateFromPath(path, { screens: LINK_PATHS })?.routes[0];
    if (route) openRoute({ name: route.name as RouteName, params: route.params });
  } catch (error) {
    if (!(error instanceof URIError)) throw error;
  }
}

/** Removes and returns the pending routes that satisfy `canOpen`. */
export function takePendingRoutes(canOpen: (route: RouteTarget) => boolean): RouteTarget[] {
  const { pendingRoutes } = useLinkStore.getState();
  const routes = pendingRoutes.filter(canOpen);
  if (routes.length > 0) {
    useLinkStore.setState({ pendingRoutes: pendingRoutes.filter((route) => !canOpen(route)) });
  }
  return routes;
}
