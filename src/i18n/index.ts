import { createInstance, type i18n as I18n } from 'i18next';

import type { Locale } from '@/core/contract/profile';

import * as messages from './messages';

type Sections = typeof messages;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Section in keyof Sections]: Sections[Section]['en'] } };
  }
}

function collectLanguage(language: 'en' | 'zh'): { translation: Record<string, object> } {
  const sections = Object.entries(messages).map(([name, section]) => [name, section[language]]);
  return { translation: Object.fromEntries(sections) };
}

export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: false,
    resources: { en: collectLanguage('en'), 'zh-Hant': collectLanguage('zh') },
    initAsync: false,
    // React Native draws strings as text, so HTML escaping would only garble them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
