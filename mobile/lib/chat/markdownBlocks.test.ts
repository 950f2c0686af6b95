import fc from 'fast-check';

import { BlockSplitter, TASK_CHECKBOXES } from './markdownBlocks';

function splitBlocks(markdown: string, isStreaming: boolean) {
  return new BlockSplitter().splitBlocks(markdown, isStreaming);
}

test('an empty line inside a code block does not split it', () => {
  expect(splitBlocks('Text\n\n```\na\n\nb\n```', false)).toEqual(['Text', '```\na\n\nb\n```']);
});

test('an opening bold delimiter is hidden while streaming', () => {
  expect(splitBlocks('It costs **', true)).toEqual(['It costs ']);
});

test('asterisks in streaming code stay unchanged', () => {
  expect(splitBlocks('```\n2 ** 8', true)).toEqual(['```\n2 ** 8']);
});

test('a task list keeps the state of its checkboxes', () => {
  expect(splitBlocks('- [x] Sign\n- [ ] Pay', false)).toEqual([
    `- ${TASK_CHECKBOXES.done} Sign\n- ${TASK_CHECKBOXES.open} Pay`,
  ]);
});

test('text that arrives character by character gives the same blocks as the whole text', () => {
  const line = fc.constantFrom(
    ...['', '', 'Text', '# Title', '===', '---', '> Quote', '```', '    code'],
    ...['- Item', '  - Item', '12. Item', '  continued', '| a | b |', '| - | - |'],
  );
  const property = fc.property(fc.array(line, { minLength: 12 }), (lines) => {
    const markdown = lines.join('\n');
    const splitter = new BlockSplitter();
    for (let length = 0; length < markdown.length; length += 1) {
      splitter.splitBlocks(markdown.slice(0, length), true);
    }

    expect(splitter.splitBlocks(markdown, true)).toEqual(splitBlocks(markdown, true));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('replaced text keeps no earlier block', () => {
  const splitter = new BlockSplitter();
  splitter.splitBlocks('One\n\nTwo\n\nThree', true);

  expect(splitter.splitBlocks('Other', true)).toEqual(['Other']);
});
