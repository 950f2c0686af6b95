import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { i18n, type LanguagePreference, resolveLocale } from '@/lib/i18n';

const useLanguageStore = create(
  persist<{ preference: LanguagePreference }>(() => ({ preference: 'system' }), {
    name: 'kastl.language',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useLanguagePreference(): LanguagePreference {
  return useLanguageStore((state) => state.preference);
}

export function setLanguagePreference(preference: LanguagePreference): void {
  useLanguageStore.setState({ preference });
}

/** Applies the chosen language, or the phone's. */
export function useLanguageSync(): void {
  const locale = resolveLocale(useLanguagePreference(), useLocales());
  useEffect(() => {
    if (i18n.language !== locale) void i18n.changeLanguage(locale);
  }, [locale]);
}
