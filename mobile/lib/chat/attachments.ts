import type { ApiClient } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import { LANGUAGES } from '@/locales';

export const MAX_ATTACHMENT_COUNT = 5;
const MAX_ATTACHMENT_SIZE_BYTES = 100_000_000;
export const ATTACHMENT_MIME_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'image/jpeg',
  'image/png',
  'image/heic',
];

interface FileMetadata {
  mimeType: string;
  sizeBytes: number;
}

type FileErrorCode = 'attachment_unsupported' | 'attachment_too_large';

export function validateAttachment({ mimeType, sizeBytes }: FileMetadata): FileErrorCode | null {
  if (!ATTACHMENT_MIME_TYPES.includes(mimeType)) return 'attachment_unsupported';
  return sizeBytes > MAX_ATTACHMENT_SIZE_BYTES ? 'attachment_too_large' : null;
}

/** Returns at most `maxCount` valid files, and the reason if any other file was rejected. */
export function filterAttachments<File extends FileMetadata>(
  files: File[],
  maxCount: number,
): { acceptedFiles: File[]; errorCode: FileErrorCode | 'too_many_attachments' | null } {
  const validFiles = files.filter((file) => !validateAttachment(file));
  const countErrorCode = validFiles.length > maxCount ? 'too_many_attachments' : null;
  return {
    acceptedFiles: validFiles.slice(0, maxCount),
    errorCode: files.map(validateAttachment).find(Boolean) ?? countErrorCode,
  };
}

/** Returns the id of the folder for device attachments, whichever language it was created in. */
export async function findOrCreateAttachmentFolder(
  api: ApiClient,
  rootFolderId: string,
): Promise<string> {
  const names = LANGUAGES.map((lng): string => i18n.t('chat.attachmentFolder', { lng }));
  let cursor: string | null | undefined;
  do {
    const { items, nextCursor } = await api.get('/folders/{folder_id}/items', {
      path: { folder_id: rootFolderId },
      query: { kind: 'folder', cursor },
    });
    const folder = items.find((item) => names.includes(item.name));
    if (folder) return folder.id;
    cursor = nextCursor;
  } while (cursor);
  const { id } = await api.post('/folders', {
    body: {
      parentId: rootFolderId,
      name: i18n.t('chat.attachmentFolder'),
      conflictStrategy: 'rename',
    },
  });
  return id;
}

export function formatSkipReason(skipReason: Schemas['SkipReason'] | null): string | undefined {
  if (!skipReason) return undefined;
  return i18n.t(
    `chat.attachmentErrors.${skipReason === 'password_protected' ? skipReason : 'unreadable'}`,
  );
}

/** Returns why the assistant cannot use `file`. */
export function formatFileError(file: Schemas['FileResponse']): string | undefined {
  if (file.trashedAt) return i18n.t('chat.fileGone');
  const errorCode = validateAttachment(file);
  return errorCode
    ? i18n.t(`chat.attachmentErrors.${errorCode}`)
    : formatSkipReason(file.skipReason);
}
