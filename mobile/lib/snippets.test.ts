import { splitSnippet } from './snippets';

test('a highlight becomes its own segment', () => {
  expect(splitSnippet('The deposit is due.', [{ start: 4, end: 11 }])).toEqual([
    { text: 'The ', isHighlighted: false },
    { text: 'deposit', isHighlighted: true },
    { text: ' is due.', isHighlighted: false },
  ]);
});

test('long text before the first highlight is truncated at a word boundary', () => {
  const [leadingSegment] = splitSnippet(`${'clause '.repeat(20)}deposit`, [
    { start: 140, end: 147 },
  ]);

  expect(leadingSegment.text).toBe(`… ${'clause '.repeat(5)}`);
});
