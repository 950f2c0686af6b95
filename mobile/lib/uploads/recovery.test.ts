import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { UPLOAD_ROUTES } from '@dev/fakes/api/FakeUploads';
import { advanceTime, PART_SIZE_BYTES, UploadQueueHarness } from '@dev/testing/UploadQueueHarness';

const PART_PATH = '/uploads/{upload_id}/parts/{part_index}';
const FOUR_PARTS = { sizeBytes: 4 * PART_SIZE_BYTES };
const FIRST_BACKOFF_MILLISECONDS = 2000;

let harness: UploadQueueHarness;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await UploadQueueHarness.startHarness();
});

afterEach(() => jest.clearAllTimers());

describe('an app kill', () => {
  test('only the missing parts are sent, although the system cleared its cache', async () => {
    const resumeParts = harness.server.uploads.stallParts(2);
    const { id, content } = await harness.enqueueFile(FOUR_PARTS);
    harness.services.pickerCache.clear();

    await harness.restartApp(resumeParts);

    expect(harness.listRequestedPartIndexes()).toEqual([0, 1, 2, 3, 2, 3]);
    expect(harness.getUploadedContent(id)).toEqual(content);
  });

  test('an upload that expired meanwhile starts again', async () => {
    const resumeParts = harness.server.uploads.stallParts(2);
    const { id, content } = await harness.enqueueFile(FOUR_PARTS);
    harness.server.uploads.expireUploads();

    await harness.restartApp(resumeParts);

    expect(harness.getUploadedContent(id)).toEqual(content);
  });

  test('a completed upload is recognized without its local copy', async () => {
    harness.server.uploads.dropNextResponse(UPLOAD_ROUTES.complete);
    const { id, content } = await harness.enqueueFile();

    await harness.restartApp(() => harness.services.localCopies.clear());

    expect(harness.getUploadedContent(id)).toEqual(content);
  });
});

describe('a bad connection', () => {
  test('only a dropped part is sent again', async () => {
    harness.server.uploads.dropNextPart(1);
    const { id, content } = await harness.enqueueFile(FOUR_PARTS);

    await advanceTime(FIRST_BACKOFF_MILLISECONDS);

    expect(harness.listRequestedPartIndexes().sort()).toEqual([0, 1, 1, 2, 3]);
    expect(harness.getUploadedContent(id)).toEqual(content);
  });

  test.each(['create', 'part', 'complete'] as const)(
    'a lost %s response gives one file that is charged once',
    async (step) => {
      harness.server.uploads.dropNextResponse(UPLOAD_ROUTES[step]);
      const { id } = await harness.enqueueFile(FOUR_PARTS);

      await advanceTime(FIRST_BACKOFF_MILLISECONDS);

      expect([...harness.server.drive.files.keys()]).toEqual([harness.getUpload(id)?.fileId]);
      expect(harness.server.auth.user.storageUsedBytes).toBe(FOUR_PARTS.sizeBytes);
      expect(harness.server.uploads.reservedBytes).toBe(0);
    },
  );

  test('a part without progress for a minute is queued again', async () => {
    harness.server.uploads.stallParts();
    const { id } = await harness.enqueueFile();

    await advanceTime(60_000);

    expect(harness.getUpload(id)).toMatchObject({ state: 'queued', errorCode: 'network_error' });
  });

  test('a slow part that makes progress does not time out', async () => {
    const sendPart = jest.spyOn(harness.services, 'sendPart');
    harness.server.uploads.stallParts();
    await harness.enqueueFile();
    const [[request]] = sendPart.mock.calls;

    await advanceTime(50_000);
    request.onProgress(600);
    await advanceTime(50_000);

    expect(request.signal.aborted).toBe(false);
  });

  test('no request is sent while offline', async () => {
    harness.queue.setOnline(false);

    const { id } = await harness.enqueueFile();

    expect(harness.getUpload(id)?.state).toBe('queued');
    expect(harness.server.listRequests(UPLOAD_ROUTES.create)).toEqual([]);
  });
});

describe('backoff', () => {
  test('the delay doubles from 2 to 60 seconds', async () => {
    harness.disconnectServer();
    const { id } = await harness.enqueueFile();

    const delays = [];
    for (let attemptIndex = 0; attemptIndex < 8; attemptIndex += 1) {
      const delay = Number(harness.getUpload(id)?.retryAt) - Date.now();
      delays.push(delay / 1000);
      await advanceTime(delay);
    }

    expect(delays).toEqual([2, 4, 8, 16, 32, 60, 60, 60]);
    expect(harness.server.listRequests(UPLOAD_ROUTES.create)).toHaveLength(9);
  });

  test('a stored part resets the delay', async () => {
    const reconnectServer = harness.disconnectServer();
    const { id } = await harness.enqueueFile(FOUR_PARTS);
    reconnectServer();
    harness.server.uploads.dropNextPart(3);

    await advanceTime(FIRST_BACKOFF_MILLISECONDS);

    expect(harness.getUpload(id)?.retryAt).toBe(Date.now() + FIRST_BACKOFF_MILLISECONDS);
  });

  test('reconnecting retries at once', async () => {
    const reconnectServer = harness.disconnectServer();
    const { id } = await harness.enqueueFile();
    harness.queue.setOnline(false);
    reconnectServer();

    harness.queue.setOnline(true);
    await advanceTime();

    expect(harness.getUpload(id)?.state).toBe('done');
  });

  test('a long queue sends few requests to an unreachable server', async () => {
    harness.disconnectServer();

    await harness.enqueueFiles(100);

    expect(harness.server.listRequests(UPLOAD_ROUTES.create)).toHaveLength(6);
  });
});

describe('a change on the server', () => {
  test.each([
    [503, 'service_unavailable'],
    [507, 'server_storage_full'],
  ] as const)('the upload continues after an hour of status %d', async (status, code) => {
    const endOutage = harness.server.addInterceptor(async () => createErrorResponse(status, code));
    const { id, content } = await harness.enqueueFile();
    await advanceTime(3_600_000);

    endOutage();
    await advanceTime(60_000);

    expect(harness.getUploadedContent(id)).toEqual(content);
  });

  test('an upload that expires between two parts starts again', async () => {
    const resumeParts = harness.server.uploads.stallParts(2);
    const { id, content } = await harness.enqueueFile(FOUR_PARTS);

    harness.server.uploads.expireUploads();
    resumeParts();
    await advanceTime(FIRST_BACKOFF_MILLISECONDS);

    expect(harness.getUploadedContent(id)).toEqual(content);
  });

  test('a part that is always rejected fails the upload', async () => {
    harness.server.setHandler('put', PART_PATH, () => createErrorResponse(400, 'digest_mismatch'));
    const { id } = await harness.enqueueFile();

    await advanceTime(120_000);

    expect(harness.getUpload(id)).toMatchObject({ state: 'failed', errorCode: 'digest_mismatch' });
  });

  test('a file whose folder is trashed during the upload is reported in the root', async () => {
    const folder = harness.server.drive.addFolder({ name: 'Receipts' });
    const resumeParts = harness.server.uploads.stallParts();
    const { id } = await harness.enqueueFile({ folderId: folder.id });

    folder.trashedAt = new Date().toISOString();
    resumeParts();
    await advanceTime();

    expect(harness.getUpload(id)).toMatchObject({ folderId: 'root', isRelocated: true });
  });

  test('a file whose folder was purged arrives in the root despite a name conflict', async () => {
    harness.server.drive.addFile({ name: 'Report.pdf' });

    const { id } = await harness.enqueueFile({ name: 'Report.pdf', folderId: 'purged' });

    expect(harness.getUpload(id)).toMatchObject({ folderId: 'root', name: 'Report (1).pdf' });
  });

  test('parts in flight share one token refresh', async () => {
    const resumeParts = harness.server.uploads.stallParts();
    await harness.enqueueFiles(3);

    harness.server.auth.expireAccessToken();
    resumeParts();
    await advanceTime();

    expect(harness.server.listRequests('post /auth/refresh')).toHaveLength(1);
    expect(harness.server.drive.files.size).toBe(3);
  });

  test('the upload continues after a lost refresh response', async () => {
    const resumeParts = harness.server.uploads.stallParts();
    const { id, content } = await harness.enqueueFile(FOUR_PARTS);
    harness.server.uploads.dropNextResponse('post /auth/refresh');

    harness.server.auth.expireAccessToken();
    resumeParts();
    await advanceTime(FIRST_BACKOFF_MILLISECONDS);

    expect(harness.getUploadedContent(id)).toEqual(content);
  });
});

describe('a change on the device', () => {
  test.each([
    ['is overwritten', (id: string) => (harness.services.localCopies.get(id)!.modifiedAt += 1)],
    ['shrinks', (id: string) => (harness.services.localCopies.get(id)!.content = Buffer.alloc(1))],
    ['vanishes', (id: string) => harness.services.localCopies.delete(id)],
  ])('a copy that %s between two parts fails without a file', async (_, changeCopy) => {
    const resumeParts = harness.server.uploads.stallParts();
    const { id } = await harness.enqueueFile(FOUR_PARTS);

    changeCopy(id);
    resumeParts();
    await advanceTime();

    expect(harness.getUpload(id)).toMatchObject({ state: 'failed', errorCode: 'copy_changed' });
    expect(harness.server.drive.files.size).toBe(0);
  });

  test('a picked file that cannot be copied fails visibly', async () => {
    const files = harness.services.setPickedFiles([{ name: 'Note.txt', content: Buffer.alloc(1) }]);
    harness.services.pickerCache.clear();

    const [id] = harness.queue.enqueueFiles(files, { folderId: 'root' });
    await advanceTime();

    expect(harness.getUpload(id)).toMatchObject({ state: 'failed', errorCode: 'copy_failed' });
  });
});

test('every file arrives once and intact after any sequence of faults', async () => {
  const listIds = () => harness.queue.repository.listUploads().map(({ id }) => id);
  const faults = {
    dropPart: () => harness.server.uploads.dropNextPart(1),
    dropCreateResponse: () => harness.server.uploads.dropNextResponse(UPLOAD_ROUTES.create),
    dropPartResponse: () => harness.server.uploads.dropNextResponse(UPLOAD_ROUTES.part),
    dropCompleteResponse: () => harness.server.uploads.dropNextResponse(UPLOAD_ROUTES.complete),
    stallParts: () => setTimeout(harness.server.uploads.stallParts(2), 5000),
    expireUploads: () => harness.server.uploads.expireUploads(),
    expireToken: () => harness.server.auth.expireAccessToken(),
    restartApp: () => harness.restartApp(),
    setOffline: () => harness.queue.setOnline(false),
    pauseUploads: () => harness.queue.pauseUploads(listIds()),
    resumeUploads: () => harness.queue.resumeUploads(listIds()),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(faults)), fc.nat(5 * PART_SIZE_BYTES));

  const property = fc.asyncProperty(fc.array(step, { minLength: 4 }), async (steps) => {
    await AsyncStorage.clear();
    harness = await UploadQueueHarness.startHarness();
    const files = [];
    for (const [faultName, sizeBytes] of steps) {
      await faults[faultName as keyof typeof faults]();
      files.push(await harness.enqueueFile({ sizeBytes, conflictStrategy: 'rename' }));
      await advanceTime(1000);
    }
    harness.queue.setOnline(true);
    faults.resumeUploads();
    await advanceTime(600_000);

    expect(harness.server.drive.files.size).toBe(files.length);
    for (const { id, content } of files) {
      expect(harness.getUploadedContent(id)?.equals(content)).toBe(true);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
