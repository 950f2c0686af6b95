import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';

import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { registerScanRoutes } from '@dev/fakes/api/scanRoutes';
import type { FakeServices } from '@dev/fakes/services';
import { pressButton, renderApp } from '@dev/testing/renderApp';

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

/** Like a kill, it discards whatever the app deletes while it unmounts. The cache is cleared. */
async function restartApp() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const localCopies = new Map(services.localCopies);
  await screen.unmountAsync();
  await AsyncStorage.multiSet(entries as [string, string][]);
  localCopies.forEach((copy, copyId) => services.localCopies.set(copyId, copy));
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

test('a saved scan leaves no photo to restore', async () => {
  await saveScan();

  expect(services.localCopies.size).toBe(0);
});

test('a discarded scan leaves no photo to restore', async () => {
  await pressButton('Close');
  await pressButton('Discard');

  expect(services.localCopies.size).toBe(0);
});

test('an unsaved scan reopens at the sign-in after an expired session', async () => {
  const endRejection = server.addInterceptor(async () => createErrorResponse(401, 'invalid_token'));
  await pressButton('Add page');
  await pressButton('Capture page');
  await screen.findByLabelText('Email');
  endRejection();

  await restartApp();

  expect(await screen.findByText(/Page 1 of/)).toBeOnTheScreen();
});
