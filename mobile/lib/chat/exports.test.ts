import { buildExportFileName } from './exports';

test.each([
  ['Miete 2026/27: "Büro"?', 'Miete 2026 27 Büro.pdf'],
  ['../notes…', 'notes.pdf'],
  ['📎'.repeat(100), `${'📎'.repeat(60)}.pdf`],
  ['???', 'Answer.pdf'],
])('the chat title %s gives the file name %s', (chatTitle, expected) => {
  expect(buildExportFileName(chatTitle, 'pdf')).toBe(expected);
});
