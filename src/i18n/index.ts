import { createInstance, type i18n as I18n } from 'i18next';

import type { Locale } from '@/core/contract/profile';

import { formatCount } from './formats';
import * as messages from './messages';

type Sections = typeof messages;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Section in keyof Sections]: Sections[Section]['en'] } };
  }
}

/** Hermes has no `Intl.PluralRules`, and i18next then asks every language for `_one` at a count of 1. */
function addSingularForms(tree: object): object {
  const entries = Object.entries(tree).map(
    ([key, value]: [string, string | object]) =>
      [key, typeof value === 'string' ? value : addSingularForms(value)] as const,
  );
  const singularEntries = entries
    .filter(([key]) => key.endsWith('_other'))
    .map(([key, value]) => [key.replace(/_other$/, '_one'), value]);
  return Object.fromEntries([...singularEntries, ...entries]);
}

function collectLanguage(language: 'en' | 'zh'): { translation: object } {
  const sections = Object.entries(messages).map(([name, section]) => [name, section[language]]);
  return { translation: addSingularForms(Object.fromEntries(sections)) };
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
  i18n.services.formatter?.add('number', formatCount);
  return i18n;
}
