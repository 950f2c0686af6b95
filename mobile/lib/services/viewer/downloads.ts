import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { ApiError, createNetworkError, type ErrorCode } from '@/lib/api/errors';
import { deleteIfExists } from '@/lib/services/files';

import type { DownloadRequest } from './types';

const MAX_FILE_NAME_BYTES = 255;
const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = { 401: 'invalid_token', 404: 'not_found' };

/** Neither iOS nor Android backs up the cache directory. */
function getDownloadsDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

/** The file systems limit a name in bytes, not in characters, and Android refuses a backslash. */
function sanitizeFileName(fileName: string): string {
  const extension = /\.\w{1,10}$/.exec(fileName)?.[0] ?? '';
  const stem = [...fileName.slice(0, fileName.length - extension.length).replaceAll('\\', '-')];
  const encoder = new TextEncoder();
  while (encoder.encode(stem.join('') + extension).length > MAX_FILE_NAME_BYTES) stem.pop();
  return stem.join('') + extension;
}

/** The native module reports an HTTP status only in the text of its error. */
function convertDownloadError(error: unknown): ApiError {
  const status = Number(/HTTP (\d{3})/.exec(String(error))?.[1]);
  if (!status) return createNetworkError(error);
  return new ApiError(ERROR_CODES_BY_STATUS[status] ?? 'internal_error', status);
}

function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
}

export async function downloadFile({
  url,
  headers,
  fileName,
  signal,
  onProgress,
}: DownloadRequest): Promise<string> {
  const directory = new Directory(getDownloadsDirectory(), randomUUID());
  directory.create({ intermediates: true });
  try {
    // `File.downloadFileAsync` has a fixed read timeout of 10 seconds on Android. A task has 60.
    const task = File.createDownloadTask(url, new File(directory, randomUUID()), {
      headers,
      // An iOS background session waits for an unreachable server instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
    // On Android, a task that is cancelled between two reads never settles.
    const file = await Promise.race([task.downloadAsync(), waitForAbort(signal)]);
    if (!file) throw new Error('download was aborted');
    // `rename` takes the name literally, whereas the constructor parses it as part of a URI.
    file.rename(sanitizeFileName(fileName));
    return file.uri;
  } catch (error) {
    deleteIfExists(directory);
    throw convertDownloadError(error);
  }
}

export function deleteDownload(uri: string): void {
  deleteIfExists(new File(uri).parentDirectory);
}

export function deleteAllDownloads(): void {
  deleteIfExists(getDownloadsDirectory());
}
