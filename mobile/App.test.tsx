import { act, screen, waitFor } from '@testing-library/react-native';

import { setLanguagePreference } from '@/hooks/language';
import { renderApp } from '@dev/testing/renderApp';

afterEach(() => act(() => setLanguagePreference('system')));

test('a stored session opens the tabs', async () => {
  await renderApp();

  expect(await screen.findByLabelText('Hubs')).toBeOnTheScreen();
});

test('a language change applies to the open screen', async () => {
  await renderApp();

  await act(async () => setLanguagePreference('de'));

  expect(await screen.findByRole('button', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('a live event reloads the query that it outdates', async () => {
  const { server } = await renderApp();
  await waitFor(() => expect(server.listRequests('get /me')).toHaveLength(1));

  server.events.sendEvent({ type: 'account_changed', id: server.auth.user.id });

  await waitFor(() => expect(server.listRequests('get /me')).toHaveLength(2));
});
