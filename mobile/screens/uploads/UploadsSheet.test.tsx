import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { type SessionEndReason, SessionManager } from '@/lib/auth/sessionManager';
import * as timing from '@/lib/timing';
import * as status from '@/lib/uploads/status';
import { UploadStorage } from '@/lib/uploads/storage';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { UPLOAD_ROUTES } from '@dev/fakes/api/FakeUploads';
import { createFakeServices, type FakeServices } from '@dev/fakes/services';
import { pressButton, renderApp, selectMenuItem } from '@dev/testing/renderApp';

let server: FakeApiServer;
let services: FakeServices;

beforeEach(() => {
  server = new FakeApiServer();
  services = createFakeServices(server);
});

/** Opens the sheet with a stored queue of 1 KB files. */
async function openSheet(fileNames: string[] = [], folderId = 'root') {
  const storage = new UploadStorage(server.auth.user.id);
  const files = fileNames.map((name) => ({ name, content: new Uint8Array(1000) }));
  for (const { name, sizeBytes, uri: sourceUri } of services.setPickedFiles(files)) {
    const fields = { name, sizeBytes, sourceUri, folderId };
    storage.stageWrite(name, { ...fields, id: name, sentBytes: 0, state: 'preparing' });
  }
  await storage.flushWrites();
  await renderApp({ server, services, route: { name: 'UploadsSheet' } });
}

describe('rows', () => {
  test('an empty queue shows the empty state', async () => {
    await openSheet();

    expect(await screen.findByText('No uploads')).toBeOnTheScreen();
  });

  test('a running upload shows its progress', async () => {
    server.uploads.stallParts();

    await openSheet(['Lease.pdf']);

    const query = { name: 'Upload progress of Lease.pdf', value: { now: 50 } };
    expect(await screen.findByRole('progressbar', query)).toBeOnTheScreen();
  });

  test('progress re-renders only its own row', async () => {
    const sendPart = jest.spyOn(services, 'sendPart');
    server.uploads.stallParts();
    await openSheet(['Lease.pdf', 'Budget.xlsx']);
    await screen.findByText('1 of 2 KB');
    const describeUpload = jest.spyOn(status, 'describeUpload');

    act(() => sendPart.mock.calls[0][0].onProgress(900));

    await screen.findByText(/^900 B of 1 KB/);
    const renderedNames = new Set(describeUpload.mock.calls.map(([upload]) => upload.name));
    expect(renderedNames).toEqual(new Set(['Lease.pdf']));
  });

  test('a paused upload finishes after Resume', async () => {
    const resumeParts = server.uploads.stallParts();
    await openSheet(['Lease.pdf']);
    await pressButton('Pause Lease.pdf');
    resumeParts();

    await pressButton('Resume Lease.pdf');

    expect(await screen.findByText('Uploaded · 1 KB')).toBeOnTheScreen();
  });

  test('"Storage full" can be retried once there is space', async () => {
    server.auth.user.storageQuotaBytes = 999;
    await openSheet(['Lease.pdf']);
    await screen.findByText('Storage full');
    server.auth.user.storageQuotaBytes = 1000;

    await pressButton('Retry Lease.pdf');

    expect(await screen.findByText('1 file uploaded')).toBeOnTheScreen();
  });

  test('"Keep both" uploads the file under a numbered name', async () => {
    server.drive.addFile({ name: 'Lease.pdf' });
    await openSheet(['Lease.pdf']);

    await pressButton('Keep both');

    expect(await screen.findByText('Lease (1).pdf')).toBeOnTheScreen();
  });

  test('cancelling asks first and names the file', async () => {
    services.setOnline(false);
    await openSheet(['Lease.pdf']);

    await pressButton('Cancel Lease.pdf');

    expect(await screen.findByText(/“Lease.pdf” won’t be saved/)).toBeOnTheScreen();
    expect(services.localCopies.size).toBe(1);
  });

  test('a file whose folder is gone says where it was saved', async () => {
    await openSheet(['Lease.pdf'], 'purged-folder');

    expect(await screen.findByText(/^Saved in Drive/)).toBeOnTheScreen();
  });
});

describe('bulk actions', () => {
  test('"Pause all" pauses every upload', async () => {
    server.uploads.stallParts();
    await openSheet(['Lease.pdf', 'Budget.xlsx']);

    await pressButton('Pause all');

    expect(await screen.findByText('2 uploads paused')).toBeOnTheScreen();
  });

  test('"Keep both for all" resolves every name conflict', async () => {
    const fileNames = ['Lease.pdf', 'Budget.xlsx'];
    fileNames.forEach((name) => server.drive.addFile({ name }));
    await openSheet(fileNames);
    await screen.findByText('2 uploads stopped');

    await pressButton('Keep both for all');

    expect(await screen.findByText('2 files uploaded')).toBeOnTheScreen();
  });

  test('"Cancel all" empties the queue', async () => {
    server.uploads.stallParts();
    await openSheet(['Lease.pdf', 'Budget.xlsx']);

    await selectMenuItem('Actions for all uploads', 'Cancel all');
    await pressButton('Discard');

    expect(await screen.findByText('No uploads')).toBeOnTheScreen();
  });
});

describe('device state', () => {
  test('the screen stays awake only while an upload runs', async () => {
    const resumeParts = server.uploads.stallParts();
    await openSheet(['Lease.pdf']);
    await waitFor(() => expect(services.hasWakeLock()).toBe(true));

    resumeParts();

    await waitFor(() => expect(services.hasWakeLock()).toBe(false));
  });

  test('returning to the foreground retries at once', async () => {
    jest.spyOn(timing, 'computeBackoffDelay').mockReturnValueOnce(60_000);
    server.uploads.dropNextPart(0);
    await openSheet(['Lease.pdf']);
    await screen.findByText(/^Interrupted · retry in\s\d\d\ss$/);
    await act(async () => focusManager.setFocused(false));

    await act(async () => focusManager.setFocused(true));

    expect(await screen.findByText('1 file uploaded')).toBeOnTheScreen();
  });
});

describe('the end of a session', () => {
  async function endSessionDuringUpload(reason: SessionEndReason) {
    const restoreSession = jest.spyOn(SessionManager.prototype, 'restoreSession');
    const resumeParts = server.uploads.stallParts();
    await openSheet(['Lease.pdf']);
    await screen.findByRole('progressbar', { value: { now: 50 } });
    await act(() => restoreSession.mock.contexts.at(-1).endSession(reason));
    await screen.unmountAsync();
    resumeParts();
  }

  test('after an expired session the upload continues at the next sign-in', async () => {
    await endSessionDuringUpload('expired');

    await openSheet();

    expect(await screen.findByText('1 file uploaded')).toBeOnTheScreen();
  });

  test('another account neither sees nor sends the queued upload', async () => {
    await endSessionDuringUpload('expired');
    server.auth.user.id = 'other-user';

    await openSheet();

    expect(await screen.findByText('No uploads')).toBeOnTheScreen();
    expect(server.listRequests(UPLOAD_ROUTES.create)).toHaveLength(1);
  });

  test.each(['signedOut', 'accountDeleted'] as const)(
    'the reason %s deletes the queue and its local copies',
    async (reason) => {
      await endSessionDuringUpload(reason);

      expect(services.localCopies.size).toBe(0);
      expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringMatching(/uploads/));
    },
  );
});
