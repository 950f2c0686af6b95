import { fireEventAsync, screen } from '@testing-library/react-native';

import { SEARCH_RESULT_LIMIT } from '@/hooks/search';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { pressButton, renderApp } from '@dev/testing/renderApp';

async function searchDrive(text, params?, hitCount = 1) {
  const server = new FakeApiServer();
  const file = server.drive.addFile({ name: 'Lease.pdf', pageCount: 12 });
  const hit = {
    ...file,
    fileId: file.id,
    folderName: 'Contracts',
    nameHighlights: [],
    snippet: 'The deposit is due.',
    snippetHighlights: [{ start: 4, end: 11 }],
  };
  const hits = Array.from({ length: hitCount }, (_, index) => ({ ...hit, page: 7 + index }));
  server.setHandler('get', '/search', ({ query }) => ({
    items: query.get('query') === 'deposit' && !query.has('folderId') ? hits : [],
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

test('a full list of hits says that it is limited', async () => {
  await searchDrive('deposit', undefined, SEARCH_RESULT_LIMIT);

  expect(await screen.findByText(/the best 50 matches/)).toBeOnTheScreen();
});
