import dayjs from 'dayjs';

import { formatBytes, formatDate, formatRelativeDate } from './formatting';
import { i18n } from './i18n';

beforeEach(() => i18n.changeLanguage('en-GB'));

test.each([
  [0, '0 B'],
  [86_200, '86 KB'],
  [999_999, '1 MB'],
  [2_140_000, '2.1 MB'],
  [50e9, '50 GB'],
])('%d bytes are shown as %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});

test('sizes follow the locale', async () => {
  await i18n.changeLanguage('de-AT');

  expect(formatBytes(2_140_000)).toBe('2,1 MB');
});

test('a date in another year includes the year', () => {
  expect(formatDate('2020-12-12T12:00:00')).toBe('12 Dec 2020');
});

test('the previous day is named', () => {
  expect(formatRelativeDate(dayjs().subtract(1, 'day').valueOf())).toBe('Yesterday');
});
