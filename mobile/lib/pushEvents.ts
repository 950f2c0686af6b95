import type { Schemas } from '@/lib/api/types';

export const PUSH_EVENT_TYPES = [
  'hub_ready',
  'answer_ready',
  'ocr_done',
] as const satisfies Schemas['EventType'][];

/** The whole payload of a notification. It never holds a name or content. */
export interface PushEvent {
  type: (typeof PUSH_EVENT_TYPES)[number];
  id: string;
}

export function isPushEvent(payload: { type?: unknown; id?: unknown }): payload is PushEvent {
  return PUSH_EVENT_TYPES.some((type) => type === payload.type) && typeof payload.id === 'string';
}
