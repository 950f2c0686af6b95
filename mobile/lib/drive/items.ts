import type { Schemas } from '@/lib/api/types';
import { type FileType, getFileType } from '@/lib/fileTypes';
import { formatBytes } from '@/lib/formatting';
import { i18n } from '@/lib/i18n';

export type DriveFile = Schemas['FileResponse'];
export type DriveFolder = Schemas['FolderResponse'];
export type DriveItem = DriveFile | DriveFolder;
export type FolderDetails = Schemas['FolderDetailResponse'];
export type FolderReference = Schemas['FolderReference'];

export const MAX_NAME_LENGTH = 255;
const ABBREVIATION_PREFIX_LENGTH = 24;
const ABBREVIATION_SUFFIX_LENGTH = 12;

/** Returns null for the root folder and for an item in the trash. */
export function getParentId(item: DriveItem): string | null {
  return item.kind === 'folder' ? item.parentId : item.folderId;
}

export function getItemType(item: DriveItem): FileType {
  return item.kind === 'folder' ? 'folder' : getFileType(item.mimeType);
}

/** Returns the length of the name without a file's extension. */
export function getStemLength({ kind, name }: Pick<DriveItem, 'kind' | 'name'>): number {
  const dotIndex = name.lastIndexOf('.');
  return kind === 'file' && dotIndex > 0 ? dotIndex : name.length;
}

export function formatItemSize(item: DriveItem): string {
  return item.kind === 'folder'
    ? i18n.t('common.itemCount', { count: item.itemCount })
    : formatBytes(item.sizeBytes);
}

/** Shortens a long name in the middle, so that the sentence around it stays visible. */
export function abbreviateName(name: string): string {
  const characters = [...name];
  const omittedCount = characters.length - ABBREVIATION_PREFIX_LENGTH - ABBREVIATION_SUFFIX_LENGTH;
  if (omittedCount > 1) characters.splice(ABBREVIATION_PREFIX_LENGTH, omittedCount, '…');
  return characters.join('');
}

/** Returns the values of a message that names one item, or counts several. */
export function summarizeItems(items: { name: string }[]): { count: number; name: string } {
  return { count: items.length, name: abbreviateName(items[0]?.name ?? '') };
}
