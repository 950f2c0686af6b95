import type { fileTypeColors } from '@/constants/theme';

export type FileType = keyof typeof fileTypeColors;

const MIME_PATTERNS: [FileType, RegExp][] = [
  ['pdf', /^application\/pdf$/],
  ['image', /^image\//],
  ['spreadsheet', /spreadsheet|ms-excel|^text\/(csv|tab-separated-values)$/],
  ['presentation', /presentation|ms-powerpoint/],
  ['document', /wordprocessing|ms-?word|opendocument\.text|\/rtf$|^text\//],
];

export function getFileType(mimeType: string | null): FileType {
  return MIME_PATTERNS.find(([, pattern]) => pattern.test(mimeType ?? ''))?.[0] ?? 'other';
}
