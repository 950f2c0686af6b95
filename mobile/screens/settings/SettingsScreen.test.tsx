import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { SESSION_STORAGE_KEY } from '@/constants/storageKeys';
import { setLanguagePreference } from '@/hooks/language';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { pressButton, renderApp, selectMenuItem } from '@dev/testing/renderApp';

function openSettings(server = new FakeApiServer()) {
  return renderApp({ server, route: { name: 'Settings' } });
}

async function returnFromOtherApp() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

/** A query by role does not match Android's native switch. */
function getNotificationsSwitch() {
  return screen.UNSAFE_getByType(Switch);
}

async function turnOnNotifications() {
  await fireEventAsync(await waitFor(getNotificationsSwitch), 'valueChange', true);
}

afterEach(() => act(() => setLanguagePreference('system')));

test('storage is shown against the quota and by kind', async () => {
  const server = new FakeApiServer();
  server.auth.user.storageUsedBytes = 18.4e9;
  server.auth.storageUsage.photoBytes = 5.5e9;

  await openSettings(server);

  expect(await screen.findByText('18.4 GB of 50 GB')).toBeOnTheScreen();
  expect(await screen.findByText('5.5 GB')).toBeOnTheScreen();
});

test.each([
  [46e9, /Storage is almost full/],
  [51e9, /Storage is full/],
])('using %d bytes shows a warning', async (storageUsedBytes, expectedWarning) => {
  const server = new FakeApiServer();
  server.auth.user.storageUsedBytes = storageUsedBytes;

  await openSettings(server);

  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
});

test.each([
  ['Passkeys', 'passkeys'],
  ['Two-factor sign-in', 'two-factor'],
])('"%s" opens its account page', async (label, path) => {
  const { services } = await openSettings();

  await pressButton(label);

  expect(services.openedUrls).toEqual([`https://kastl.test/account/${path}?lang=en`]);
});

test('a change on the account page shows on return', async () => {
  const { server } = await openSettings();
  await pressButton('Two-factor sign-in');

  server.auth.user.twoFactorEnabled = true;
  await returnFromOtherApp();

  expect(await screen.findByText('On')).toBeOnTheScreen();
});

test('the language menu switches to German', async () => {
  await openSettings();

  await selectMenuItem('Language', 'Deutsch');

  expect(await screen.findByText('Betrieben aus Wien · DSGVO')).toBeOnTheScreen();
});

describe('sign-out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await screen.findByText('Sign out of Kastl?');
    await pressButton('Sign out');
    await screen.findByLabelText('Email');
  }

  test('ends the session on the server', async () => {
    const { server } = await openSettings();

    await signOut();

    expect(server.listRequests('post /auth/logout')).toHaveLength(1);
  });

  test('works when the profile cannot load', async () => {
    const server = new FakeApiServer();
    server.setHandler('get', '/me', () => createErrorResponse(400, 'invalid_request'));
    const { services } = await openSettings(server);

    await signOut();

    expect(await services.secureStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
  });
});

describe('notifications', () => {
  async function openSystemSettingsAfterDenial() {
    const app = await openSettings();
    app.services.pushService.isPermissionGranted = false;
    await turnOnNotifications();
    await pressButton('Open settings');
    await screen.findByText('Not allowed on this phone');
    return app;
  }

  test('the switch registers the push service', async () => {
    const { services } = await openSettings();

    await turnOnNotifications();

    await waitFor(() => expect(services.pushService.isRegistered).toBe(true));
  });

  test('a failed save turns the switch back off', async () => {
    const { server } = await openSettings();
    server.setHandler('patch', '/me', () => createErrorResponse(503, 'service_unavailable'));

    await turnOnNotifications();

    expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
    await waitFor(() => expect(getNotificationsSwitch().props.value).toBe(false));
  });

  test('a denied permission leads to the system settings', async () => {
    const { services } = await openSystemSettingsAfterDenial();

    expect(services.openedUrls).toEqual(['app-settings:']);
  });

  test('a permission granted in the system settings turns the switch on', async () => {
    const { services } = await openSystemSettingsAfterDenial();

    services.pushService.isPermissionGranted = true;
    await returnFromOtherApp();

    await waitFor(() => expect(getNotificationsSwitch().props.value).toBe(true));
  });
});
