import type { Schemas } from '@/lib/api/types';

// A row shows only the first lines of a snippet, and the first match must be among them.
const MAX_LEADING_CHARACTER_COUNT = 40;

interface SnippetSegment {
  text: string;
  isHighlighted: boolean;
}

function shortenLeadingText(text: string): string {
  if (text.length <= MAX_LEADING_CHARACTER_COUNT) return text;
  return `… ${text.slice(-MAX_LEADING_CHARACTER_COUNT).replace(/^\S*\s/, '')}`;
}

/** Splits `snippet` at the sorted, non-overlapping `highlights`. */
export function splitSnippet(
  snippet: string,
  highlights: Schemas['TextRange'][],
): SnippetSegment[] {
  const segments: SnippetSegment[] = [];
  let offset = 0;
  for (const { start, end } of highlights) {
    const precedingText = snippet.slice(offset, start);
    segments.push(
      {
        text: offset === 0 ? shortenLeadingText(precedingText) : precedingText,
        isHighlighted: false,
      },
      { text: snippet.slice(start, end), isHighlighted: true },
    );
    offset = end;
  }
  return [...segments, { text: snippet.slice(offset), isHighlighted: false }];
}
