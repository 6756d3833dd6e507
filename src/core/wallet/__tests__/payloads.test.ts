import * as fc from 'fast-check';

import { buildFpsPayload, PAYLOADS, SPENDING_PAYLOAD } from '../../../../test/support/payloads';
import { computeChecksum, parseFpsCode } from '../fps';
import { detectScheme, findRefusal, selectPayloads } from '../payloads';

const UNKNOWN_PAYLOAD = 'https://shop.example/offer';

describe('an FPS code', () => {
  test('uses CRC-16/CCITT-FALSE, whose check value is 29B1', () => {
    expect(computeChecksum('123456789')).toBe('29B1');
  });

  test.each([
    [{}, { hasValidChecksum: true, isSingleUse: false, fixedAmount: null, recipient: '1234567' }],
    [{ name: '陳大文' }, { hasValidChecksum: true }],
    [{ identifier: 'HK.COM.HKICL' }, { hasValidChecksum: true }],
    [{ isSingleUse: true }, { isSingleUse: true }],
    [{ amount: '102.55' }, { fixedAmount: '102.55' }],
    [{ amount: '0.00' }, { fixedAmount: null }],
  ])('built with %j parses to %j', (options, expected) => {
    expect(parseFpsCode(buildFpsPayload(options))).toMatchObject(expected);
  });

  test('may write its checksum in lower case', () => {
    const payload = PAYLOADS.fps.replace(/.{4}$/, (checksum) => checksum.toLowerCase());
    expect(payload).not.toBe(PAYLOADS.fps);
    expect(findRefusal(payload)).toBeNull();
  });

  test('is never valid with one character changed', async () => {
    const indexes = fc.nat(PAYLOADS.fps.length - 1);
    await fc.assert(
      fc.asyncProperty(indexes, fc.constantFrom(...'0123456789xz.'), async (index, character) => {
        fc.pre(PAYLOADS.fps[index] !== character);
        const changed = PAYLOADS.fps.slice(0, index) + character + PAYLOADS.fps.slice(index + 1);
        expect(parseFpsCode(changed)?.hasValidChecksum).not.toBe(true);
      }),
    );
  });

  test('is refused when its end is replaced by arbitrary text', async () => {
    const lengths = fc.integer({ min: 32, max: PAYLOADS.fps.length - 8 });
    await fc.assert(
      fc.asyncProperty(lengths, fc.string({ unit: 'binary' }), async (length, text) => {
        expect(findRefusal(PAYLOADS.fps.slice(0, length) + text)).toBe('badChecksum');
      }),
    );
  });
});

test.each([
  ['https://qr.payme.hsbc.com.hk/1/abc', 'payme'],
  ['https://payme.hsbc/chan', 'payme'],
  ['HTTPS://QR.ALIPAY.COM/FKX01234', 'alipay'],
  ['https://qr.alipay.hk/2810', 'alipay'],
  ['https://render.alipay.hk/p/s/landing?url=qr.alipay.hk', 'alipay'],
  ['wxp://f2f0abc', 'wechat'],
  ['https://payapp.weixin.qq.com/qr/abc', 'wechat'],
  ['https://qr.alipay.com.example.net/abc', null],
  ['https://qr.alipay.com@example.net/abc', null],
  ['https://example.net/?https://payme.hsbc/chan', null],
  [buildFpsPayload({ identifier: 'sg.paynow' }), null],
])('the scheme of %s is %s', (payload, expected) => {
  expect(detectScheme(payload)).toBe(expected);
});

test.each([
  ['10', 18, 'spendingCode'],
  ['15', 18, 'spendingCode'],
  ['16', 18, null],
  ['25', 16, 'spendingCode'],
  ['30', 24, 'spendingCode'],
  ['28', 15, null],
  ['28', 25, null],
  ['77', 1024, null],
  ['77', 1025, 'tooLong'],
])('a number that starts %s and has %i digits is refused as %s', (prefix, length, expected) => {
  expect(findRefusal(prefix.padEnd(length, '0'))).toBe(expected);
});

describe('of the codes in a picture for the Alipay slot', () => {
  const { alipay, wechat, payme } = PAYLOADS;

  test.each([
    ['the one that fits is taken', [wechat, alipay, SPENDING_PAYLOAD], [alipay]],
    ['two that fit are both offered', [alipay, `${alipay}2`, wechat], [alipay, `${alipay}2`]],
    ['all are offered when none fits', [wechat, payme], [wechat, payme]],
    ['a code for spending is never offered', [wechat, SPENDING_PAYLOAD], [wechat]],
  ])('%s', (_title, payloads, expected) => {
    expect(selectPayloads(payloads, 'alipay')).toEqual({ ok: true, payloads: expected });
  });

  test('a code for spending is reported ahead of an unknown one', () => {
    expect(selectPayloads([UNKNOWN_PAYLOAD, SPENDING_PAYLOAD], 'alipay')).toEqual({
      ok: false,
      problem: 'spendingCode',
    });
  });
});
