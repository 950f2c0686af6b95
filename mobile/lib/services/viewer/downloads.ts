import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { ApiError, createNetworkError, type ErrorCode } from '@/lib/api/errors';

import type { DownloadRequest } from './types';

const MAX_FILE_NAME_BYTES = 255;
const ERROR_CODES_BY_STATUS: Record<number, ErrorCode> = { 401: 'invalid_token', 404: 'not_found' };

/** Neither iOS nor Android backs up the cache directory. */
function getDownloadsDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** A Drive name has up to 255 characters, but the file systems count bytes. */
function truncateFileName(fileName: string): string {
  const extension = /\.\w{1,10}$/.exec(fileName)?.[0] ?? '';
  const stem = [...fileName.slice(0, fileName.length - extension.length)];
  const encoder = new TextEncoder();
  while (encoder.encode(stem.join('') + extension).length > MAX_FILE_NAME_BYTES) stem.pop();
  return stem.join('') + extension;
}

/** The native module reports an HTTP status only in the text of its error. */
function convertDownloadError(error: unknown): ApiError {
  const status = Number(/response has status:? (\d+)/.exec(String(error))?.[1]);
  if (!status) return createNetworkError(error);
  return new ApiError(ERROR_CODES_BY_STATUS[status] ?? 'internal_error', status);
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
    const file = await File.downloadFileAsync(url, new File(directory, randomUUID()), {
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
    // `rename` takes the name literally, whereas the constructor parses it as part of a URI.
    file.rename(truncateFileName(fileName));
    return file.uri;
  } catch (error) {
    deleteDirectory(directory);
    throw convertDownloadError(error);
  }
}

export function deleteDownload(uri: string): void {
  deleteDirectory(new File(uri).parentDirectory);
}

export function deleteAllDownloads(): void {
  deleteDirectory(getDownloadsDirectory());
}
