import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { ApiError, hasErrorCode } from '@/lib/api/errors';
import { cacheMessages, cacheNewChat } from '@/lib/chat/cache';
import type { Draft } from '@/lib/chat/drafts';
import type { Message } from '@/lib/chat/types';

import {
  buildDraftKey,
  clearSentDraft,
  getDraft,
  moveDraft,
  updateDraft,
  useDraftField,
} from './chatDrafts';
import { useAccount } from './session';

export type PendingQuestion = Required<Draft>;

interface QuestionSenderOptions {
  chatId: string | undefined;
  hubId: string | undefined;
  draftKey: string;
  messages: Message[];
  onChatCreated: (chatId: string) => void;
}

interface QuestionSender {
  /** The draft is kept until the server has stored it. */
  sendDraft: () => void;
  pendingQuestion: PendingQuestion | null;
  /** The failure of the last attempt, until the draft is edited. */
  error: Error | null;
}

export function useQuestionSender({
  chatId,
  hubId,
  draftKey,
  messages,
  onChatCreated,
}: QuestionSenderOptions): QuestionSender {
  const { api, userId } = useAccount();
  const queryClient = useQueryClient();
  const messageId = useDraftField(draftKey, 'messageId');
  const isStored = messages.some((message) => message.id === messageId);

  // A question whose response was lost still arrives with the next reload of the thread.
  useEffect(() => {
    if (messageId && isStored) clearSentDraft(draftKey, messageId);
  }, [draftKey, messageId, isStored]);

  async function createChat(id: string): Promise<string> {
    const chat = await api.post('/chats', { body: { id, hubId } });
    cacheNewChat(queryClient, chat);
    moveDraft(draftKey, buildDraftKey(userId, { chatId: id }));
    onChatCreated(id);
    return id;
  }

  async function sendQuestion({
    messageId: id,
    chatId: newChatId,
    attachments,
    ...fields
  }: PendingQuestion): Promise<void> {
    const targetChatId = chatId ?? (await createChat(newChatId));
    const attachmentFileIds = attachments.map((attachment) => attachment.id);
    try {
      const { userMessage, assistantMessage } = await api.post('/chats/{chat_id}/messages', {
        path: { chat_id: targetChatId },
        body: { ...fields, id, attachmentFileIds },
      });
      cacheMessages(queryClient, targetChatId, [userMessage, assistantMessage]);
    } catch (error) {
      const isAttachmentMissing = attachments.length > 0 && hasErrorCode(error, 'not_found');
      throw isAttachmentMissing ? new ApiError('attachment_missing', 404) : error;
    }
    clearSentDraft(buildDraftKey(userId, { chatId: targetChatId }), id);
  }

  const { mutate, variables, isPending, error } = useMutation({ mutationFn: sendQuestion });

  function sendDraft(): void {
    const draft = getDraft(draftKey);
    const question = {
      ...draft,
      chatId: chatId ?? draft.chatId ?? randomUUID(),
      messageId: draft.messageId ?? randomUUID(),
    };
    updateDraft(draftKey, question);
    mutate(question);
  }

  const isListed = messages.some((message) => message.id === variables?.messageId);
  return {
    sendDraft,
    pendingQuestion: isPending && !isListed ? variables : null,
    error: messageId ? error : null,
  };
}
