import { i18n } from '@/lib/i18n';

export type ExportFormat = 'pdf' | 'docx' | 'xlsx';

const MAX_STEM_LENGTH = 60;

/** Returns a name that every file system accepts. */
export function buildExportFileName(chatTitle: string, format: ExportFormat): string {
  const stem = [...chatTitle.replace(/[\s/\\:*?"<>|…]+/g, ' ')]
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[ .]+|[ .]+$/g, '');
  return `${stem || i18n.t('chat.answer')}.${format}`;
}
