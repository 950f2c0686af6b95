import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';

import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { registerScanRoutes } from '@dev/fakes/api/scanRoutes';
import type { FakeServices } from '@dev/fakes/services';
import { pressButton, renderApp, selectMenuItem } from '@dev/testing/renderApp';

let server: FakeApiServer;
let services: FakeServices;
let folderId: string;

beforeEach(async () => {
  server = new FakeApiServer();
  registerScanRoutes(server);
  folderId = server.drive.addFolder({ name: 'Receipts' }).id;
  ({ services } = await renderApp({ server, route: { name: 'Scan', params: { folderId } } }));
  for (const pageCount of [1, 2]) {
    await pressButton('Capture page');
    await waitFor(() => expect(server.listRequests('post /scans/correct')).toHaveLength(pageCount));
  }
  await pressButton('Done');
});

/** The system clears the cache, and the account is signed in again if its session has ended. */
async function restartApp() {
  await screen.unmountAsync();
  services.scanFiles.clear();
  await renderApp({ server, services });
}

async function saveScan() {
  await pressButton('Continue');
  await pressButton('Save');
  await screen.findByText('1 file uploaded');
}

test('an unsaved scan reopens after an app kill', async () => {
  await restartApp();

  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Your unsaved scan was restored.')).toBeOnTheScreen();
});

test('a restored scan keeps the rotation of its pages', async () => {
  await pressButton('Rotate');
  await restartApp();

  await saveScan();

  const [content] = server.uploads.contents.values();
  const document = await PDFDocument.load(new Uint8Array(content!));
  expect(document.getPages().map((page) => page.getRotation().angle)).toEqual([90, 0]);
});

test('a restored scan is saved to the folder in which it was started', async () => {
  await restartApp();

  await saveScan();

  expect(server.drive.listChildren(folderId)).toHaveLength(1);
});

test('a restored scan keeps its typed name', async () => {
  await pressButton('Continue');
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'November');
  await restartApp();

  await saveScan();

  expect(server.drive.listChildren(folderId)).toMatchObject([{ name: 'November.pdf' }]);
});

test('a restored scan keeps its chosen folder', async () => {
  const chosenFolder = server.drive.addFolder({ name: 'Travel', parentId: folderId });
  await pressButton('Continue');
  await pressButton('Folder');
  await pressButton('Travel');
  await pressButton('Choose this folder');
  await screen.findByText('Travel');
  await restartApp();

  await saveScan();

  expect(server.drive.listChildren(chosenFolder.id)).toHaveLength(1);
});

test('a saved scan leaves no photo to restore', async () => {
  await saveScan();

  expect(services.localCopies.size).toBe(0);
});

test('a discarded scan leaves no photo to restore', async () => {
  await pressButton('Close');
  await pressButton('Discard');

  expect(services.localCopies.size).toBe(0);
});

test('an unsaved scan outlasts an expired session', async () => {
  const endRejection = server.addInterceptor(async () => createErrorResponse(401, 'invalid_token'));
  await pressButton('Add page');
  await pressButton('Capture page');
  await screen.findByLabelText('Email');
  endRejection();

  await restartApp();

  expect(await screen.findByText(/Page 1 of/)).toBeOnTheScreen();
});

describe('after a failed recovery', () => {
  beforeEach(async () => {
    jest.spyOn(services.scanImages, 'writeImage').mockRejectedValueOnce(new Error('disk full'));
    await restartApp();
  });

  test('saving another scan keeps the stored pages', async () => {
    await selectMenuItem('Add', 'Scan document');
    await pressButton('Capture page');
    await pressButton('Done');
    await saveScan();

    await restartApp();

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('signing out deletes the stored scan', async () => {
    await pressButton('Settings');
    await pressButton('Sign out');
    await pressButton('Sign out');

    await screen.findByLabelText('Email');
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringMatching(/scan/));
    expect(services.localCopies.size).toBe(0);
  });
});
