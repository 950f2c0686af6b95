import type { ApiClient } from '@/lib/api/client';
import { isTransientError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { computeBackoffDelay, waitForDelay } from '@/lib/timing';

import type { Message } from './types';

export type AnswerEvent = Schemas['AnswerEvent'];

export function applyAnswerEvent(answer: Message, event: AnswerEvent): Message {
  switch (event.type) {
    case 'status':
      return { ...answer, ...event };
    case 'token':
      return { ...answer, text: event.replace ? event.text : answer.text + event.text };
    case 'state':
      return event.message;
    default:
      // The `state` event follows the `citation` events immediately and repeats them.
      return answer;
  }
}

/** Reconnects with backoff until the `state` event, a permanent error, or until `signal` aborts. */
export async function readAnswerStream(
  api: ApiClient,
  messageId: string,
  signal: AbortSignal,
  listener: (event: AnswerEvent) => void,
): Promise<void> {
  let failureCount = 0;
  let isFinished = false;
  const onEvent = ({ data }: { data: string }): void => {
    const event = JSON.parse(data) as AnswerEvent;
    failureCount = 0;
    isFinished = event.type === 'state';
    listener(event);
  };
  while (!signal.aborted) {
    try {
      await api.readStream('/messages/{message_id}/stream', {
        path: { message_id: messageId },
        signal,
        onEvent,
      });
    } catch (error) {
      if (!isTransientError(error)) return;
      failureCount += 1;
    }
    if (isFinished) return;
    await waitForDelay(computeBackoffDelay(failureCount), signal);
  }
}
