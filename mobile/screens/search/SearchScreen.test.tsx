import { fireEventAsync, screen } from '@testing-library/react-native';

import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { pressButton, renderApp } from '@dev/testing/renderApp';

async function searchDrive(text, params?) {
  const server = new FakeApiServer();
  const file = server.drive.addFile({ name: 'Lease.pdf', pageCount: 12 });
  const hit = {
    ...file,
    fileId: file.id,
    folderName: 'Contracts',
    nameHighlights: [],
    page: 7,
    snippet: 'The deposit is due.',
    snippetHighlights: [{ start: 4, end: 11 }],
  };
  server.setHandler('get', '/search', ({ query }) => ({
    items: query.get('query') === 'deposit' && !query.has('folderId') ? [hit] : [],
    nextCursor: null,
  }));
  server.setHandler('get', '/files/{file_id}/preview', () => new ArrayBuffer(1));
  await renderApp({ server, route: { name: 'Search', params } });
  await fireEventAsync.changeText(await screen.findByLabelText('Search'), text);
}

test('a hit shows its page, folder and snippet', async () => {
  await searchDrive(' deposit ');

  expect(await screen.findByRole('button', { name: 'Lease.pdf' })).toHaveTextContent(
    /Page 7 · ContractsThe deposit is due\./,
  );
});

test('a hit opens its page', async () => {
  await searchDrive('deposit');

  await pressButton('Lease.pdf');

  expect(await screen.findByTestId('pdf-viewer')).toHaveProp('initialPage', 7);
});

test('a query without hits says so', async () => {
  await searchDrive('zeppelin');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('a search without hits in a folder can be widened to the whole drive', async () => {
  await searchDrive('deposit', { folderId: 'receipts' });

  await pressButton('Search all of Drive');

  expect(await screen.findByRole('button', { name: 'Lease.pdf' })).toBeOnTheScreen();
});
