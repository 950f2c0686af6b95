import { isNumericColumn } from './markdown';

test.each([
  [['€ 2,800.00', '390,00 €', '-12 %'], true],
  [['EUR 1.234,56', '80 EUR [2]', '–'], true],
  [['30 June 2027', '12'], false],
  [['RE-2024/0815'], false],
  [['', '–'], false],
])('isNumericColumn(%j) is %s', (cellTexts, expected) => {
  expect(isNumericColumn(cellTexts)).toBe(expected);
});
