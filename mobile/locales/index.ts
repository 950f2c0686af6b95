import type { InitOptions } from 'i18next';

import { de } from './de';
import { en } from './en';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const translationOptions = {
  resources: { en: { translation: en }, de: { translation: de } },
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false, defaultVariables: { maxHubPageCount: 10_000 } },
} satisfies InitOptions;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
