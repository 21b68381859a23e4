// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { formatMessageNumber } from '@kaurimi/core/i18n/formatMessageNumber';
import { type Language, resolveLanguage } from '@kaurimi/core/i18n/languages';
import { I18N_OPTIONS } from '@kaurimi/core/i18n/options';
import { en } from '@kaurimi/core/locales/en/index';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import { loadFonts } from '@/design/textStyles';

import { setDocumentLanguage } from './documentLanguage';

const LANGUAGE_STORAGE_KEY = 'kaurimi:language';

// Separate chunks on the web. On iOS and Android they are part of the bundle.
const MESSAGE_LOADERS: Record<Language, () => Promise<object>> = {
  en: async () => en,
  fr: async () => (await import('@kaurimi/core/locales/fr/index')).fr,
  hi: async () => (await import('@kaurimi/core/locales/hi/index')).hi,
  bn: async () => (await import('@kaurimi/core/locales/bn/index')).bn,
};

export const i18n = createInstance();
void i18n.init({ ...I18N_OPTIONS, lng: 'en', resources: { en: { translation: en } } });
i18n.services.formatter?.add('number', formatMessageNumber);

export async function changeLanguage(language: Language): Promise<void> {
  const [messages] = await Promise.all([MESSAGE_LOADERS[language](), loadFonts(language)]);
  i18n.addResourceBundle(language, 'translation', messages);
  await i18n.changeLanguage(language);
  setDocumentLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY);
  await changeLanguage(resolveLanguage(storedLanguage ?? getLocales()[0]?.languageTag));
}

export function getRegionalLocale(language: Language): string {
  const regionCode = getLocales().find((locale) => locale.languageCode === language)?.regionCode;
  return regionCode && /^[A-Z]{2}$/.test(regionCode) ? `${language}-${regionCode}` : language;
}
