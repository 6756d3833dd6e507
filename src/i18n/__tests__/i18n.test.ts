import { HOUR_MS, MINUTE_MS } from '@/core/time';

import { createI18n } from '..';
import { getFormats } from '../formats';
import * as messages from '../messages';

function listPluralKeys(tree, prefix) {
  return Object.entries(tree).flatMap(([key, value]) => {
    if (typeof value === 'object') return listPluralKeys(value, `${prefix}.${key}`);
    return key.endsWith('_other') ? [`${prefix}.${key.replace('_other', '')}`] : [];
  });
}

const PLURAL_KEYS = Object.entries(messages).flatMap(([name, { en }]) => listPluralKeys(en, name));

afterEach(() => jest.restoreAllMocks());

test.each(['en', 'zh-Hant'])(
  'every %s plural resolves without Intl.PluralRules, as on Hermes',
  (locale) => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
    const i18n = createI18n(locale);
    const isMissing = (key) => [0, 1, 2].some((count) => !i18n.exists(key, { count }));
    expect(PLURAL_KEYS).toContain('shifts.fareCount');
    expect(PLURAL_KEYS.filter(isMissing)).toEqual([]);
  },
);

test.each([
  ['en', '66,000 fares'],
  ['zh-Hant', '66,000 支旗'],
])('a count in %s has thousands separators', (locale, expected) => {
  expect(createI18n(locale).t('shifts.fareCount', { count: 66_000 })).toBe(expected);
});

test('a long duration has thousands separators', () => {
  expect(getFormats('en').formatDuration(3412 * HOUR_MS + 5 * MINUTE_MS)).toBe('3,412 h 5 min');
});
