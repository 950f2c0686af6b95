import {
  type InfiniteData,
  noop,
  type QueryKey,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { ApiClient } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { buildOfflineOptions, cursorPageOptions, flattenPages } from '@/lib/cache/queryClient';
import { type AnswerEvent, applyAnswerEvent, readAnswerStream } from '@/lib/chat/answerStream';
import { buildMessagesKey, cacheMessages } from '@/lib/chat/cache';
import type { Chat, Message } from '@/lib/chat/types';

import { useIsForeground, useIsOnline } from './connectivity';
import { useApi } from './session';
import { showErrorToast } from './toasts';

const PAGE_SIZE = 40;
const PREFETCHED_CHAT_COUNT = 3;

/** Without `messageId` the query stays idle. */
export function useMessage(messageId: string | undefined): UseQueryResult<Message> {
  const api = useApi();
  return useQuery({
    queryKey: ['message', messageId],
    queryFn: messageId
      ? ({ signal }) =>
          api.get('/messages/{message_id}', { path: { message_id: messageId }, signal })
      : skipToken,
    // Regeneration keeps the id, so a result must not outlive its screen.
    gcTime: 0,
    meta: { invalidatedBy: [{ type: 'trash_changed' }] },
  });
}

function listOldestFirst(data: InfiniteData<Schemas['MessagePage']>): Message[] {
  return flattenPages(data).reverse();
}

type MessagesOptions = UseInfiniteQueryOptions<
  Schemas['MessagePage'],
  Error,
  Message[],
  QueryKey,
  string | undefined
>;

function buildMessagesOptions(api: ApiClient, chatId: string | undefined): MessagesOptions {
  return {
    queryKey: buildMessagesKey(chatId),
    queryFn: chatId
      ? ({ pageParam: cursor, signal }) =>
          api.get('/chats/{chat_id}/messages', {
            path: { chat_id: chatId },
            query: { cursor, limit: PAGE_SIZE },
            signal,
          })
      : skipToken,
    ...cursorPageOptions,
    // Citations and attachments say whether their file is in the trash.
    ...buildOfflineOptions({ type: 'chat_changed', id: chatId }, { type: 'trash_changed' }),
    select: listOldestFirst,
  };
}

/** The next page holds older messages. Without `chatId` the query stays idle. */
export function useMessages(chatId: string | undefined): UseInfiniteQueryResult<Message[]> {
  return useInfiniteQuery(buildMessagesOptions(useApi(), chatId));
}

/** Loads the first few of `chats` that are not cached, so that they also open offline. */
export function useThreadPrefetch(chats: Chat[] | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const { id } of chats?.slice(0, PREFETCHED_CHAT_COUNT) ?? []) {
      // After a failure, the thread loads when its chat is opened.
      queryClient
        .infiniteQuery({ ...buildMessagesOptions(api, id), staleTime: 'static' })
        .catch(noop);
    }
  }, [api, queryClient, chats]);
}

/** The mutation takes the id of the answer. `regenerate` also retries a failed answer. */
export function useAnswerMutation(
  action: 'stop' | 'regenerate',
): UseMutationResult<Message, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (messageId) =>
      api.post(`/messages/{message_id}/${action}`, { path: { message_id: messageId } }),
    onSuccess: (answer) => cacheMessages(queryClient, answer.chatId, [answer]),
    onError: showErrorToast,
  });
}

/**
 * Returns `cachedAnswer` with its stream applied. Only the final state is written to the cache,
 * so a token renders nothing but the calling component.
 */
export function useStreamedAnswer(cachedAnswer: Message): Message {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [streamedAnswer, setStreamedAnswer] = useState<Message | null>(null);
  const isStreaming = cachedAnswer.state === 'streaming';
  if (streamedAnswer && !isStreaming) setStreamedAnswer(null);

  const handleEvent = useEffectEvent((event: AnswerEvent) => {
    setStreamedAnswer((answer) => applyAnswerEvent(answer ?? cachedAnswer, event));
    if (event.type === 'state') cacheMessages(queryClient, cachedAnswer.chatId, [event.message]);
  });

  useEffect(() => {
    if (!isStreaming || !isOnline || !isForeground) return;
    const controller = new AbortController();
    void readAnswerStream(api, cachedAnswer.id, controller.signal, (event) => handleEvent(event));
    return () => controller.abort();
  }, [api, cachedAnswer.id, isStreaming, isOnline, isForeground]);

  return streamedAnswer ?? cachedAnswer;
}
