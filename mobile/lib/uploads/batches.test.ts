import { randomBytes } from 'node:crypto';

import { sumValues } from '@/lib/numbers';
import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import { UPLOAD_ROUTES } from '@dev/fakes/api/FakeUploads';
import {
  advanceTime,
  FIRST_BACKOFF_MILLISECONDS,
  UploadQueueHarness,
} from '@dev/testing/UploadQueueHarness';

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

function listBatchFileCounts() {
  const requests = harness.server.listRequests(UPLOAD_ROUTES.batchParts);
  return requests.map(({ query }) => query.getAll('uploadIds').length);
}

function listUploadedContents(ids: string[]) {
  return ids.map((id) => harness.getUploadedContent(id));
}

describe('grouping', () => {
  test('each file of a batch arrives with its own bytes', async () => {
    const { ids, contents } = await uploadBacklog(10);

    expect(listBatchFileCounts()).toEqual([10]);
    expect(listUploadedContents(ids)).toEqual(contents);
  });

  test('six files are sent without a batch', async () => {
    await uploadBacklog(6);

    expect(harness.server.listRequests(UPLOAD_ROUTES.complete)).toHaveLength(6);
  });

  test('a batch holds at most 100 files', async () => {
    await uploadBacklog(230);

    expect(listBatchFileCounts().sort()).toEqual([100, 100, 30]);
  });

  test('the first batches hold at most 256 KiB', async () => {
    await uploadBacklog(8, 100_000);

    expect(listBatchFileCounts()).toEqual([2, 2, 2, 2]);
  });

  test('on a fast connection a batch grows to at most 8 MiB', async () => {
    await uploadBacklog(20, MEBIBYTE);

    expect(Math.max(...listBatchFileCounts())).toBe(8);
  });

  test('a running batch takes one slot', async () => {
    harness.server.uploads.stallParts();
    await uploadBacklog(10);

    const { id } = await harness.enqueueFile();

    expect(harness.getUpload(id)?.state).toBe('uploading');
  });

  test('at most three batches are in flight', async () => {
    harness.server.uploads.stallParts();

    await uploadBacklog(500);

    expect(listBatchFileCounts()).toHaveLength(3);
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
    expect(listBatchFileCounts()).toEqual([9]);
  });

  test('no byte is sent when the storage is full', async () => {
    harness.server.auth.user.storageQuotaBytes = 0;

    const { ids } = await uploadBacklog(10);

    expect(harness.getUpload(ids[9]!)?.errorCode).toBe('quota_exceeded');
    expect(listBatchFileCounts()).toEqual([]);
  });

  test('a refusal is shown before the rest of its batch is sent', async () => {
    harness.server.drive.addFile({ name: 'File 3.pdf' });
    harness.server.uploads.stallParts();

    const { ids } = await uploadBacklog(10);

    expect(harness.getUpload(ids[3]!)?.errorCode).toBe('name_conflict');
  });

  test('the files of a purged folder arrive in the root folder', async () => {
    const folder = harness.server.drive.addFolder({ name: 'Inbox' });
    const { ids } = await uploadBacklog(10, 10, (ids) => {
      harness.queue.repository.updateUploads(ids, { folderId: folder.id });
      harness.server.drive.folders.delete(folder.id);
    });

    expect(ids.filter((id) => harness.getUpload(id)?.isRelocated)).toEqual(ids);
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

  test('an unreachable server gets no further batch during backoff', async () => {
    harness.disconnectServer();
    await uploadBacklog(1000);
    const requestCount = harness.server.listRequests(createBatch).length;

    await advanceTime(600_000);

    expect(requestCount).toBeLessThan(25);
    expect(harness.server.listRequests(createBatch)).toHaveLength(requestCount);
  });

  test('batches continue when the server is reachable again', async () => {
    const reconnectServer = harness.disconnectServer();
    await uploadBacklog(600);

    reconnectServer();
    await advanceTime(FIRST_BACKOFF_MILLISECONDS);

    expect(sumValues(listBatchFileCounts())).toBeGreaterThan(550);
  });

  test('a failing batch route is not tried again before its backoff ends', async () => {
    harness.server.setHandler('put', '/upload-batches/parts', () =>
      createErrorResponse(500, 'internal_error'),
    );

    await uploadBacklog(100);

    expect(listBatchFileCounts()).toEqual([100]);
    expect(harness.server.drive.files.size).toBe(100);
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

  test('cancelling a backlog sends four requests to an unreachable server', async () => {
    harness.disconnectServer();
    const { ids } = await uploadBacklog(600);

    harness.queue.cancelUploads(ids);
    await advanceTime();

    expect(harness.server.listRequests(UPLOAD_ROUTES.cancel)).toHaveLength(4);
  });

  test('a cancelled backlog frees its local copies while the server is unreachable', async () => {
    harness.disconnectServer();
    const { ids } = await uploadBacklog(10);
    const localCopies = harness.services.openLocalCopies(harness.server.auth.user.id);

    harness.queue.cancelUploads(ids);
    await advanceTime();

    expect(await Promise.all(ids.map((id) => localCopies.getInfo(id)))).toEqual(
      ids.map(() => null),
    );
  });
});

describe('at 1 Mbit/s', () => {
  beforeEach(async () => {
    harness.limitBandwidth(125_000);
    await uploadBacklog(200, 100_000);
  });

  test('most of the bytes that were sent in a minute belong to finished files', async () => {
    await advanceTime(60_000);

    expect(harness.server.drive.files.size).toBeGreaterThan(60);
  });

  test('a small file overtakes the backlog within ten seconds', async () => {
    await advanceTime(20_000);
    const { id } = await harness.enqueueFile({ sizeBytes: 20_000 });

    await advanceTime(10_000);

    expect(harness.getUpload(id)?.state).toBe('done');
  });
});
