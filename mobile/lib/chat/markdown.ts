import { i18n } from '@/lib/i18n';

import type { Citation, Message } from './types';

const MARKER_PATTERN = /\[(\d{1,3})\]/g;
const NUMBER_PATTERN = /^[^\p{L}\d]*(?:[A-Z]{3} ?)?\d[\d\s.,’']*(?:[^\p{L}\d]*|[A-Z]{3})$/u;

/** Returns text and citation numbers in alternation. No line can break in front of a marker. */
export function splitMarkers(text: string): (string | number)[] {
  return text
    .replace(/ (?=\[\d+\])/g, '\u00A0')
    .split(MARKER_PATTERN)
    .map((part, index) => (index % 2 === 0 ? part : Number(part)));
}

export function isNumericColumn(cellTexts: string[]): boolean {
  const values = cellTexts
    .map((text) => text.replace(MARKER_PATTERN, '').trim())
    .filter((text) => /[\p{L}\d]/u.test(text));
  return values.length > 0 && values.every((text) => NUMBER_PATTERN.test(text));
}

/** Returns null unless `url` is a valid http or https URL. */
export function parseWebHost(url: string): string | null {
  try {
    const { protocol, hostname } = new URL(url);
    return ['http:', 'https:'].includes(protocol) ? hostname.replace(/^www\./, '') : null;
  } catch {
    return null;
  }
}

function formatSourceLine({ number, title, page, url }: Citation): string {
  const location = url ?? (page && i18n.t('common.pageNumber', { page }));
  return `[${number}] ${[title, location].filter(Boolean).join(', ')}`;
}

/** Appends the sources, without which the markers would mean nothing outside the app. */
export function formatClipboardText({ text, citations }: Message): string {
  return `${text}\n\n${citations.map(formatSourceLine).join('\n')}`.trim();
}
