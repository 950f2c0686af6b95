import type { IconName } from '@/constants/icons';
import { formatRelativeDate, joinDetails } from '@/lib/formatting';
import { i18n } from '@/lib/i18n';

import { type DriveItem, formatItemSize } from './items';

export interface ItemWarning {
  label: string;
  icon: IconName;
}

/** Returns null unless the server is still reading the file. */
export function getProcessingLabel(item: DriveItem): string | null {
  if (item.kind === 'folder') return null;
  if (item.ocrState === 'pending') return i18n.t('drive.status.recognizingText');
  return item.indexState === 'pending' ? i18n.t('drive.status.processing') : null;
}

/** Returns why a document's text is unavailable. A video or an empty file gets no warning. */
export function getItemWarning(item: DriveItem): ItemWarning | null {
  if (item.kind === 'folder') return null;
  if (item.ocrState === 'failed')
    return { label: i18n.t('drive.status.recognitionFailed'), icon: 'warning' };
  switch (item.skipReason) {
    case null:
    case 'unsupported_type':
    case 'empty':
      return null;
    case 'password_protected':
      return { label: i18n.t('drive.status.passwordProtected'), icon: 'lock-closed' };
    default:
      return { label: i18n.t('drive.status.notSearchable'), icon: 'warning' };
  }
}

export function formatSizeAndDate(item: DriveItem): string {
  return joinDetails(formatItemSize(item), formatRelativeDate(item.modifiedAt));
}

export function formatItemSubtitle(item: DriveItem): string {
  const processingLabel = getProcessingLabel(item);
  if (processingLabel) return processingLabel;
  const hasRecognizedText = item.kind === 'file' && item.ocrState === 'done';
  return joinDetails(
    formatSizeAndDate(item),
    hasRecognizedText && i18n.t('drive.status.textRecognized'),
  );
}

/** Returns what a screen reader says in place of the item's badges and icons. */
export function formatItemState(item: DriveItem): string {
  return joinDetails(
    item.kind === 'folder' && item.isHub && i18n.t('drive.hub'),
    item.starred && i18n.t('drive.starredItem'),
    getItemWarning(item)?.label,
  );
}
