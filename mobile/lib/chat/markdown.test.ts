import { isNumericColumn, splitBlocks } from './markdown';

test.each([
  [['€ 2,800.00', '390,00 €', '-12 %'], true],
  [['EUR 1.234,56', '80 EUR [2]', '–'], true],
  [['30 June 2027', '12'], false],
  [['RE-2024/0815'], false],
  [['', '–'], false],
])('isNumericColumn(%j) is %s', (cellTexts, expected) => {
  expect(isNumericColumn(cellTexts)).toBe(expected);
});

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
  expect(splitBlocks('- [x] Sign\n- [ ] Pay', false)).toEqual(['- ☑\uFE0E Sign\n- ☐ Pay']);
});
