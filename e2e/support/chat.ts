import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Schemas } from '@/lib/api/types';
import type { Chat, Message } from '@/lib/chat/types';

import { getButton } from './fixtures';
import { mockPages } from './pagination';
import type { TestAccount } from './TestAccount';

export async function openChatsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Chats' }).click();
}

/** `label` is the title of a chat, or the label of the New chat button. */
export async function openChat(page: Page, label: string): Promise<void> {
  await openChatsTab(page);
  await getButton(page, label).click();
}

export async function sendQuestion(page: Page, text: string): Promise<void> {
  await page.getByLabel('Your question').fill(text);
  await getButton(page, 'Send').click();
}

export async function createChat(account: TestAccount, title: string): Promise<Chat> {
  const { id } = await account.postJson<Chat>('/chats');
  return (await account.http.patch(`/chats/${id}`, { data: { title } })).json();
}

/** Resolves when the answer is complete. */
export async function askQuestion(
  account: TestAccount,
  chatId: string,
  text: string,
  attachmentFileIds: string[] = [],
): Promise<void> {
  const { assistantMessage } = await account.postJson<Schemas['MessagePair']>(
    `/chats/${chatId}/messages`,
    { id: randomUUID(), text, attachmentFileIds },
  );
  await account.http.get(`/messages/${assistantMessage.id}/stream`, { timeout: 0 });
}

/** Returns the messages of the most recent chat, newest first. */
export async function listLatestMessages(account: TestAccount): Promise<Message[]> {
  const chats = await account.getJson<Schemas['ChatPage']>('/chats');
  return (await account.getJson<Schemas['MessagePage']>(`/chats/${chats.items[0]?.id}/messages`))
    .items;
}

/** Serves `messages`, given oldest first, as the thread of every chat. */
export async function mockThread(page: Page, messages: Message[]): Promise<void> {
  await mockPages(page, '**/chats/*/messages?*', [...messages].reverse());
}
