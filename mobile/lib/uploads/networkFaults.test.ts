import { UPLOAD_ROUTES } from '@dev/fakes/api/FakeUploads';
import {
  advanceTime,
  FIRST_BACKOFF_MILLISECONDS,
  FOUR_PARTS,
  UploadQueueHarness,
} from '@dev/testing/UploadQueueHarness';

let harness: UploadQueueHarness;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await UploadQueueHarness.startHarness();
});

afterEach(() => jest.clearAllTimers());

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
      harness.server.dropNextResponse(UPLOAD_ROUTES[step]);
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
