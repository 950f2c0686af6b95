import { summarizeUploads } from './summary';
import type { Upload } from './types';

function buildUpload(sentBytes: number, sizeBytes: number): Upload {
  return {
    id: 'upload',
    name: 'Scan.pdf',
    folderId: 'root',
    state: 'queued',
    sentBytes,
    sizeBytes,
  };
}

test('the progress of one file is its share of sent bytes', () => {
  expect(summarizeUploads([buildUpload(30, 100)]).progress).toBeCloseTo(0.3);
});

test('small files advance the progress although a large one has not started', () => {
  const uploads = [buildUpload(1, 1), buildUpload(1, 1), buildUpload(1, 1), buildUpload(0, 1e9)];

  expect(summarizeUploads(uploads).progress).toBeCloseTo(0.375);
});
