import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { Chat, Message } from '@/lib/chat/types';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { FakeChats } from '@dev/fakes/api/FakeChats';

import { pressButton, renderApp } from './renderApp';

export const SEND_ROUTE = 'post /chats/{chat_id}/messages';

interface ChatOptions {
  server?: FakeApiServer;
  chat?: Partial<Chat>;
  /** Without `answer` the chat is empty. */
  answer?: Partial<Message>;
}

/** Opens a stored chat titled "Lease". A streaming answer is connected when this resolves. */
export async function renderChat({ server = new FakeApiServer(), chat, answer }: ChatOptions = {}) {
  const chats = new FakeChats(server);
  chats.addChat({ id: 'chat', title: 'Lease', ...chat });
  if (answer) {
    chats.addMessage({ role: 'user', text: 'When can we leave?' });
    chats.addMessage({ id: 'answer', ...answer });
  }
  const { services } = await renderApp({
    server,
    route: { name: 'Chat', params: { chatId: 'chat' } },
  });
  await screen.findByRole('heading', { name: 'Lease' });
  if (answer) await screen.findByText('When can we leave?');
  if (answer?.state === 'streaming') await waitForStream(chats);
  return { server, services, chats };
}

export function waitForStream(chats: FakeChats) {
  return waitFor(() => expect(chats.answerStream.connectionCount).toBe(1));
}

export function getQuestionInput() {
  return screen.getByLabelText('Your question');
}

export async function typeQuestion(text: string) {
  await fireEventAsync.changeText(getQuestionInput(), text);
}

export async function sendQuestion(text: string) {
  await typeQuestion(text);
  await screen.findByRole('button', { name: 'Send', disabled: false });
  await pressButton('Send');
}
