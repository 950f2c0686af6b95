import { createContext } from 'react';

// `splitBlocks` puts this glyph in front of the text of a task.
const CHECKBOX_PATTERN = /^(☐|☑)\uFE0E? /;

export type TaskState = 'open' | 'done';

/** True inside a list item that draws its checkbox as an icon. */
export const IsTaskContext = createContext(false);

export function parseTaskState(text: string): TaskState | null {
  const glyph = CHECKBOX_PATTERN.exec(text)?.[1];
  if (!glyph) return null;
  return glyph === '☐' ? 'open' : 'done';
}

export function removeCheckbox(text: string): string {
  return text.replace(CHECKBOX_PATTERN, '');
}
