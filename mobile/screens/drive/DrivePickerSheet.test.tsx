import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { type FilePickerOptions, useDrivePickerStore } from '@/hooks/drivePicker';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { pressButton, renderApp } from '@dev/testing/renderApp';

const LABELS = { title: 'Pick', confirmLabel: 'Choose' };
const resolve = jest.fn();

beforeEach(() => resolve.mockClear());

function renderSheet() {
  const server = new FakeApiServer();
  const folder = server.drive.addFolder({ name: 'Contracts' });
  server.drive.addFile({ name: 'Lease.pdf', folderId: folder.id });
  server.drive.addFile({ name: 'Invoice.pdf' });
  server.drive.addFile({ name: 'Offer.pdf' });
  return renderApp({ server, route: { name: 'DrivePickerSheet' } });
}

function renderFolderPicker() {
  useDrivePickerStore.setState({ request: { ...LABELS, kind: 'folder', resolve } });
  return renderSheet();
}

function renderFilePicker(options?: Partial<FilePickerOptions>) {
  useDrivePickerStore.setState({
    request: { ...LABELS, kind: 'files', maxCount: 5, resolve, ...options },
  });
  return renderSheet();
}

function getResult() {
  return resolve.mock.calls[0]?.[0];
}

test('closing the sheet picks nothing', async () => {
  await renderFolderPicker();

  await pressButton('Close');

  expect(getResult()).toBeNull();
});

test('the root folder is picked under the name Drive', async () => {
  await renderFolderPicker();
  await screen.findByRole('button', { name: 'Contracts' });

  await pressButton('Choose');

  expect(getResult()).toMatchObject({ id: 'root', name: 'Drive' });
});

test('a new folder becomes the open folder', async () => {
  await renderFolderPicker();
  await pressButton('New folder');
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Receipts');
  await pressButton('Create');
  await screen.findByText('This folder is empty');

  await pressButton('Choose');

  expect(getResult()).toMatchObject({ name: 'Receipts' });
});

test('a folder that was never opened can be picked offline', async () => {
  const { services } = await renderFolderPicker();
  await screen.findByRole('button', { name: 'Contracts' });
  await act(async () => services.setOnline(false));

  await pressButton('Contracts');
  await pressButton('Choose');

  expect(getResult()).toMatchObject({ name: 'Contracts' });
});

test('files can be picked from several folders', async () => {
  await renderFilePicker();
  await pressButton('Offer.pdf', 'checkbox');
  await pressButton('Contracts');
  await pressButton('Lease.pdf', 'checkbox');

  await pressButton('Choose');

  expect(getResult()).toMatchObject([{ name: 'Offer.pdf' }, { name: 'Lease.pdf' }]);
});

test('a file beyond the maximum count is refused', async () => {
  await renderFilePicker({ maxCount: 1 });
  await pressButton('Offer.pdf', 'checkbox');

  await pressButton('Invoice.pdf', 'checkbox');

  expect(screen.getByText('You can choose only one file.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Invoice.pdf' })).not.toBeChecked();
});

test('a file that cannot be picked shows the reason', async () => {
  await renderFilePicker({
    getDisabledReason: ({ name }) => (name === 'Offer.pdf' ? 'Too large' : null),
  });

  expect(await screen.findByText('Too large')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Offer.pdf' })).not.toBeOnTheScreen();
});
