import {
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { buildOfflineOptions, cursorPageOptions, flattenPages } from '@/lib/cache/queryClient';
import {
  buildChatKey,
  CHAT_LIST_KEY,
  evictChat,
  findListedChat,
  invalidateChat,
} from '@/lib/chat/cache';
import { formatChatTitle } from '@/lib/chat/chatList';
import type { Chat } from '@/lib/chat/types';
import type { MenuAction } from '@/lib/services/system/types';

import { buildDraftKey, deleteDraft } from './chatDrafts';
import { useIsOnline } from './connectivity';
import { showDialog } from './dialogs';
import { useAccount, useApi } from './session';
import { showErrorToast, showToast } from './toasts';

const MAX_TITLE_LENGTH = 120;
const DELETE_MUTATION_KEY = ['deleteChat'];

/** Omits the chats that are being deleted, so a failed deletion restores its row. */
export function useChats(): UseInfiniteQueryResult<Chat[]> {
  const api = useApi();
  const deletedChatIds = useMutationState({
    filters: { mutationKey: DELETE_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return useInfiniteQuery({
    queryKey: CHAT_LIST_KEY,
    queryFn: ({ pageParam: cursor, signal }) => api.get('/chats', { query: { cursor }, signal }),
    ...cursorPageOptions,
    ...buildOfflineOptions({ type: 'chat_changed' }, { type: 'hub_changed' }),
    select: (data) => flattenPages(data).filter((chat) => !deletedChatIds.includes(chat.id)),
  });
}

/** Without `chatId` the query stays idle. */
export function useChat(chatId: string | undefined): UseQueryResult<Chat> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildChatKey(chatId),
    queryFn: chatId
      ? ({ signal }) => api.get('/chats/{chat_id}', { path: { chat_id: chatId }, signal })
      : skipToken,
    initialData: () => findListedChat(queryClient, chatId),
    initialDataUpdatedAt: () => queryClient.getQueryState(CHAT_LIST_KEY)?.dataUpdatedAt,
    ...buildOfflineOptions({ type: 'chat_changed', id: chatId }, { type: 'hub_changed' }),
  });
}

/** Returns Rename and Delete. `onDelete` runs as soon as the user confirms. */
export function useChatMenuActions(chat: Chat, onDelete?: () => void): MenuAction[] {
  const { t } = useTranslation();
  const { api, userId } = useAccount();
  const queryClient = useQueryClient();
  const isDisabled = !useIsOnline();
  const deletion = useMutation({
    mutationKey: DELETE_MUTATION_KEY,
    mutationFn: (chatId: string) => api.delete('/chats/{chat_id}', { path: { chat_id: chatId } }),
    onSuccess: (_, chatId) => {
      evictChat(queryClient, chatId);
      deleteDraft(buildDraftKey(userId, { chatId }));
      showToast({ message: t('chat.deleted') });
    },
    onError: showErrorToast,
  });

  const renameChat = (): Promise<boolean> =>
    showDialog({
      title: t('chat.renameTitle'),
      inputLabel: t('chat.titleLabel'),
      confirmLabel: t('common.save'),
      initialValue: chat.title,
      maxLength: MAX_TITLE_LENGTH,
      submitValue: async (title) => {
        await api.patch('/chats/{chat_id}', { path: { chat_id: chat.id }, body: { title } });
        await invalidateChat(queryClient, chat.id);
      },
    });

  const deleteChat = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteMessage', { title: formatChatTitle(chat) }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    deletion.mutate(chat.id);
    onDelete?.();
  };

  return [
    {
      title: t('common.rename'),
      icon: { name: 'pencil-outline', symbol: 'pencil' },
      isDisabled,
      onSelect: () => void renameChat(),
    },
    {
      title: t('common.delete'),
      icon: { name: 'trash-outline', symbol: 'trash' },
      isDestructive: true,
      isDisabled,
      onSelect: () => void deleteChat(),
    },
  ];
}
