import { describeUpload } from './status';
import type { Upload } from './types';

const UPLOAD: Upload = {
  id: 'upload',
  folderId: 'root',
  name: 'Report.pdf',
  sizeBytes: 48e6,
  sentBytes: 29.8e6,
  state: 'uploading',
};

test.each<[Partial<Upload>, string]>([
  [{ remainingSeconds: 6 }, '29.8 of 48 MB · 6 s left'],
  [{ remainingSeconds: 170 }, '29.8 of 48 MB · 3 min left'],
  [{ remainingSeconds: 4800 }, '29.8 of 48 MB · 1 h 20 min left'],
  [{ sentBytes: 512_000 }, '512 KB of 48 MB'],
  [{ state: 'queued', sentBytes: 0 }, 'Queued · 48 MB'],
  [{ state: 'paused' }, 'Paused · 29.8 of 48 MB'],
  [{ state: 'failed', errorCode: 'quota_exceeded' }, 'Storage full'],
  [{ state: 'done' }, 'Uploaded · 48 MB'],
])('an upload with %j reads "%s"', (fields, expectedText) => {
  expect(describeUpload({ ...UPLOAD, ...fields }, true, 0).replace(/\s/g, ' ')).toBe(expectedText);
});

test('a waiting upload names the cause and the time of the retry', () => {
  const upload: Upload = { ...UPLOAD, state: 'queued', errorCode: 'server_storage_full' };

  expect(describeUpload(upload, true, 8)).toMatch(/^Server full · retry in\s8\ss$/);
});
