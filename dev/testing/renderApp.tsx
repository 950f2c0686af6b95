import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { SESSION_STORAGE_KEY } from '@/constants/storageKeys';
import type { RootStackParams } from '@/lib/routes';
import { waitForDelay } from '@/lib/timing';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createFakeServices, type FakeServices } from '@dev/fakes/services';

interface RenderOptions {
  server?: FakeApiServer;
  services?: FakeServices;
  /** A screen to open above the tabs, or `Tabs` with the tab to select. */
  route?: { name: keyof RootStackParams; params?: object };
  isSignedIn?: boolean;
}

/** Renders the whole app on a fake device with an in-memory server. */
export async function renderApp({
  server = new FakeApiServer(),
  services = createFakeServices(server),
  route,
  isSignedIn = true,
}: RenderOptions = {}) {
  if (isSignedIn) {
    const { id: userId, rootFolderId } = server.auth.user;
    const session = { ...server.auth.issueTokens(), userId, rootFolderId };
    await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }
  const initialState = route && {
    routes: route.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route],
  };
  await renderAsync(<App services={services} initialState={initialState} />);
  // The tab navigator updates its state once more, 32 ms after it mounts.
  await act(() => waitForDelay(50));
  return { server, services };
}

export async function pressButton(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function selectMenuItem(menuLabel: string | RegExp, itemTitle: string | RegExp) {
  await pressButton(menuLabel);
  await pressButton(itemTitle, 'menuitem');
}
