import type { Schemas } from '@/lib/api/types';
import type { Chat, Message } from '@/lib/chat/types';

import { buildChat, buildMessage } from './chatRecords';
import { FakeEventStream } from './FakeEventStream';
import { createErrorResponse, type FakeRouter } from './FakeRouter';

const STARTED_ANSWER: Partial<Message> = {
  state: 'streaming',
  phase: 'thinking',
  text: '',
  errorCode: null,
};

/** Chats without a model: a test writes the answers with `streamText` and `finishAnswer`. */
export class FakeChats {
  readonly chats = new Map<string, Chat>();
  /** Newest first. */
  readonly messages: Message[] = [];
  readonly answerStream = new FakeEventStream();

  constructor(router: FakeRouter) {
    router.setHandler('get', '/chats', () => ({
      items: [...this.chats.values()],
      nextCursor: null,
    }));
    router.setHandler(
      'post',
      '/chats',
      ({ body }) => this.chats.get(body.id ?? '') ?? this.addChat(body),
    );
    router.setHandler('get', '/chats/{chat_id}', ({ path }) => this.findChat(path.chat_id));
    router.setHandler('patch', '/chats/{chat_id}', ({ path, body }) =>
      Object.assign(this.findChat(path.chat_id), body),
    );
    router.setHandler(
      'delete',
      '/chats/{chat_id}',
      ({ path }) => void this.chats.delete(path.chat_id),
    );
    router.setHandler('get', '/chats/{chat_id}/messages', ({ path }) => ({
      items: this.messages.filter((message) => message.chatId === path.chat_id),
      nextCursor: null,
    }));
    router.setHandler('post', '/chats/{chat_id}/messages', ({ path, body }) =>
      this.storeQuestion(path.chat_id, body),
    );
    router.setHandler('get', '/messages/{message_id}', ({ path }) =>
      this.getMessage(path.message_id),
    );
    router.setHandler('get', '/messages/{message_id}/stream', ({ signal }) =>
      this.answerStream.createResponse(signal),
    );
    router.setHandler('get', '/messages/{message_id}/export', () => new ArrayBuffer(1));
    router.setHandler('post', '/messages/{message_id}/stop', ({ path }) =>
      Object.assign(this.getMessage(path.message_id), { state: 'stopped', phase: null }),
    );
    router.setHandler('post', '/messages/{message_id}/regenerate', ({ path }) =>
      Object.assign(this.getMessage(path.message_id), STARTED_ANSWER),
    );
  }

  addChat(fields?: Partial<Chat>): Chat {
    const chat = buildChat(fields);
    this.chats.set(chat.id, chat);
    return chat;
  }

  addMessage(fields: Partial<Message>): Message {
    const message = buildMessage(fields);
    this.messages.unshift(message);
    return message;
  }

  streamText(text: string, replace = false): void {
    const answer = this.getMessage(this.messages[0]?.id);
    answer.text = replace ? text : answer.text + text;
    this.sendEvent({ type: 'token', text, replace });
  }

  finishAnswer(fields?: Partial<Message>): void {
    const message = this.getMessage(this.messages[0]?.id);
    Object.assign(message, { state: 'complete', phase: null }, fields);
    this.sendEvent({ type: 'state', state: message.state, message });
    this.answerStream.closeConnections();
  }

  private sendEvent(event: Schemas['AnswerEvent']): void {
    this.answerStream.sendEvent(event, event.type);
  }

  private findChat(chatId: string): Chat | Response {
    return this.chats.get(chatId) ?? createErrorResponse(404, 'not_found');
  }

  private getMessage(messageId: string | undefined): Message {
    const message = this.messages.find(({ id }) => id === messageId);
    if (!message) throw new Error(`messageId=${messageId} does not exist`);
    return message;
  }

  private storeQuestion(
    chatId: string,
    question: Schemas['SendMessageRequest'],
  ): Schemas['MessagePair'] {
    return {
      userMessage: this.addMessage({ ...question, chatId, role: 'user' }),
      assistantMessage: this.addMessage({ ...STARTED_ANSWER, chatId }),
    };
  }
}
