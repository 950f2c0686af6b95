import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type Language, LANGUAGES, translationOptions } from '@/locales';

export type LanguagePreference = Language | 'system';

/** Returns a tag such as `de-AT`: a supported language with the device's region. */
export function resolveLocale(
  preference: LanguagePreference,
  deviceLocales: Pick<Locale, 'languageCode' | 'regionCode'>[],
): string {
  const deviceLanguage = deviceLocales
    .map((locale) => LANGUAGES.find((language) => language === locale.languageCode))
    .find(Boolean);
  const language = preference === 'system' ? (deviceLanguage ?? 'en') : preference;
  const regionCode = deviceLocales[0]?.regionCode;
  return regionCode ? `${language}-${regionCode}` : language;
}

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .init({ ...translationOptions, lng: resolveLocale('system', getLocales()) });
