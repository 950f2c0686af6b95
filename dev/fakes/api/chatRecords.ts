import type { Chat, Citation, Message } from '@/lib/chat/types';

export function buildChat(fields: Partial<Chat> = {}): Chat {
  const now = new Date().toISOString();
  return {
    id: crypto.randomUUID(),
    title: '',
    preview: '',
    hubId: null,
    hubName: null,
    hubRemoved: false,
    createdAt: now,
    lastMessageAt: now,
    ...fields,
  };
}

/** Defaults to a complete answer. */
export function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    id: crypto.randomUUID(),
    chatId: 'chat',
    role: 'assistant',
    state: 'complete',
    phase: null,
    errorCode: null,
    text: '',
    attachments: [],
    attachmentFileIds: [],
    citations: [],
    deepThink: false,
    webSearch: false,
    searchQueries: [],
    webQuery: null,
    webSearchFailed: false,
    thinkingSeconds: null,
    truncated: false,
    noSource: false,
    coverage: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildCitation(fields: Partial<Citation> = {}): Citation {
  return {
    id: crypto.randomUUID(),
    messageId: 'answer',
    number: 1,
    kind: 'file',
    title: 'Office lease.pdf',
    fileId: 'lease',
    page: 7,
    url: null,
    snippet: 'Either party may terminate by giving six months’ written notice.',
    sheetRange: null,
    fileGone: false,
    ...fields,
  };
}

export function buildWebCitation(fields: Partial<Citation> = {}): Citation {
  return buildCitation({
    kind: 'web',
    title: 'Notice periods for commercial leases',
    url: 'https://example.com/leases',
    fileId: null,
    page: null,
    ...fields,
  });
}
