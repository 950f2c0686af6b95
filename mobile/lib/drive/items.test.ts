import { abbreviateName, getStemLength } from './items';

test('a long name keeps its start and its extension', () => {
  expect(abbreviateName(`${'📎'.repeat(200)}.pdf`)).toBe(
    `${'📎'.repeat(24)}…${'📎'.repeat(8)}.pdf`,
  );
});

test.each([
  ['file', 'Report 1.2.pdf', 'Report 1.2'],
  ['file', '.profile', '.profile'],
  ['folder', 'Version 1.2', 'Version 1.2'],
] as const)('the stem of the %s "%s" is "%s"', (kind, name, expectedStem) => {
  expect(name.slice(0, getStemLength({ kind, name }))).toBe(expectedStem);
});
