import { screen, waitFor } from '@testing-library/react-native';

import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { buildHub } from '@dev/fakes/api/hubs';
import { pressButton, renderApp } from '@dev/testing/renderApp';

async function renderHubs(hubs) {
  const server = new FakeApiServer();
  server.setHandler('get', '/hubs', () => ({ items: hubs, nextCursor: null }));
  server.setHandler(
    'get',
    '/hubs/{hub_id}',
    () => hubs[0] ?? createErrorResponse(404, 'not_found'),
  );
  await renderApp({ server, route: { name: 'Tabs', params: { screen: 'Hubs' } } });
  return server;
}

test('an indexing hub counts skipped files as read', async () => {
  await renderHubs([
    buildHub({ state: 'indexing', indexedFiles: 197, skippedFileCount: 1, totalFiles: 310 }),
  ]);

  expect(await screen.findByText('198 of 310 files read')).toBeOnTheScreen();
});

test('a stale hub can still be asked', async () => {
  await renderHubs([buildHub({ state: 'stale' })]);

  expect(await screen.findByRole('button', { name: 'Ask about Contracts' })).toBeEnabled();
});

test('a retry shows the new state of a failed hub', async () => {
  const hub = buildHub({ state: 'failed', failureReason: 'no_readable_files' });
  const server = await renderHubs([hub]);
  server.setHandler('post', '/hubs/{hub_id}/retry', () =>
    Object.assign(hub, { state: 'indexing' }),
  );

  await pressButton('Retry');

  expect(await screen.findByText('Indexing')).toBeOnTheScreen();
});

test('a refused hub names the excess page count', async () => {
  const server = await renderHubs([]);
  server.setHandler('post', '/hubs', () =>
    createErrorResponse(422, 'hub_too_large', { excessPageCount: 1234 }),
  );

  await pressButton('New hub');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Make hub' })).toBeEnabled());
  await pressButton('Make hub');

  expect(await screen.findByText(/^1,234 pages over the limit/)).toBeOnTheScreen();
});

test('the details name a skipped file with its reason', async () => {
  const skippedFiles = [
    {
      fileId: 'file',
      name: 'Payslip.pdf',
      mimeType: 'application/pdf',
      reason: 'password_protected',
    },
  ];
  await renderHubs([buildHub({ skippedFileCount: 1, skippedFiles })]);

  await pressButton('Details of Contracts');

  expect(await screen.findByRole('button', { name: 'Payslip.pdf' })).toHaveTextContent(
    /Password-protected/,
  );
});

test('a confirmed removal returns to the list without the hub', async () => {
  const hubs = [buildHub()];
  const server = await renderHubs(hubs);
  server.setHandler('delete', '/hubs/{hub_id}', () => void hubs.pop());

  await pressButton('Details of Contracts');
  await pressButton('Remove hub');
  await pressButton('Remove hub');

  expect(await screen.findByText('No hubs yet')).toBeOnTheScreen();
});

test('a hub without files offers its folder instead of a question', async () => {
  await renderHubs([buildHub({ indexedFiles: 0, totalFiles: 0, pageCount: 0 })]);

  expect(await screen.findByRole('button', { name: 'Open folder' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ask about Contracts' })).toBeNull();
});

test('the details say so if the hub is removed elsewhere', async () => {
  const hubs = [buildHub()];
  const server = await renderHubs(hubs);
  await pressButton('Details of Contracts');
  await screen.findByRole('button', { name: 'Remove hub' });

  server.events.sendEvent({ type: 'hub_changed', id: hubs.pop().id });

  expect(await screen.findByText('This hub is gone')).toBeOnTheScreen();
});
