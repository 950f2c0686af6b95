import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import { type Draft, type DraftAttachment, EMPTY_DRAFT } from '@/lib/chat/drafts';
import type { Chat } from '@/lib/chat/types';
import type { RootStackParams } from '@/lib/routes';

import { useAccount, useSessionEnd } from './session';

const useDraftStore = create(
  persist<Record<string, Draft | undefined>>(() => ({}), {
    name: 'kastl.chatDrafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function buildDraftKey(
  userId: string,
  { chatId, hubId, attachmentFileIds }: RootStackParams['Chat'],
): string {
  return `${userId}/${chatId ?? hubId ?? attachmentFileIds?.join() ?? 'new'}`;
}

export function useDraftKey(target: RootStackParams['Chat']): string {
  return buildDraftKey(useAccount().userId, target);
}

export function useDraft(draftKey: string): Draft {
  return useDraftStore((drafts) => drafts[draftKey] ?? EMPTY_DRAFT);
}

/** Unlike `useDraft`, it does not render again when another field changes. */
export function useDraftField<Field extends keyof Draft>(
  draftKey: string,
  field: Field,
): Draft[Field] {
  return useDraftStore((drafts) => (drafts[draftKey] ?? EMPTY_DRAFT)[field]);
}

/** Omits the chats that never got a question, which have no title, unless they hold a draft. */
export function useStartedChats(chats: Chat[]): Chat[] {
  const { userId } = useAccount();
  return useDraftStore(
    useShallow((drafts) =>
      chats.filter(({ id, title }) => title || drafts[buildDraftKey(userId, { chatId: id })]),
    ),
  );
}

export function getDraft(draftKey: string): Draft {
  return useDraftStore.getState()[draftKey] ?? EMPTY_DRAFT;
}

/** Resets `messageId` unless `changes` sets it, because an edited draft is another message. */
export function updateDraft(draftKey: string, changes: Partial<Draft>): void {
  const draft = { ...getDraft(draftKey), messageId: undefined, ...changes };
  const hasContent =
    draft.text || draft.attachments.length > 0 || draft.deepThink || draft.webSearch;
  useDraftStore.setState({ [draftKey]: hasContent ? draft : undefined });
}

/** Skips the attachments that the draft already has. */
export function addDraftAttachments(draftKey: string, newAttachments: DraftAttachment[]): void {
  const { attachments } = getDraft(draftKey);
  const additions = newAttachments.filter(({ id }) =>
    attachments.every((other) => other.id !== id),
  );
  if (additions.length > 0) updateDraft(draftKey, { attachments: [...attachments, ...additions] });
}

/** Without `replacement`, the attachment is removed. */
export function replaceDraftAttachment(
  draftKey: string,
  attachmentId: string,
  replacement?: DraftAttachment,
): void {
  const draft = getDraft(draftKey);
  const attachments = draft.attachments.flatMap((attachment) =>
    attachment.id === attachmentId ? (replacement ?? []) : attachment,
  );
  const isSameFile = replacement?.id === attachmentId;
  updateDraft(draftKey, { attachments, messageId: isSameFile ? draft.messageId : undefined });
}

/** Clears the draft if it is still the message `messageId`. The modes stay as they are. */
export function clearSentDraft(draftKey: string, messageId: string): void {
  if (getDraft(draftKey).messageId === messageId)
    updateDraft(draftKey, { text: '', attachments: [] });
}

export function moveDraft(sourceKey: string, targetKey: string): void {
  useDraftStore.setState({ [sourceKey]: undefined, [targetKey]: getDraft(sourceKey) });
}

export function deleteDraft(draftKey: string): void {
  useDraftStore.setState({ [draftKey]: undefined });
}

export function deleteAllDrafts(): void {
  useDraftStore.setState({}, true);
}

/** Like queued uploads, drafts outlast an expired session, but not a sign-out. */
export function useDraftCleanup(): void {
  useSessionEnd((reason) => {
    if (reason !== 'expired') deleteAllDrafts();
  });
}
