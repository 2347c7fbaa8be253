import 'intl-pluralrules';

import { createInstance, type i18n, type ResourceLanguage } from 'i18next';

import { LANGUAGES, type Language } from '../domain/language';
import { MESSAGES } from './allMessages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof MESSAGES]: (typeof MESSAGES)[Area]['en'] } };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((code) => [code, collectMessages(code)])),
    initAsync: false,
    // Texts are rendered as plain text. Code that builds HTML escapes them itself.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function getLanguage(instance: i18n): Language {
  return instance.language === 'vi' ? 'vi' : 'en';
}

function collectMessages(language: Language): ResourceLanguage {
  const areas = Object.entries(MESSAGES).map(([area, messages]) => [area, messages[language]]);
  return { translation: Object.fromEntries(areas) };
}
