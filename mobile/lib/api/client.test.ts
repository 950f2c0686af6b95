import { FakeEventStream } from '@dev/fakes/api/FakeEventStream';
import { createErrorResponse, FakeRouter } from '@dev/fakes/api/FakeRouter';

import { createApiClient } from './client';

afterEach(() => jest.useRealTimers());

test('a query value stays text', async () => {
  const router = new FakeRouter();
  router.setHandler('get', '/search', () => ({ items: [], nextCursor: null }));
  const query = 'Müller & Söhne #1 + 20%';

  await createApiClient(router).get('/search', { query: { query } });

  expect(router.listRequests('get /search')[0].query.get('query')).toBe(query);
});

test('an error response keeps its code and details', async () => {
  const router = new FakeRouter();
  router.setHandler('post', '/hubs', () =>
    createErrorResponse(422, 'hub_too_large', { excessPageCount: 12 }),
  );

  await expect(
    createApiClient(router).post('/hubs', { body: { folderId: 'root' } }),
  ).rejects.toMatchObject({ code: 'hub_too_large', details: { excessPageCount: 12 } });
});

test.each(['', '{"items": [{"na'])(
  'the truncated JSON body %p is a network error',
  async (body) => {
    const router = new FakeRouter();
    router.setHandler('get', '/hubs', () => new Response(body));

    await expect(createApiClient(router).get('/hubs')).rejects.toMatchObject({
      code: 'network_error',
    });
  },
);

test('a binary body that is shorter than its Content-Length is a network error', async () => {
  const router = new FakeRouter();
  const response = new Response(new Uint8Array(10), { headers: { 'Content-Length': '20' } });
  router.setHandler('get', '/files/{file_id}/thumbnail', () => response);

  const result = createApiClient(router).get('/files/{file_id}/thumbnail', {
    path: { file_id: 'file' },
    responseType: 'arraybuffer',
  });

  await expect(result).rejects.toMatchObject({ code: 'network_error' });
});

test('a character that is split across stream chunks arrives whole', async () => {
  const router = new FakeRouter();
  const chunks = [...Buffer.from('data: 8.400 €\n\n')].map((byte) => Uint8Array.of(byte));
  router.setHandler('get', '/events', () => new Response(ReadableStream.from(chunks)));
  const onEvent = jest.fn();

  await createApiClient(router).readStream('/events', {
    signal: new AbortController().signal,
    onEvent,
  });

  expect(onEvent).toHaveBeenCalledWith(expect.objectContaining({ data: '8.400 €' }));
});

test('an idle stream fails as a network error', async () => {
  jest.useFakeTimers();
  const router = new FakeRouter();
  router.setHandler('get', '/events', ({ signal }) => new FakeEventStream().createResponse(signal));

  const result = createApiClient(router)
    .readStream('/events', { signal: new AbortController().signal, onEvent: jest.fn() })
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toMatchObject({ code: 'network_error' });
});
