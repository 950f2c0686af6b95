import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Schemas } from '@/lib/api/types';
import { flattenPages } from '@/lib/cache/queryClient';

import type { Chat, Message } from './types';

type ChatPages = InfiniteData<Schemas['ChatPage']>;
type MessagePages = InfiniteData<Schemas['MessagePage']>;

export const CHAT_LIST_KEY = ['chats'];

export function buildChatKey(chatId: string | undefined): QueryKey {
  return ['chat', chatId];
}

export function buildMessagesKey(chatId: string | undefined): QueryKey {
  return ['messages', chatId];
}

export function findListedChat(
  queryClient: QueryClient,
  chatId: string | undefined,
): Chat | undefined {
  const data = queryClient.getQueryData<ChatPages>(CHAT_LIST_KEY);
  return data && flattenPages(data).find((chat) => chat.id === chatId);
}

export function invalidateChat(queryClient: QueryClient, chatId: string): Promise<unknown> {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: CHAT_LIST_KEY }),
    queryClient.invalidateQueries({ queryKey: buildChatKey(chatId) }),
  ]);
}

export function cacheNewChat(queryClient: QueryClient, chat: Chat): void {
  queryClient.setQueryData(buildChatKey(chat.id), chat);
  queryClient.setQueryData<MessagePages>(buildMessagesKey(chat.id), {
    pages: [{ items: [], nextCursor: null }],
    pageParams: [undefined],
  });
}

export function evictChat(queryClient: QueryClient, chatId: string): void {
  queryClient.setQueryData<ChatPages>(
    CHAT_LIST_KEY,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter((chat) => chat.id !== chatId),
        })),
      },
  );
  queryClient.removeQueries({ queryKey: buildChatKey(chatId) });
  queryClient.removeQueries({ queryKey: buildMessagesKey(chatId) });
}

/** Replaces the message with the same id, or inserts `message` as the newest one. */
function upsertMessage(data: MessagePages, message: Message): MessagePages {
  const isNew = flattenPages(data).every((item) => item.id !== message.id);
  const pages = data.pages.map((page, pageIndex) => {
    const items = page.items.map((item) => (item.id === message.id ? message : item));
    return { ...page, items: isNew && pageIndex === 0 ? [message, ...items] : items };
  });
  return { ...data, pages };
}

/** `messages` are ordered oldest first. */
export function cacheMessages(queryClient: QueryClient, chatId: string, messages: Message[]): void {
  const queryKey = buildMessagesKey(chatId);
  queryClient.setQueryData<MessagePages>(
    queryKey,
    (data) => data && messages.reduce(upsertMessage, data),
  );
  // A request that is already in flight would overwrite `messages` with their earlier state.
  void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
  void invalidateChat(queryClient, chatId);
}
