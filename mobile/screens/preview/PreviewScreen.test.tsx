import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { pressButton, renderApp } from '@dev/testing/renderApp';

const CITATIONS = [
  { id: 'first', number: 1, kind: 'file', fileId: 'lease', page: 7 },
  { id: 'web', number: 2, kind: 'web', fileId: null, page: null },
  { id: 'second', number: 3, kind: 'file', fileId: 'amendment', page: 2 },
];

async function renderPreview(fileFields = {}, params = {}) {
  const server = new FakeApiServer();
  const file = server.drive.addFile({
    id: 'lease',
    name: 'Lease.pdf',
    pageCount: 12,
    ...fileFields,
  });
  server.drive.addFile({ id: 'amendment', name: 'Amendment.pdf', pageCount: 2 });
  for (const path of [
    '/files/{file_id}/preview',
    '/files/{file_id}/content',
    '/citations/{citation_id}/preview',
  ]) {
    server.setHandler('get', path, () => new ArrayBuffer(1));
  }
  server.setHandler('get', '/messages/{message_id}', () => ({
    id: 'answer',
    citations: CITATIONS,
  }));
  return {
    file,
    ...(await renderApp({
      server,
      route: { name: 'Preview', params: { fileId: file.id, ...params } },
    })),
  };
}

test('the page indicator follows the viewer', async () => {
  await renderPreview();

  await fireEventAsync(await screen.findByTestId('pdf-viewer'), 'pageChange', 3, 12);

  expect(screen.getByText('3 of 12')).toBeOnTheScreen();
});

test('the next source opens the highlighted copy of the next cited file', async () => {
  await renderPreview({}, { page: 7, citation: { messageId: 'answer', citationId: 'first' } });

  await pressButton('Next source');

  await screen.findByText('2 of 2');
  expect(screen.getByTestId('pdf-viewer').props).toMatchObject({
    uri: 'file:///citations/second/preview',
    initialPage: 2,
  });
});

test('a pending preview appears when it is ready', async () => {
  const { server, file } = await renderPreview({ previewState: 'pending' });
  await screen.findByText('Preparing the preview');

  file.previewState = 'pdf';
  server.events.sendEvent({ type: 'file_changed', id: file.id });

  expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
});

test('a locked PDF says why it has no preview', async () => {
  await renderPreview({ previewState: 'unavailable', skipReason: 'password_protected' });

  expect(await screen.findByRole('heading', { name: 'Password-protected' })).toBeOnTheScreen();
});

test('a failed conversion can be retried', async () => {
  const { server, file } = await renderPreview({
    previewState: 'unavailable',
    skipReason: 'timeout',
    canReprocess: true,
  });
  server.setHandler('post', '/files/{file_id}/reprocess', () => file);

  await pressButton('Retry');

  await waitFor(() =>
    expect(server.listRequests('post /files/{file_id}/reprocess')).toHaveLength(1),
  );
});

test('a download reaches the share sheet after the token has expired', async () => {
  const { server, services } = await renderPreview();
  await screen.findByTestId('pdf-viewer');
  server.auth.expireAccessToken();

  await pressButton('Download');

  await waitFor(() =>
    expect(services.sharedFiles).toMatchObject([
      { fileName: 'Lease.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

test('a deleted file says that it is gone', async () => {
  await renderPreview({}, { fileId: 'deleted' });

  expect(await screen.findByText('This file is gone')).toBeOnTheScreen();
});

test('the end of the session deletes downloaded files', async () => {
  const { server, services } = await renderPreview();
  await screen.findByTestId('pdf-viewer');

  server.auth.expireAccessToken();
  server.setHandler('post', '/auth/refresh', () => createErrorResponse(401, 'invalid_token'));
  await pressButton('Download');

  await waitFor(() => expect(services.downloads.size).toBe(0));
});

test('a single page has no page indicator', async () => {
  await renderPreview({ pageCount: 1 });

  await screen.findByTestId('pdf-viewer');

  expect(screen.queryByText('1 of 1')).toBeNull();
});

test.each(['Star', 'Download', 'Delete'])('%s is disabled offline', async (name) => {
  const { services } = await renderPreview();
  await screen.findByTestId('pdf-viewer');

  await act(async () => services.setOnline(false));

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
