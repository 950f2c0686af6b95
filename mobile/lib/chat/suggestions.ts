import { getFileType } from '@/lib/fileTypes';

import type { DraftAttachment } from './drafts';

/** The icon and the translation key of each suggested question. */
export const SUGGESTIONS_BY_SCOPE = {
  general: [
    ['mail-outline', 'reminder'],
    ['receipt-outline', 'invoice'],
    ['people-outline', 'agenda'],
  ],
  hub: [
    ['list-outline', 'overview'],
    ['calendar-outline', 'deadlines'],
    ['cash-outline', 'payments'],
  ],
  document: [
    ['list-outline', 'summary'],
    ['calendar-outline', 'deadlines'],
    ['cash-outline', 'payments'],
  ],
  spreadsheet: [
    ['calculator-outline', 'total'],
    ['calendar-outline', 'monthlyTotal'],
    ['trending-up-outline', 'maximum'],
  ],
} as const;

type QuestionScope = keyof typeof SUGGESTIONS_BY_SCOPE;

export function resolveQuestionScope(
  isHubChat: boolean,
  attachments: DraftAttachment[],
): QuestionScope {
  if (attachments.length === 0) return isHubChat ? 'hub' : 'general';
  const hasOnlySpreadsheets = attachments.every(
    ({ mimeType = null }) => getFileType(mimeType) === 'spreadsheet',
  );
  return hasOnlySpreadsheets ? 'spreadsheet' : 'document';
}
