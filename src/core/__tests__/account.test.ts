import * as fc from 'fast-check';

import { assignMethodKey } from '../account/assignMethodKey';
import { selectBanner } from '../account/banners';
import { getEntitlement } from '../account/entitlement';
import { validateFeedbackDraft } from '../account/feedbackForm';
import { spellAmount } from '../account/spokenAmount';
import { bannerUrlSchema } from '../contract/account';
import { INCOME_METHODS } from '../contract/shift';
import { DEFAULT_METHOD_KEYS } from '../shifts/methodKeys';
import { DAY_MS, MINUTE_MS, toInstant } from '../time';

const NOW = Date.parse('2027-01-08T12:00:00Z');

describe('getEntitlement', () => {
  const buildSource = ({ active = true, ageMs = 0, hasFailed = false }) => ({
    lastGoodCheck: { active, productId: null, expiresAt: null, checkedAt: NOW - ageMs },
    hasFailed,
  });

  test.each([
    ['active', 'exactly 7 days after the last good check', { ageMs: 7 * DAY_MS, hasFailed: true }],
    ['inactive', '1 ms after 7 days', { ageMs: 7 * DAY_MS + 1, hasFailed: true }],
    ['unknown', 'after 7 days while the check is running', { ageMs: 30 * DAY_MS }],
    ['inactive', 'with the clock set back a year', { ageMs: -365 * DAY_MS, hasFailed: true }],
    ['inactive', 'for a known non-subscriber before the check ends', { active: false }],
  ])('is %s %s', (expected, _description, source) => {
    expect(getEntitlement([buildSource(source)], NOW)).toBe(expected);
  });

  test('one active source is enough', () => {
    expect(getEntitlement([buildSource({ active: false }), buildSource({})], NOW)).toBe('active');
  });

  test.each([
    ['unknown', false],
    ['inactive', true],
  ])('is %s when a source was never checked and hasFailed is %s', (expected, hasFailed) => {
    const sources = [buildSource({ active: false }), { lastGoodCheck: null, hasFailed }];
    expect(getEntitlement(sources, NOW)).toBe(expected);
  });
});

describe('banners', () => {
  test('each banner gets a turn', () => {
    const banners = ['a', 'b', 'c'].map((id) => ({ id, expiresAt: null }));
    const ids = [0, 10, 20].map((minutes) => selectBanner(banners, NOW + minutes * MINUTE_MS).id);
    expect(ids.sort()).toEqual(['a', 'b', 'c']);
  });

  test('a cached banner is not selected after its expiry', () => {
    expect(selectBanner([{ id: 'a', expiresAt: toInstant(NOW) }], NOW)).toBeUndefined();
  });

  test.each([
    'http://example.com',
    'javascript:alert(1)',
    'tel:999',
    'flagfall://settings',
    'https:example.com',
    'https://bank.example@example.com',
    'https://example.com/a b',
  ])('the link %s is refused', (url) => {
    expect(bannerUrlSchema.safeParse(url).success).toBe(false);
  });

  test('the scheme is lower-cased, as Android requires', () => {
    expect(bannerUrlSchema.parse('HTTPS://example.com/A?b=@')).toBe('https://example.com/A?b=@');
  });
});

describe('validateFeedbackDraft', () => {
  test('accepts 2,000 characters from outside the Basic Multilingual Plane', () => {
    expect(validateFeedbackDraft({ category: 'bug', text: '𠝹'.repeat(2000) }).ok).toBe(true);
  });

  test.each([
    ['tooLong', 'x'.repeat(2001)],
    ['required', ' \n'],
  ])('reports %s', (problem, text) => {
    expect(validateFeedbackDraft({ category: 'bug', text }).problems).toEqual({ text: problem });
  });
});

describe('spellAmount', () => {
  test.each([
    [0, '零蚊', '0 dollars'],
    [0.2, '兩毫', '20 cents'],
    [1, '一蚊', '1 dollar'],
    [2.2, '兩個二', '2 dollars 20'],
    [12, '十二蚊', '12 dollars'],
    [29, '二十九蚊', '29 dollars'],
    [87.3, '八十七個三', '87 dollars 30'],
    [102.5, '一百零二個半', '102 dollars 50'],
    [110, '一百一十蚊', '110 dollars'],
    [1046.5, '一千零四十六個半', '1046 dollars 50'],
    [100_200, '十萬零二百蚊', '100200 dollars'],
  ])('%d is %s and %s', (amountHkd, cantonese, english) => {
    expect([spellAmount(amountHkd, 'zh-Hant'), spellAmount(amountHkd, 'en')]).toEqual([
      cantonese,
      english,
    ]);
  });

  test('no two amounts up to 2,000 dollars are spelled alike in Cantonese', () => {
    const texts = Array.from({ length: 20_001 }, (_, tenths) =>
      spellAmount(tenths / 10, 'zh-Hant'),
    );
    expect(new Set(texts).size).toBe(texts.length);
  });
});

test('any sequence of key changes leaves four different method keys', async () => {
  const change = fc.tuple(fc.nat(3), fc.constantFrom(...INCOME_METHODS));
  await fc.assert(
    fc.property(fc.array(change), (changes) => {
      let keys = DEFAULT_METHOD_KEYS.taxi;
      for (const [index, method] of changes) {
        keys = assignMethodKey(keys, keys[index], method);
        expect([keys[index], new Set(keys).size]).toEqual([method, 4]);
      }
    }),
  );
});
