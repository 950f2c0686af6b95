import { randomBytes } from 'node:crypto';

import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { UPLOAD_ROUTES } from '@dev/fakes/api/FakeUploads';
import { advanceTime, UploadQueueHarness } from '@dev/testing/UploadQueueHarness';

const MEBIBYTE = 1024 ** 2;

let harness: UploadQueueHarness;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await UploadQueueHarness.startHarness();
  harness.server.uploads.partSizeBytes = 8 * MEBIBYTE;
});

afterEach(() => jest.clearAllTimers());

/** The files are enqueued offline, so that all of them are waiting when the transfers start. */
async function uploadBacklog(
  fileCount: number,
  sizeBytes = 10,
  beforeStart = (_ids: string[]) => {},
) {
  const files = Array.from({ length: fileCount }, (_, index) => ({
    name: `File ${index}.pdf`,
    content: randomBytes(sizeBytes),
  }));
  harness.queue.setOnline(false);
  const ids = harness.queue.enqueueFiles(harness.services.setPickedFiles(files), {
    folderId: 'root',
  });
  await advanceTime();
  beforeStart(ids);
  harness.queue.setOnline(true);
  await advanceTime();
  return { ids, contents: files.map(({ content }) => content) };
}

function listBatchCounts() {
  const requests = harness.server.listRequests(UPLOAD_ROUTES.batchParts);
  return requests.map(({ query }) => query.getAll('uploadIds').length);
}

function listUploadedContents(ids: string[]) {
  return ids.map((id) => harness.getUploadedContent(id));
}

describe('grouping', () => {
  test('each file of a batch arrives with its own bytes', async () => {
    const { ids, contents } = await uploadBacklog(10);

    expect(listBatchCounts()).toEqual([10]);
    expect(listUploadedContents(ids)).toEqual(contents);
  });

  test('six files are sent without a batch', async () => {
    await uploadBacklog(6);

    expect(harness.server.listRequests(UPLOAD_ROUTES.complete)).toHaveLength(6);
  });

  test('a batch holds at most 100 files', async () => {
    await uploadBacklog(230);

    expect(listBatchCounts().sort()).toEqual([100, 100, 30]);
  });

  test('a batch holds at most 8 MiB', async () => {
    await uploadBacklog(10, MEBIBYTE);

    expect(listBatchCounts().sort()).toEqual([2, 8]);
  });

  test('at most three batches are in flight', async () => {
    harness.server.uploads.stallParts();

    await uploadBacklog(500);

    expect(listBatchCounts()).toHaveLength(3);
  });

  test('progress fills the files of a batch in order', async () => {
    jest.spyOn(harness.services, 'sendPart').mockImplementation(({ onProgress }) => {
      onProgress(25);
      return new Promise(() => {});
    });

    const { ids } = await uploadBacklog(7);

    expect(ids.map((id) => harness.getUpload(id)?.sentBytes)).toEqual([10, 10, 5, 0, 0, 0, 0]);
  });
});

describe('refused files', () => {
  test('a name conflict fails only its own file', async () => {
    harness.server.drive.addFile({ name: 'File 3.pdf' });

    const { ids } = await uploadBacklog(10);

    expect(harness.getUpload(ids[3]!)?.errorCode).toBe('name_conflict');
    expect(listBatchCounts()).toEqual([9]);
  });

  test('no byte is sent when the storage is full', async () => {
    harness.server.auth.user.storageQuotaBytes = 0;

    const { ids } = await uploadBacklog(10);

    expect(harness.getUpload(ids[9]!)?.errorCode).toBe('quota_exceeded');
    expect(listBatchCounts()).toEqual([]);
  });

  test('a missing local copy fails only its own file', async () => {
    const localCopies = harness.services.openLocalCopies(harness.server.auth.user.id);

    const { ids } = await uploadBacklog(10, 10, ([id]) => void localCopies.deleteCopy(id!));

    expect(harness.getUpload(ids[0]!)?.errorCode).toBe('copy_changed');
    expect(harness.server.drive.files.size).toBe(9);
  });
});

describe('faults', () => {
  const { createBatch, batchParts, completeBatch } = UPLOAD_ROUTES;

  test.each([createBatch, batchParts, completeBatch])(
    'every file arrives once after a lost response to %s',
    async (route) => {
      harness.server.dropNextResponse(route);

      const { ids, contents } = await uploadBacklog(10);

      expect(listUploadedContents(ids)).toEqual(contents);
      expect(harness.server.drive.files.size).toBe(10);
    },
  );

  test('a server without the batch routes gets the files one by one', async () => {
    harness.server.setHandler('post', '/upload-batches', () =>
      createErrorResponse(404, 'not_found'),
    );

    const { ids, contents } = await uploadBacklog(10);

    expect(listUploadedContents(ids)).toEqual(contents);
  });

  test('an unreachable server gets at most six batches', async () => {
    harness.disconnectServer();

    await uploadBacklog(1000);
    await advanceTime(600_000);

    expect(harness.server.listRequests(createBatch)).toHaveLength(6);
  });

  test('a restart during a batch resumes its files', async () => {
    const resumeParts = harness.server.uploads.stallParts();
    const { ids, contents } = await uploadBacklog(10);

    await harness.restartApp(resumeParts);

    expect(listUploadedContents(ids)).toEqual(contents);
  });
});

describe('pause and cancel', () => {
  async function interruptFirstUpload(action: 'pauseUploads' | 'cancelUploads') {
    const resumeParts = harness.server.uploads.stallParts();
    const { ids } = await uploadBacklog(10);
    harness.queue[action]([ids[0]!]);
    await advanceTime();
    resumeParts();
    await advanceTime();
    return ids[0]!;
  }

  test('a paused file stays paused while the rest of its batch arrives', async () => {
    const id = await interruptFirstUpload('pauseUploads');

    expect(harness.getUpload(id)?.state).toBe('paused');
    expect(harness.server.drive.files.size).toBe(9);
  });

  test('a cancelled file releases its quota while the rest of its batch arrives', async () => {
    await interruptFirstUpload('cancelUploads');

    expect(harness.server.uploads.reservedBytes).toBe(0);
    expect(harness.server.drive.files.size).toBe(9);
  });
});
