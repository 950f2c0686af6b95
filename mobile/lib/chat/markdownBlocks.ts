import { MarkedLexer, type Token } from 'react-native-marked';

// The invisible U+2063 tells these from a checkbox that the answer quotes from a form.
export const TASK_CHECKBOXES = { open: '☐\u2063', done: '☑\uFE0E\u2063' };
const TASK_PATTERN = /^(\s*(?:[-*+]|\d+[.)]) +)\[([ x])\](?= )/gim;
// An unfinished line can change earlier blocks: "-" underlines a heading, and "- a" starts a list.
const OPEN_BLOCK_COUNT = 3;

/** Closes bold text whose end has not arrived yet, so that its asterisks never appear. */
function closeBoldText({ type, raw }: Token): string {
  const isOpen = type !== 'code' && raw.split('**').length % 2 === 0;
  return isOpen ? `${raw.trimEnd()}**`.replace(/\*{4}$/, '') : raw;
}

/** react-native-marked drops a task's checkbox. U+FE0E selects the glyph instead of the emoji. */
function replaceCheckboxes(source: string): string {
  return source.replace(
    TASK_PATTERN,
    (_, bullet: string, state: string) => bullet + TASK_CHECKBOXES[state === ' ' ? 'open' : 'done'],
  );
}

/** Splits the text of one answer. While the text grows, only its end is parsed again. */
export class BlockSplitter {
  private closedTokens: Token[] = [];

  /** Returns the source of each top-level block. */
  splitBlocks(markdown: string, isStreaming: boolean): string[] {
    const tokens = isStreaming ? this.lexIncrementally(markdown) : MarkedLexer(markdown);
    const blocks = tokens.filter((token) => token.type !== 'space');
    const firstOpenBlock = blocks.at(-OPEN_BLOCK_COUNT);
    this.closedTokens = firstOpenBlock ? tokens.slice(0, tokens.indexOf(firstOpenBlock)) : [];
    return blocks.map((token) => {
      const source = isStreaming && token === blocks.at(-1) ? closeBoldText(token) : token.raw;
      return token.type === 'list' ? replaceCheckboxes(source) : source;
    });
  }

  private lexIncrementally(markdown: string): Token[] {
    const closedSource = this.closedTokens.map(({ raw }) => raw).join('');
    return markdown.startsWith(closedSource)
      ? [...this.closedTokens, ...MarkedLexer(markdown.slice(closedSource.length))]
      : MarkedLexer(markdown);
  }
}
