import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';

import { DEFAULT_SORTING, SORTINGS, sortItems } from './sorting';

const { drive } = new FakeApiServer();

test.each([
  ['numbers by value', ['Scan 2.pdf', 'Scan 10.pdf']],
  ['umlauts with their base letter', ['Öl.pdf', 'Post.pdf']],
  ['without regard to case', ['angebot.pdf', 'Brief.pdf']],
])('names sort %s', (_description, expectedNames) => {
  const items = expectedNames.map((name) => drive.addFile({ name })).reverse();

  expect(sortItems(items, DEFAULT_SORTING).map(({ name }) => name)).toEqual(expectedNames);
});

test.each(SORTINGS)('folders precede files when sorted by $sort, $order', (sorting) => {
  const items = [drive.addFile({ name: 'A.pdf' }), drive.addFolder({ name: 'B' })];

  expect(sortItems(items, sorting).map(({ kind }) => kind)).toEqual(['folder', 'file']);
});
