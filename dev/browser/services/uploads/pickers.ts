import mime from 'mime';

import type { FilePicker, PickedFile } from '@/lib/services/uploads/types';

/** By URI. Like a phone's cache, it does not outlast a restart. */
export const pickedFiles = new Map<string, File>();

function registerFile(file: File): PickedFile {
  const uri = `picked:${crypto.randomUUID()}`;
  pickedFiles.set(uri, file);
  const mimeType = file.type || (mime.getType(file.name) ?? 'application/octet-stream');
  return { uri, name: file.name, mimeType, sizeBytes: file.size };
}

function openFileChooser(acceptedTypes: string[] = []): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    multiple: true,
    hidden: true,
    accept: acceptedTypes.join(),
  });
  document.body.append(input);
  return new Promise((resolve) => {
    const closeChooser = (): void => {
      resolve(Array.from(input.files ?? [], registerFile));
      input.remove();
    };
    input.addEventListener('change', closeChooser);
    input.addEventListener('cancel', closeChooser);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  pickDocuments: openFileChooser,
  pickPhotos: ({ allowsVideos } = {}) =>
    openFileChooser(['image/*', '.heic', ...(allowsVideos ? ['video/*'] : [])]),
  discardPickedFile: async (uri) => void pickedFiles.delete(uri),
};
