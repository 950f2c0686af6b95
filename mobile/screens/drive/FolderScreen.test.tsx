import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';

import { useDrivePreferences } from '@/hooks/drivePreferences';
import type { DriveFile } from '@/lib/drive/items';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { freezeDate } from '@dev/testing/freezeDate';
import { pressButton, renderApp, selectMenuItem } from '@dev/testing/renderApp';

const ITEMS_ROUTE = 'get /folders/{folder_id}/items';

let server: FakeApiServer;

beforeEach(() => {
  server = new FakeApiServer();
  useDrivePreferences.setState(useDrivePreferences.getInitialState());
});

function listFileNames() {
  return screen.getAllByText(/\.pdf$/).map((element) => element.props.children);
}

/** Returns the function that ends the failures. */
function failListRequests() {
  return server.addInterceptor(async ({ route }, handleRequest) =>
    route === ITEMS_ROUTE ? createErrorResponse(400, 'invalid_request') : handleRequest(),
  );
}

async function renderLongFolder() {
  for (let index = 1; index <= 150; index += 1) server.drive.addFile({ name: `${index}.pdf` });
  await renderApp({ server });
  await screen.findByText('1.pdf');
}

function getList() {
  return screen.UNSAFE_getByType(FlatList);
}

function pullToRefresh() {
  return fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

describe('rows', () => {
  freezeDate();

  test('a file shows its size and date', async () => {
    server.drive.addFile({ name: 'Lease.pdf', sizeBytes: 2_100_000 });

    await renderApp({ server });

    expect(await screen.findByText('2.1 MB · Today')).toBeOnTheScreen();
  });

  test('a hub folder has a badge', async () => {
    server.drive.addFolder({ name: 'Contracts', isHub: true });

    await renderApp({ server });

    expect(await screen.findByText('Hub')).toBeOnTheScreen();
  });

  test('text recognition finishes without a refresh', async () => {
    const file = server.drive.addFile({ name: 'Scan.pdf', ocrState: 'pending' });
    await renderApp({ server });
    await screen.findByText(/Recognising text…/);

    server.drive.changeItem(file, { ocrState: 'done' });

    expect(await screen.findByText(/Text recognised/)).toBeOnTheScreen();
  });

  test.each<[Partial<DriveFile>, RegExp]>([
    [{ indexState: 'pending' }, /Processing…/],
    [{ ocrState: 'failed' }, /Text not recognised/],
    [{ skipReason: 'password_protected' }, /Password-protected/],
    [{ skipReason: 'corrupted' }, /Not searchable/],
  ])('a file with %j shows %s', async (fields, expectedText) => {
    server.drive.addFile({ name: 'Scan.pdf', ...fields });

    await renderApp({ server });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a thumbnail bypasses the disk cache', async () => {
    server.drive.addFile({ name: 'Lease.pdf', hasThumbnail: true });
    await renderApp({ server });

    await pressButton('Show as grid');

    expect((await screen.findByTestId('thumbnail')).props).toMatchObject({
      source: [{ uri: 'data:image/jpeg;base64,/9j/' }],
      cachePolicy: 'none',
    });
  });
});

describe('navigation', () => {
  test('the breadcrumb returns to an ancestor', async () => {
    const parent = server.drive.addFolder({ name: 'Receipts' });
    server.drive.addFolder({ name: 'Travel', parentId: parent.id });
    await renderApp({ server });
    await pressButton('Receipts');
    await pressButton('Travel');

    await pressButton('Drive', 'link');

    expect(await screen.findByRole('heading', { name: 'Drive' })).toBeOnTheScreen();
  });

  test('a folder that is deleted on another device says so', async () => {
    const folder = server.drive.addFolder({ name: 'Receipts' });
    await renderApp({ server });
    await pressButton('Receipts');
    await screen.findByText('No files yet');

    server.drive.trashItem(folder);

    expect(await screen.findByText('This folder is gone')).toBeOnTheScreen();
  });

  test('Upload in an empty folder uploads into that folder', async () => {
    const folder = server.drive.addFolder({ name: 'Receipts' });
    const { services } = await renderApp({ server });
    services.setPickedFiles([{ name: 'Taxi.pdf', content: new Uint8Array(10) }]);
    await pressButton('Receipts');

    await pressButton('Upload');

    await screen.findByRole('button', { name: 'Actions for Taxi.pdf' });
    expect(server.drive.listChildren(folder.id)).toMatchObject([{ name: 'Taxi.pdf' }]);
  });
});

describe('sorting and filtering', () => {
  beforeEach(() => {
    const folder = server.drive.addFolder({ name: 'Contracts' });
    server.drive.addFile({ name: 'Lease.pdf', folderId: folder.id, starred: true });
    server.drive.addFile({ name: 'Agenda.pdf', sizeBytes: 1 });
    server.drive.addFile({ name: 'Brochure.pdf', sizeBytes: 2 });
  });

  test('the sort menu requests the chosen order', async () => {
    await renderApp({ server });

    await selectMenuItem(/^Sort order/, 'Largest first');

    const { query } = server.listRequests(ITEMS_ROUTE).at(-1)!;
    expect(Object.fromEntries(query)).toMatchObject({ sort: 'size', order: 'desc' });
  });

  test('a cached list can be sorted offline', async () => {
    const { services } = await renderApp({ server });
    await screen.findByText('Agenda.pdf');
    await act(async () => services.setOnline(false));

    await selectMenuItem(/^Sort order/, 'Largest first');

    expect(listFileNames()).toEqual(['Brochure.pdf', 'Agenda.pdf']);
  });

  test('the order and the layout are stored', async () => {
    await renderApp({ server });

    await selectMenuItem(/^Sort order/, 'Newest first');
    await pressButton('Show as grid');

    const { state } = JSON.parse((await AsyncStorage.getItem('kastl.drivePreferences'))!);
    expect(state).toEqual({ sorting: { sort: 'date', order: 'desc' }, isGrid: true });
  });

  test('the starred filter covers the whole drive', async () => {
    await renderApp({ server });

    await pressButton('Starred', 'switch');

    await waitFor(() => expect(listFileNames()).toEqual(['Lease.pdf']));
  });

  test('Show in folder opens the folder of a starred file', async () => {
    await renderApp({ server });
    await pressButton('Starred', 'switch');

    await selectMenuItem('Actions for Lease.pdf', 'Show in folder');

    expect(await screen.findByRole('heading', { name: 'Contracts' })).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('Retry loads a list that failed', async () => {
    server.drive.addFile({ name: 'Lease.pdf' });
    const endFailures = failListRequests();
    await renderApp({ server });
    await screen.findByText('This didn’t load');
    endFailures();

    await pressButton('Retry');

    expect(await screen.findByText('Lease.pdf')).toBeOnTheScreen();
  });

  test('pull to refresh shows a change that sent no event', async () => {
    const file = server.drive.addFile({ name: 'Lease.pdf' });
    await renderApp({ server });
    await screen.findByText('Lease.pdf');
    file.name = 'Renamed.pdf';

    await pullToRefresh();

    expect(await screen.findByText('Renamed.pdf')).toBeOnTheScreen();
  });

  test('a failed refresh keeps the list under a banner', async () => {
    server.drive.addFile({ name: 'Lease.pdf' });
    await renderApp({ server });
    await screen.findByText('Lease.pdf');
    failListRequests();

    await pullToRefresh();

    expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByText('Lease.pdf')).toBeOnTheScreen();
  });

  test('the next page waits for a running reload', async () => {
    await renderLongFolder();
    let finishReload = () => {};
    const reloadDelay = new Promise<void>((resolve) => (finishReload = resolve));
    server.addInterceptor((_request, handleRequest) => reloadDelay.then(handleRequest));
    await pullToRefresh();

    await fireEventAsync(getList(), 'endReached');
    await act(async () => finishReload());

    await waitFor(() => expect(getList().props.data).toHaveLength(150));
  });

  test('a page that failed can be retried', async () => {
    await renderLongFolder();
    const endFailures = failListRequests();
    await fireEventAsync(getList(), 'endReached');
    await screen.findByText('The rest of the list didn’t load.');
    endFailures();

    await pressButton('Retry');

    await waitFor(() => expect(getList().props.data).toHaveLength(150));
  });

  test('Select all includes the pages that are not loaded', async () => {
    await renderLongFolder();
    await selectMenuItem('Actions for 1.pdf', 'Select');

    await pressButton('Select all');

    expect(await screen.findByText('150 selected')).toBeOnTheScreen();
  });
});
