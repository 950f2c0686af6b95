import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { deleteIfExists } from '@/lib/services/files';

import type { LocalCopyStore } from './types';

/** A picker returns its own copy as a file URI, and the user's original as a content URI. */
function isTemporaryCopy(uri: string): boolean {
  return uri.startsWith('file:');
}

export async function discardPickedFile(uri: string): Promise<void> {
  if (isTemporaryCopy(uri)) deleteIfExists(new File(uri));
}

async function copyOriginal(contentUri: string, destination: File): Promise<void> {
  const original = new File(contentUri);
  const { lastModified, size } = original;
  // `File.copy` yields an empty file if a cloud provider streams the document through a pipe.
  await BlobUtil.fs.cp(contentUri, destination.uri);
  if (original.lastModified !== lastModified || destination.size < size) {
    throw new Error(`source of size=${size} changed or ended after size=${destination.size}`);
  }
}

export function openLocalCopies(userId: string): LocalCopyStore {
  // No absolute path is stored, because iOS moves the app's container on an update.
  const directory = new Directory(Paths.document, 'uploads', userId);
  const getCopy = (copyId: string): File => new File(directory, copyId);
  const getPartialCopy = (copyId: string): File => new File(directory, `${copyId}.partial`);

  async function createDirectory(): Promise<void> {
    directory.create({ intermediates: true, idempotent: true });
    // On Android, `allowBackup: false` in app.json excludes the whole app.
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
    }
  }

  return {
    importFile: async (copyId, sourceUri) => {
      await createDirectory();
      if (isTemporaryCopy(sourceUri)) return new File(sourceUri).move(getCopy(copyId));
      try {
        await copyOriginal(sourceUri, getPartialCopy(copyId));
        await getPartialCopy(copyId).move(getCopy(copyId));
      } finally {
        deleteIfExists(getPartialCopy(copyId));
      }
    },
    writeBytes: async (copyId, bytes) => {
      await createDirectory();
      getCopy(copyId).write(bytes);
    },
    getInfo: async (copyId) => {
      const copy = getCopy(copyId);
      return copy.exists ? { sizeBytes: copy.size, modifiedAt: copy.lastModified ?? 0 } : null;
    },
    readRange: async (copyId, offset, length) => {
      // `File.slice` would read the whole file into memory.
      const handle = getCopy(copyId).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    deleteCopy: async (copyId) => {
      deleteIfExists(getCopy(copyId));
      deleteIfExists(getPartialCopy(copyId));
    },
    deleteAllCopies: async () => deleteIfExists(directory),
  };
}
