import dayjs from 'dayjs';

import { formatDateTime } from '@/lib/formatting';
import { i18n } from '@/lib/i18n';

import type { Chat } from './types';

export function formatChatTitle(chat: Chat | undefined): string {
  return chat?.title || i18n.t('chat.newChat');
}

function formatSectionTitle(timestamp: string): string {
  const dayCount = dayjs().startOf('day').diff(dayjs(timestamp).startOf('day'), 'day');
  if (dayCount <= 0) return i18n.t('common.today');
  if (dayCount === 1) return i18n.t('common.yesterday');
  if (dayCount <= 7) return i18n.t('chat.previousWeek');
  return formatDateTime(timestamp, { month: 'long', year: 'numeric' });
}

/** Inserts a title in front of each period. `chats` are ordered by last activity. */
export function insertSectionTitles(chats: Chat[]): (Chat | string)[] {
  const titles = chats.map((chat) => formatSectionTitle(chat.lastMessageAt));
  return chats.flatMap((chat, index) => {
    const title = titles[index];
    return title && title !== titles[index - 1] ? [title, chat] : [chat];
  });
}
