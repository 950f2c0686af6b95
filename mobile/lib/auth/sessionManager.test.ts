import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { createFakeSystemServices } from '@dev/fakes/services/system';

import { SessionManager } from './sessionManager';

async function createExpiredSession() {
  const server = new FakeApiServer();
  const { secureStorage } = createFakeSystemServices();
  const manager = new SessionManager(server, secureStorage);
  await manager.startSession(server.auth.issueTokens());
  server.auth.expireAccessToken();
  return { server, secureStorage, manager, api: manager.createAccountApi(server.auth.user.id) };
}

function throwNetworkError(): never {
  throw new TypeError('connection lost');
}

test('concurrent requests and a stream share one refresh', async () => {
  const { server, api } = await createExpiredSession();
  server.setHandler('get', '/events', () => new Response(''));

  await Promise.all([
    api.get('/me'),
    api.get('/me'),
    api.readStream('/events', { signal: new AbortController().signal, onEvent: jest.fn() }),
  ]);

  expect(server.listRequests('post /auth/refresh')).toHaveLength(1);
});

test('refreshed tokens survive a restart', async () => {
  const { server, secureStorage, manager, api } = await createExpiredSession();
  await api.get('/me');

  const restartedManager = new SessionManager(server, secureStorage);
  await restartedManager.restoreSession();

  expect(restartedManager.store.getState().session).toEqual(manager.store.getState().session);
});

test.each([
  ['network_error', throwNetworkError],
  ['service_unavailable', () => new Response('<html>Bad Gateway</html>', { status: 503 })],
])('a refresh that fails with %s keeps the session', async (code, handleRefresh) => {
  const { server, manager, api } = await createExpiredSession();
  server.setHandler('post', '/auth/refresh', handleRefresh);

  await expect(api.get('/me')).rejects.toMatchObject({ code });

  expect(manager.store.getState().session).not.toBeNull();
});

test.each([
  ['invalid_token', 'expired'],
  ['account_deleted', 'accountDeleted'],
] as const)(
  'a refresh that is rejected with %s ends the session as %s',
  async (code, endReason) => {
    const { server, manager, api } = await createExpiredSession();
    server.setHandler('post', '/auth/refresh', () => createErrorResponse(401, code));

    await expect(api.get('/me')).rejects.toMatchObject({ code });

    expect(manager.store.getState()).toMatchObject({ session: null, endReason });
  },
);

test('signing out works without a connection', async () => {
  const { server, manager } = await createExpiredSession();
  server.addInterceptor(throwNetworkError);

  await manager.signOut();

  expect(manager.store.getState()).toMatchObject({ session: null, endReason: 'signedOut' });
});

test('a request that is rejected during the logout does not report an expired session', async () => {
  const { server, manager, api } = await createExpiredSession();
  const endReasons = [];
  manager.store.subscribe(({ endReason }) => endReasons.push(endReason));
  server.setHandler('post', '/auth/refresh', () => createErrorResponse(401, 'invalid_token'));
  server.setHandler('post', '/auth/logout', () => api.get('/me').catch(() => undefined));

  await manager.signOut();

  expect(endReasons).toEqual(['signedOut']);
});

test('the client of a previous account cannot use the token of the next one', async () => {
  const { server, manager, api } = await createExpiredSession();
  server.auth.user.id = 'other-user';
  await manager.startSession(server.auth.issueTokens());

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'invalid_token' });
});
