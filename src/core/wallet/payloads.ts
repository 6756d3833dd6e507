import { parseFpsCode } from './fps';
import type { Scheme } from './qrCode';

const MAX_PAYLOAD_LENGTH = 1024;

/** In order of importance, for a picture whose codes are refused for different reasons. */
const REFUSALS = ['spendingCode', 'badChecksum', 'tooLong'] as const;
export type Refusal = (typeof REFUSALS)[number];

/** WeChat Pay's and Alipay's. Whoever scans one takes money from its owner. */
const SPENDING_PATTERNS = [/^1[0-5]\d{16}$/, /^(2[5-9]|30)\d{14,22}$/];

/** Each host ends at a slash, so that `qr.alipay.com.example.net` does not match. */
const LINK_PATTERNS: [Scheme, RegExp][] = [
  ['payme', /^https:\/\/(qr\.payme\.hsbc\.com\.hk|payme\.hsbc)\/./i],
  ['alipay', /^https:\/\/(qr|render)\.alipay\.(com|hk)\/./i],
  ['wechat', /^(wxp:\/\/|https:\/\/payapp\.weixin\.qq\.com\/qr)./i],
];

/** The scheme in which `payload` receives money, or null for an unknown shape. */
export function detectScheme(payload: string): Scheme | null {
  if (parseFpsCode(payload)) return 'fps';
  return LINK_PATTERNS.find(([, pattern]) => pattern.test(payload))?.[0] ?? null;
}

/** Why `payload` must not be stored, or null if it may be. */
export function findRefusal(payload: string): Refusal | null {
  if ([...payload].length > MAX_PAYLOAD_LENGTH) return 'tooLong';
  if (SPENDING_PATTERNS.some((pattern) => pattern.test(payload.trim()))) return 'spendingCode';
  return parseFpsCode(payload)?.hasValidChecksum === false ? 'badChecksum' : null;
}

/**
 * Narrows a picture's payloads to those that fit `slot`, or else to all that may be stored.
 * The driver chooses if more than one is left.
 */
export function selectPayloads(
  payloads: readonly string[],
  slot: Scheme,
): { ok: true; payloads: string[] } | { ok: false; problem: Refusal | 'noCode' } {
  const allowed = payloads.filter((payload) => findRefusal(payload) === null);
  const fitting = allowed.filter((payload) => detectScheme(payload) === slot);
  if (fitting.length > 0) return { ok: true, payloads: fitting };

  // A refusal says more than the offer of an unknown code, such as an advertisement beside it.
  const refusal = REFUSALS.find((reason) => payloads.map(findRefusal).includes(reason));
  if (refusal && !allowed.some(detectScheme)) return { ok: false, problem: refusal };
  return allowed.length > 0 ? { ok: true, payloads: allowed } : { ok: false, problem: 'noCode' };
}
