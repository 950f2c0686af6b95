import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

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
  file = server.drive.addFile({ name: 'Lease.pdf', folderId: folder.id });
  server.drive.trashItem(file);
});

function renderTrash() {
  return renderApp({ server, route: { name: 'Trash' } });
}

test('a row shows the deletion date', async () => {
  file.trashedAt = '2020-03-05T12:00:00Z';

  await renderTrash();

  expect(await screen.findByText(/Deleted Mar 5, 2020/)).toBeOnTheScreen();
});

test.each([
  [0, '30 days left'],
  [25, '29 days left'],
  [30 * 24 + 2, '1 day left'],
])('an item that was deleted %i hours ago has %s', async (hourCount, expectedText) => {
  file.trashedAt = dayjs().subtract(hourCount, 'hour').toISOString();

  await renderTrash();

  expect(await screen.findByText(new RegExp(`^${expectedText} · `))).toBeOnTheScreen();
});

test('a restore into a deleted folder names Drive as the destination', async () => {
  server.drive.trashItem(folder);
  await renderTrash();

  await selectMenuItem('Actions for Lease.pdf', 'Restore');

  expect(await screen.findByText('“Lease.pdf” restored to Drive')).toBeOnTheScreen();
});

test('a restore gives the new name if the old one is in use', async () => {
  server.drive.addFile({ name: 'Lease.pdf', folderId: folder.id });
  await renderTrash();

  await selectMenuItem('Actions for Lease.pdf', 'Restore');

  expect(await screen.findByText('“Lease (1).pdf” restored to Contracts')).toBeOnTheScreen();
});

test('pressing a row offers to restore it', async () => {
  await renderTrash();

  await pressButton('Lease.pdf');
  await pressButton('Restore');

  expect(await screen.findByText('“Lease.pdf” restored to Contracts')).toBeOnTheScreen();
});

test('a failed restore keeps the row', async () => {
  server.setHandler('post', '/items/restore', () =>
    createErrorResponse(503, 'service_unavailable'),
  );
  await renderTrash();

  await selectMenuItem('Actions for Lease.pdf', 'Restore');

  await screen.findByText(/briefly unavailable/);
  expect(screen.getByText('Lease.pdf')).toBeOnTheScreen();
});

test('Delete forever purges the item after a confirmation that names it', async () => {
  await renderTrash();
  await selectMenuItem('Actions for Lease.pdf', 'Delete forever');
  await screen.findByText('Delete “Lease.pdf” forever?');

  await pressButton('Delete forever');

  await screen.findByText('“Lease.pdf” deleted forever');
  expect(server.drive.files.size).toBe(0);
});

test('a cancelled confirmation purges nothing', async () => {
  await renderTrash();
  await selectMenuItem('Actions for Lease.pdf', 'Delete forever');

  await pressButton('Cancel');

  expect(server.drive.listTrash()).toEqual([file]);
});

test('Empty trash purges every item', async () => {
  server.drive.trashItem(folder);
  await renderTrash();

  await pressButton('Empty trash');
  await pressButton('Delete forever');

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});

test('offline, the trash cannot be emptied and says why', async () => {
  const { services } = await renderTrash();
  await screen.findByText('Lease.pdf');

  await act(async () => services.setOnline(false));

  expect(screen.getByRole('button', { name: 'Empty trash' })).toBeDisabled();
  expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
});
