import { computeChecksum } from '@/core/wallet/fps';

const encodeField = (tag, value) => `${tag}${String(value.length).padStart(2, '0')}${value}`;

/** A made-up FPS payload with a correct checksum. */
export function buildFpsPayload(options = {}) {
  const { identifier = 'hk.com.hkicl', fpsId = '1234567', isSingleUse, amount, name } = options;
  const body = [
    encodeField('00', '01'),
    encodeField('01', isSingleUse ? '12' : '11'),
    encodeField('26', encodeField('00', identifier) + encodeField('02', fpsId)),
    '520400005303344',
    amount ? encodeField('54', amount) : '',
    '5802HK5902NA6002HK',
    name ? encodeField('64', encodeField('00', 'ZH') + encodeField('01', name)) : '',
    '6304',
  ].join('');
  return body + computeChecksum(body);
}

/** Made up, in the shapes that receive money. */
export const PAYLOADS = {
  fps: buildFpsPayload({ name: '陳大文的士' }),
  payme: 'https://qr.payme.hsbc.com.hk/1/MadeUpForTests0123456',
  alipay: 'https://qr.alipay.com/fkx0madeupfortests01234',
  wechat: 'wxp://f2f0MadeUpForTests0123456789abcdefghijklmnopqrstuvwxyzABCDEFGH',
};

export const SPENDING_PAYLOAD = '134567890123456789';
