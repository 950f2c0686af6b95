import { createInstance } from 'i18next';

import { translationOptions } from '@/locales';

import { resolveLocale } from './i18n';

const FRENCH = { languageCode: 'fr', regionCode: 'CH' };
const GERMAN = { languageCode: 'de', regionCode: 'AT' };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['system', [GERMAN], 'de-AT'],
  ['system', [FRENCH, GERMAN], 'de-CH'],
  ['system', [FRENCH], 'en-CH'],
  ['en', [GERMAN], 'en-AT'],
])('preference %s on a device with %j resolves to %s', (preference, deviceLocales, expected) => {
  expect(resolveLocale(preference, deviceLocales)).toBe(expected);
});

test('plurals work without Intl.PluralRules, which Hermes lacks', async () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const t = await createInstance().init({ ...translationOptions, lng: 'de-AT' });

  expect([1, 2].map((count) => t('common.pageCount', { count }))).toEqual(['1 Seite', '2 Seiten']);
});
