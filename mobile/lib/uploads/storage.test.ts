import AsyncStorage from '@react-native-async-storage/async-storage';

import storedSample from '@dev/testing/uploadQueue.v1.json';
import { advanceTime, UploadQueueHarness } from '@dev/testing/UploadQueueHarness';

let harness: UploadQueueHarness;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await UploadQueueHarness.startHarness();
  // The keys of the stored sample contain this id.
  harness.server.auth.user.id = 'user';
  await harness.sessionManager.startSession(harness.server.auth.issueTokens());
  await harness.restartApp();
});

afterEach(() => jest.clearAllTimers());

function storeEntries(entries: [string, object][]) {
  return AsyncStorage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]));
}

test('a queue stored in version 1 opens and continues', async () => {
  const content = Buffer.from('data');
  await storeEntries(Object.entries(storedSample));
  harness.services.pickerCache.set('file:///cache/photo', content);
  harness.services.localCopies.set('uploading', {
    userId: 'user',
    content,
    modifiedAt: 1799570000000,
  });

  await harness.restartApp();

  const entries = harness.queue.repository.listUploads().map((upload) => [upload.id, upload]);
  expect(Object.fromEntries(entries)).toEqual({
    preparing: expect.objectContaining({ state: 'done', name: 'Photo.jpg' }),
    uploading: expect.objectContaining({ state: 'done', name: 'Scan.pdf' }),
    paused: expect.objectContaining({ state: 'paused', sentBytes: 16777216 }),
    failed: expect.objectContaining({ state: 'failed', errorCode: 'name_conflict' }),
    done: expect.objectContaining({ state: 'done', fileId: 'file' }),
  });
});

test('a copy that was imported just before a kill is used', async () => {
  const content = Buffer.from('data');
  await storeEntries(Object.entries(storedSample));
  harness.services.localCopies.set('preparing', { userId: 'user', content, modifiedAt: 1 });

  await harness.restartApp();

  expect(harness.getUploadedContent('preparing')).toEqual(content);
});

test('a restart keeps the 500 most recently finished uploads', async () => {
  const doneUpload = storedSample['kastl.uploads.v1.user.done'];
  await storeEntries(
    Array.from({ length: 501 }, (_, index) => [
      `kastl.uploads.v1.user.${index}`,
      { ...doneUpload, id: String(index), finishedAt: index },
    ]),
  );

  await harness.restartApp();

  expect(await AsyncStorage.getAllKeys()).toHaveLength(500);
  expect(harness.getUpload('0')).toBeUndefined();
});

test('a failed write is repeated with the next one', async () => {
  harness.queue.setOnline(false);
  const [firstId, secondId] = await harness.enqueueFiles(2);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));
  harness.queue.pauseUploads([firstId]);
  await advanceTime();

  harness.queue.pauseUploads([secondId]);
  await advanceTime();
  await harness.restartApp();

  expect(harness.getUpload(firstId)?.state).toBe('paused');
});
