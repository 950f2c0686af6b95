import { TASK_CHECKBOXES } from '@/lib/chat/markdownBlocks';

export type TaskState = keyof typeof TASK_CHECKBOXES;

export function parseTaskState(text: string): TaskState | null {
  if (text.startsWith(TASK_CHECKBOXES.open)) return 'open';
  return text.startsWith(TASK_CHECKBOXES.done) ? 'done' : null;
}

/** The list draws the checkbox of a task as an icon. */
export function removeCheckbox(text: string): string {
  const state = parseTaskState(text);
  return state ? text.slice(TASK_CHECKBOXES[state].length).trimStart() : text;
}
