import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '@/app/AppProviders';
import { writeSession } from '@/services/sessionStorage';
import { openRoute } from '@/stores/linkStore';
import type { Adapters } from '@/types/adapters';
import type { RouteTarget } from '@/types/navigation';
import type { Profile, Role } from '@/types/session';

import { stubApi } from './apiStubs';
import { createFakeAdapters } from './fakes';
import { createFakeLinks } from './fakes/links';
import { createFakeNetwork } from './fakes/network';
import { resetMemory } from './resetMemory';
import { buildUser } from './users';

interface RenderOptions {
  /** Null stores no session. The default is a manager. */
  role?: Role | null;
  user?: Profile | null;
  isOnline?: boolean;
  adapters?: Partial<Adapters>;
  /** The link that launches the app. */
  path?: string;
  route?: RouteTarget;
}

interface RenderResult {
  adapters: Adapters;
  setOnline: (isOnline: boolean) => Promise<void>;
  /** A cold start on the same storage. */
  restart: () => Promise<void>;
}

const Stack = createNativeStackNavigator();

async function renderRoot(
  buildRoot: (adapters: Adapters) => ReactElement,
  {
    role = 'manager',
    user = role && buildUser({ role }),
    isOnline = true,
    adapters: adapterOverrides,
    path,
    route,
  }: RenderOptions,
): Promise<RenderResult> {
  const network = createFakeNetwork(isOnline);
  const links = createFakeLinks(path);
  const adapters = { ...createFakeAdapters(), network, links, ...adapterOverrides };
  if (user) {
    await writeSession(adapters.secureStorage, { token: 'test-token', user });
    stubApi('get', '/me', user);
  }

  async function launch(): Promise<() => void> {
    resetMemory();
    if (route) openRoute(route);
    const { unmount } = render(buildRoot(adapters));
    await act(async () => undefined);
    return unmount;
  }

  let unmount = await launch();
  return {
    adapters,
    setOnline: (value) => act(async () => network.setOnline(value)),
    async restart() {
      unmount();
      unmount = await launch();
    },
  };
}

/** Mounts the whole app with fake adapters. */
export function renderApp(options: RenderOptions = {}): Promise<RenderResult> {
  // Loaded on demand, so that component tests do not import every screen.
  const { App } = jest.requireActual<typeof import('@/app/App')>('@/app/App');
  return renderRoot((adapters) => <App adapters={adapters} />, options);
}

/** Mounts `element` as the only screen, under the app's providers. */
export function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderResult> {
  return renderRoot(
    (adapters) => (
      <AppProviders adapters={adapters}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </AppProviders>
    ),
    options,
  );
}
