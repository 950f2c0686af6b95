import dayjs from 'dayjs';

import { MAX_NAME_LENGTH } from '@/lib/drive/items';
import { i18n } from '@/lib/i18n';

export const PDF_EXTENSION = '.pdf';
export const MAX_SCAN_NAME_LENGTH = MAX_NAME_LENGTH - PDF_EXTENSION.length;
const FORBIDDEN_CHARACTER_PATTERN = /[/\u0000-\u001f\u007f\ud800-\udfff\u202d\u202e]/u;

/** The date is in ISO order in every language, so that scans sort chronologically by name. */
export function buildDefaultName(): string {
  return i18n.t('scan.save.defaultName', { timestamp: dayjs().format('YYYY-MM-DD HH.mm') });
}

/** Returns null for a name that the server would refuse once the scan is already queued. */
export function buildFileName(name: string): string | null {
  const stem = name.trim().replace(/\.pdf$/i, '');
  return stem && !FORBIDDEN_CHARACTER_PATTERN.test(stem) ? stem + PDF_EXTENSION : null;
}
