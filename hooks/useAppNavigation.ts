import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { TABS } from '@/constants/tabs';
import type { RouteName, RouteParams, RouteTarget } from '@/types/navigation';
import type { Role } from '@/types/session';

import { useOptionalUser } from './useCurrentUser';

type OpenScreen = <Name extends RouteName>(
  name: Name,
  ...params: undefined extends RouteParams[Name] ? [RouteParams[Name]?] : [RouteParams[Name]]
) => void;

interface AppNavigation {
  navigate: OpenScreen;
  /** Replaces the current stack screen with another stack screen. */
  replace: OpenScreen;
  /** Returns to an earlier stack screen, or replaces the current one if there is none. */
  popTo: OpenScreen;
  goBack: () => void;
}

/** The same screen is a tab for one role and a stack screen for the other. */
export function buildNavigateAction(
  { name, params }: RouteTarget,
  role: Role | undefined,
): CommonActions.Action {
  return role && TABS[role].some((tab) => tab.name === name)
    ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
    : CommonActions.navigate(name, params);
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const role = useOptionalUser()?.role;
  return useMemo(
    () => ({
      navigate: (name, params?) => navigation.dispatch(buildNavigateAction({ name, params }, role)),
      replace: (name, params?) => navigation.dispatch(StackActions.replace(name, params)),
      popTo: (name, params?) => navigation.dispatch(StackActions.popTo(name, params)),
      goBack: () => navigation.goBack(),
    }),
    [navigation, role],
  );
}
