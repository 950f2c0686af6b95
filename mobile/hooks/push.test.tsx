import { screen, waitFor } from '@testing-library/react-native';

import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { FakeChats } from '@dev/fakes/api/FakeChats';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { createFakeServices } from '@dev/fakes/services';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { SEND_ROUTE, sendQuestion, waitForStream } from '@dev/testing/renderChat';

const HUB_EVENT = { type: 'hub_ready', id: 'hub' } as const;

async function renderWithPush(options: Parameters<typeof renderApp>[0] = {}) {
  const server = new FakeApiServer();
  server.auth.user.pushEnabled = true;
  const { pushService } = (await renderApp({ ...options, server })).services;
  await waitFor(() => expect(pushService.isRegistered).toBe(true));
  return { server, pushService };
}

test('only events that are worth a notification are shown', async () => {
  const { server, pushService } = await renderWithPush();

  server.events.sendEvent({ type: 'hub_changed', id: 'hub' });
  server.events.sendEvent(HUB_EVENT);

  await screen.findByText('Your hub is ready');
  expect(pushService.shownEvents).toEqual([HUB_EVENT]);
});

test('an answer in the open chat causes no notification', async () => {
  const { server, pushService } = await renderWithPush({
    route: { name: 'Chat', params: { chatId: 'chat' } },
  });

  server.events.sendEvent({ type: 'answer_ready', id: 'chat' });
  server.events.sendEvent(HUB_EVENT);

  await screen.findByText('Your hub is ready');
  expect(pushService.shownEvents).toEqual([HUB_EVENT]);
});

test('a chat that was started on the screen causes no notification', async () => {
  const { server, pushService } = await renderWithPush({ route: { name: 'Chat', params: {} } });
  const chats = new FakeChats(server);
  await sendQuestion('When can we leave?');
  await waitForStream(chats);
  const chatId = server.listRequests(SEND_ROUTE)[0].path.chat_id;

  server.events.sendEvent({ type: 'answer_ready', id: chatId });
  server.events.sendEvent(HUB_EVENT);

  await screen.findByText('Your hub is ready');
  expect(pushService.shownEvents).toEqual([HUB_EVENT]);
});

test.each([
  ['hub_ready', '/hubs/{hub_id}', { hub_id: 'target' }],
  ['answer_ready', '/chats/{chat_id}/messages', { chat_id: 'target' }],
  ['ocr_done', '/files/{file_id}', { file_id: 'target' }],
] as const)('a tap on %s opens its item', async (type, pathTemplate, expectedPath) => {
  const { server } = await renderWithPush();
  server.setHandler('get', pathTemplate, () => createErrorResponse(404, 'not_found'));
  server.events.sendEvent({ type, id: 'target' });

  await pressButton('Open');

  await waitFor(() =>
    expect(server.listRequests(`get ${pathTemplate}`)[0]?.path).toEqual(expectedPath),
  );
});

test('the tap that launched the app opens its item', async () => {
  const server = new FakeApiServer();
  const services = createFakeServices(server);
  services.pushService.launchEvent = { type: 'ocr_done', id: 'scan' };

  await renderApp({ server, services });

  await waitFor(() =>
    expect(server.listRequests('get /files/{file_id}')[0]?.path).toEqual({ file_id: 'scan' }),
  );
});

test('turning push off on another device unregisters', async () => {
  const { server, pushService } = await renderWithPush();

  server.auth.user.pushEnabled = false;
  server.events.sendEvent({ type: 'account_changed', id: server.auth.user.id });

  await waitFor(() => expect(pushService.isRegistered).toBe(false));
});

test('the end of the session unregisters', async () => {
  const { server, pushService } = await renderWithPush();
  server.setHandler('post', '/auth/refresh', () => createErrorResponse(401, 'invalid_token'));

  server.auth.expireAccessToken();
  server.events.closeConnections();

  await waitFor(() => expect(pushService.isRegistered).toBe(false));
});
