import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { DriveFile, DriveFolder } from '@/lib/drive/items';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { pressButton, renderApp, selectMenuItem } from '@dev/testing/renderApp';

let server: FakeApiServer;
let folder: DriveFolder;
let file: DriveFile;

beforeEach(() => {
  server = new FakeApiServer();
  folder = server.drive.addFolder({ name: 'Contracts' });
  file = server.drive.addFile({ name: 'Lease.pdf' });
});

/** Leaves the route's requests pending. The returned function fails them. */
function delayFailure(delayedRoute: string) {
  let sendResponse = (_response: Response) => {};
  const response = new Promise<Response>((resolve) => (sendResponse = resolve));
  server.addInterceptor(({ route }, handleRequest) =>
    route === delayedRoute ? response : handleRequest(),
  );
  return () => act(async () => sendResponse(createErrorResponse(503, 'service_unavailable')));
}

async function submitName(name: string, confirmLabel: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), name);
  await pressButton(confirmLabel);
}

async function pickDestination(folderName: string) {
  await pressButton(folderName);
  await pressButton('Move here');
}

async function selectBothItems() {
  await selectMenuItem('Actions for Lease.pdf', 'Select');
  await pressButton('Contracts', 'checkbox');
}

test('a long press opens the menu', async () => {
  await renderApp({ server });

  await fireEventAsync((await screen.findAllByTestId('long-press-menu'))[0]!, 'longPress');

  expect(screen.getByRole('menuitem', { name: 'Make hub' })).toBeOnTheScreen();
});

test('offline, the menu disables changes and says why', async () => {
  const { services } = await renderApp({ server });
  await pressButton('Actions for Lease.pdf');

  await act(async () => services.setOnline(false));

  expect(screen.getByRole('menuitem', { name: 'Delete' })).toBeDisabled();
  expect(screen.getByRole('menuitem', { name: 'Changes need internet' })).toBeOnTheScreen();
});

test('a star appears before the server responds', async () => {
  const failRequest = delayFailure('patch /items');
  await renderApp({ server });

  await selectMenuItem('Actions for Lease.pdf', 'Star');

  expect(screen.getByRole('button', { name: 'Lease.pdf' })).toHaveAccessibilityValue({
    text: 'Starred',
  });
  await failRequest();
});

test('a deletion does not overtake a slow star request', async () => {
  let deliverRequest = () => {};
  const delivery = new Promise<void>((resolve) => (deliverRequest = resolve));
  server.addInterceptor(({ route }, handleRequest) =>
    route === 'patch /items' ? delivery.then(handleRequest) : handleRequest(),
  );
  await renderApp({ server });
  await selectMenuItem('Actions for Lease.pdf', 'Star');
  await selectMenuItem('Actions for Lease.pdf', 'Delete');

  await act(async () => deliverRequest());

  await screen.findByText('“Lease.pdf” moved to Trash');
  expect(file.starred).toBe(true);
});

describe('names', () => {
  test('New folder creates a folder inside the open one', async () => {
    await renderApp({ server });
    await pressButton('Contracts');

    await selectMenuItem('Add', 'New folder');
    await submitName('2026', 'Create');

    await screen.findByRole('button', { name: '2026' });
    expect(server.drive.listChildren(folder.id)).toMatchObject([{ name: '2026' }]);
  });

  test('Details shows a long name without truncation', async () => {
    file.name = `${'Lease '.repeat(40)}.pdf`;
    await renderApp({ server });

    await selectMenuItem(/^Actions for Lease/, 'Details');

    expect(screen.getByRole('heading', { name: file.name })).not.toHaveProp('numberOfLines');
  });

  test('Rename selects the name without its extension', async () => {
    await renderApp({ server });

    await selectMenuItem('Actions for Lease.pdf', 'Rename');

    expect(screen.getByLabelText('Name')).toHaveProp('selection', { start: 0, end: 5 });
  });

  test('Keep both numbers a name that is in use', async () => {
    server.drive.addFile({ name: 'Offer.pdf' });
    await renderApp({ server });
    await selectMenuItem('Actions for Offer.pdf', 'Rename');
    await submitName('Lease.pdf', 'Save');

    await pressButton('Keep both');

    expect(await screen.findByText('Lease (1).pdf')).toBeOnTheScreen();
  });

  test('an invalid name stays in the field with the reason', async () => {
    await renderApp({ server });
    await selectMenuItem('Actions for Lease.pdf', 'Rename');

    await submitName('2026/01.pdf', 'Save');

    expect(await screen.findByText(/can’t contain/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('2026/01.pdf');
  });
});

describe('move', () => {
  test('the current folder is no destination', async () => {
    await renderApp({ server });

    await selectMenuItem('Actions for Lease.pdf', 'Move');

    await screen.findByText(/Already in this folder/);
    expect(screen.getByRole('button', { name: 'Move here' })).toBeDisabled();
  });

  test('a folder cannot be opened as its own destination', async () => {
    await renderApp({ server });

    await selectMenuItem('Actions for Contracts', 'Move');

    await screen.findByText(/Already in this folder/);
    expect(screen.queryByRole('button', { name: 'Contracts' })).not.toBeOnTheScreen();
  });

  test('Undo after Keep both restores the folder and the name', async () => {
    server.drive.addFile({ name: 'Lease.pdf', folderId: folder.id });
    await renderApp({ server });
    await selectMenuItem('Actions for Lease.pdf', 'Move');
    await pickDestination('Contracts');
    await pressButton('Keep both');
    await waitFor(() => expect(file).toMatchObject({ name: 'Lease (1).pdf', folderId: folder.id }));

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Lease.pdf' })).toBeOnTheScreen();
  });

  test('closing the picker keeps the selection', async () => {
    await renderApp({ server });
    await selectBothItems();
    await pressButton('Move');

    await pressButton('Close');

    expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  });
});

describe('delete', () => {
  test('a row that disappeared at once returns when the request fails', async () => {
    const failRequest = delayFailure('post /items/trash');
    await renderApp({ server });
    await selectMenuItem('Actions for Lease.pdf', 'Delete');
    expect(screen.queryByText('Lease.pdf')).not.toBeOnTheScreen();

    await failRequest();

    await screen.findByText(/briefly unavailable/);
    expect(screen.getByText('Lease.pdf')).toBeOnTheScreen();
  });

  test('a reload during the request does not bring the row back', async () => {
    const failRequest = delayFailure('post /items/trash');
    await renderApp({ server });
    await selectMenuItem('Actions for Lease.pdf', 'Delete');

    server.drive.addFile({ name: 'Offer.pdf' });

    await screen.findByText('Offer.pdf');
    expect(screen.queryByText('Lease.pdf')).not.toBeOnTheScreen();
    await failRequest();
  });

  test('a partial failure names both outcomes', async () => {
    server.setHandler('post', '/items/trash', () => ({
      items: [folder],
      failures: [{ id: file.id, code: 'internal_error', message: '' }],
    }));
    await renderApp({ server });
    await selectBothItems();

    await pressButton('Delete');

    expect(await screen.findByText(/“Contracts” moved to Trash, 1 failed/)).toBeOnTheScreen();
  });

  test('deleting a folder together with its file is no failure', async () => {
    folder.starred = true;
    Object.assign(file, { starred: true, folderId: folder.id });
    await renderApp({ server });
    await pressButton('Starred', 'switch');
    await selectBothItems();

    await pressButton('Delete');

    expect(await screen.findByText('“Contracts” moved to Trash')).toBeOnTheScreen();
  });
});
