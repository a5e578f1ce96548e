import './plural-rules';
import { LANGUAGES, type Language } from '@latchway/shared/contracts/vocabulary';
import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import english from './languages/en';

export { useTranslation } from 'react-i18next';

/** Each in its own words, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
};

const CHOICE_KEY = 'latchway.language';

// Each is a file of its own in the web build, fetched only by those who read it.
const translations = {
  fr: () => import('./languages/fr'),
  es: () => import('./languages/es'),
  de: () => import('./languages/de'),
  it: () => import('./languages/it'),
  pt: () => import('./languages/pt'),
};

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: english },
  initAsync: false,
  // React shows values as text already.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const t = (key: string, values: Record<string, unknown> = {}): string => i18n.t(key, values);

export const currentLanguage = (): Language => i18n.language as Language;

const isLanguage = (code: string | null): code is Language => LANGUAGES.includes(code as Language);

async function showLanguage(language: Language): Promise<void> {
  if (language !== 'en') {
    const { default: catalogue } = await translations[language]();
    for (const [namespace, texts] of Object.entries(catalogue)) {
      i18n.addResourceBundle(language, namespace, texts);
    }
  }
  dayjs.locale(language);
  if (typeof document !== 'undefined') document.documentElement.lang = language;
  await i18n.changeLanguage(language);
}

/** Shows the language chosen on this device, or else the first of the device's that we speak. */
export async function restoreLanguage(): Promise<void> {
  const wanted = [
    await AsyncStorage.getItem(CHOICE_KEY),
    ...getLocales().map((locale) => locale.languageCode),
  ];
  await showLanguage(wanted.find(isLanguage) ?? 'en');
}

export async function chooseLanguage(language: Language): Promise<void> {
  await showLanguage(language);
  await AsyncStorage.setItem(CHOICE_KEY, language);
}
