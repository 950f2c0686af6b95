import { randomBytes } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { UPLOAD_ROUTES } from '@dev/fakes/api/FakeUploads';
import { advanceTime, PART_SIZE_BYTES, UploadQueueHarness } from '@dev/testing/UploadQueueHarness';

let harness: UploadQueueHarness;

const listIds = () => harness.queue.repository.listUploads().map(({ id }) => id);
const faults = {
  dropPart: () => harness.server.uploads.dropNextPart(1),
  dropCreateResponse: () => harness.server.dropNextResponse(UPLOAD_ROUTES.create),
  dropPartResponse: () => harness.server.dropNextResponse(UPLOAD_ROUTES.part),
  dropCompleteResponse: () => harness.server.dropNextResponse(UPLOAD_ROUTES.complete),
  dropBatchCreateResponse: () => harness.server.dropNextResponse(UPLOAD_ROUTES.createBatch),
  dropBatchPartsResponse: () => harness.server.dropNextResponse(UPLOAD_ROUTES.batchParts),
  dropBatchCompleteResponse: () => harness.server.dropNextResponse(UPLOAD_ROUTES.completeBatch),
  stallFirstParts: () => setTimeout(harness.server.uploads.stallParts(), 3000),
  stallParts: () => setTimeout(harness.server.uploads.stallParts(2), 5000),
  expireUploads: () => harness.server.uploads.expireUploads(),
  expireToken: () => harness.server.auth.expireAccessToken(),
  restartApp: () => harness.restartApp(),
  setOffline: () => harness.queue.setOnline(false),
  pauseUploads: () => harness.queue.pauseUploads(listIds()),
  resumeUploads: () => harness.queue.resumeUploads(listIds()),
};

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.clearAllTimers());

test('every file arrives once and intact after any sequence of faults', async () => {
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

test('every file of a backlog arrives once and intact after any sequence of faults', async () => {
  const sizes = fc.array(fc.nat(20), { minLength: 7, maxLength: 20 });
  const step = fc.tuple(fc.constantFrom(...Object.keys(faults)), sizes, fc.nat(500));

  const property = fc.asyncProperty(fc.array(step, { minLength: 4 }), async (steps) => {
    jest.clearAllTimers();
    await AsyncStorage.clear();
    harness = await UploadQueueHarness.startHarness();
    harness.limitBandwidth(1000);
    const ids = [];
    const contents = [];
    for (const [faultName, fileSizes, delay] of steps) {
      await faults[faultName as keyof typeof faults]();
      const files = fileSizes.map((size) => ({ name: 'a.pdf', content: randomBytes(size) }));
      const pickedFiles = harness.services.setPickedFiles(files);
      ids.push(
        ...harness.queue.enqueueFiles(pickedFiles, {
          folderId: 'root',
          conflictStrategy: 'rename',
        }),
      );
      contents.push(...files.map(({ content }) => content));
      await advanceTime(delay);
    }
    harness.queue.setOnline(true);
    faults.resumeUploads();
    await advanceTime(600_000);

    expect(harness.server.drive.files.size).toBe(ids.length);
    expect(ids.map((id) => harness.getUploadedContent(id))).toEqual(contents);
  });
  await fc.assert(property, { seed: 1, numRuns: 25, endOnFailure: true });
});
