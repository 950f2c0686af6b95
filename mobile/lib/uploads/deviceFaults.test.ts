import { UPLOAD_ROUTES } from '@dev/fakes/api/FakeUploads';
import { advanceTime, FOUR_PARTS, UploadQueueHarness } from '@dev/testing/UploadQueueHarness';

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
    harness.server.dropNextResponse(UPLOAD_ROUTES.complete);
    const { id, content } = await harness.enqueueFile();

    await harness.restartApp(() => harness.services.localCopies.clear());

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
