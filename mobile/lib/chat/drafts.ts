const MAX_QUESTION_LENGTH = 8000;

export interface DraftAttachment {
  /** Whether `id` identifies a Drive file or an unfinished upload. */
  kind: 'file' | 'upload';
  id: string;
  name?: string;
  mimeType?: string;
}

export interface Draft {
  text: string;
  attachments: DraftAttachment[];
  deepThink: boolean;
  webSearch: boolean;
  /** The id of the last send attempt. A retry of the unchanged draft reuses it. */
  messageId?: string;
  /** The id of the chat that the first send attempt creates. Every retry reuses it. */
  chatId?: string;
}

export const EMPTY_DRAFT: Draft = { text: '', attachments: [], deepThink: false, webSearch: false };

/** Counts code points, as the server does. */
export function countExcessCharacters(text: string): number {
  return Math.max([...text.trim()].length - MAX_QUESTION_LENGTH, 0);
}

export function isDraftSendable({ text, attachments }: Draft): boolean {
  return (
    text.trim() !== '' &&
    countExcessCharacters(text) === 0 &&
    attachments.every((attachment) => attachment.kind === 'file')
  );
}
