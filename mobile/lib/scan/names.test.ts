import { buildFileName } from './names';

test.each([
  [' Lease ', 'Lease.pdf'],
  ['Lease.PDF', 'Lease.pdf'],
  ['Müller 📎', 'Müller 📎.pdf'],
  ['2026/11', null],
  ['  ', null],
])('the name %j gives the file name %j', (name, expected) => {
  expect(buildFileName(name)).toBe(expected);
});
