import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPickerOptions, PickedFile } from './types';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

export async function pickDocuments(mimeTypes = ['*/*']): Promise<PickedFile[]> {
  // `copyToCacheDirectory` copies on the main thread, and iOS already hands over a copy.
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple: true,
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    mimeType: mimeType ?? UNKNOWN_MIME_TYPE,
    sizeBytes: size ?? 0,
  }));
}

/** The system picker needs no permission. At the default quality it does not re-encode. */
export async function pickPhotos({
  selectionLimit = 0,
  allowsVideos,
}: PhotoPickerOptions = {}): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: allowsVideos ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: true,
    selectionLimit,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    name: fileName ?? Paths.basename(uri),
    mimeType: mimeType ?? UNKNOWN_MIME_TYPE,
    sizeBytes: fileSize ?? 0,
  }));
}
