import { createErrorResponse } from '@dev/fakes/api/FakeRouter';
import {
  advanceTime,
  FIRST_BACKOFF_MILLISECONDS,
  FOUR_PARTS,
  UploadQueueHarness,
} from '@dev/testing/UploadQueueHarness';

const PART_PATH = '/uploads/{upload_id}/parts/{part_index}';

let harness: UploadQueueHarness;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await UploadQueueHarness.startHarness();
});

afterEach(() => jest.clearAllTimers());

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
  harness.server.dropNextResponse('post /auth/refresh');

  harness.server.auth.expireAccessToken();
  resumeParts();
  await advanceTime(FIRST_BACKOFF_MILLISECONDS);

  expect(harness.getUploadedContent(id)).toEqual(content);
});
