export interface FpsCode {
  hasValidChecksum: boolean;
  isSingleUse: boolean;
  /** As the code writes it, which may have two decimals. */
  fixedAmount: string | null;
  /** The FPS ID, mobile number or e-mail address that is paid. */
  recipient: string | null;
}

const EMV_PREFIX = '000201';
const FPS_IDENTIFIER = 'hk.com.hkicl';
const TAGS = { initiation: '01', account: '26', amount: '54' };
const RECIPIENT_TAGS = ['02', '03', '04'];
const SINGLE_USE = '12';
const CHECKSUM_HEADER = '6304';
const CHECKSUM_LENGTH = 4;

/** Reads EMVCo tag-length-value fields, up to the first malformed one. */
function parseFields(text: string): Map<string, string> {
  const fields = new Map<string, string>();
  let index = 0;
  while (/^\d{4}$/.test(text.slice(index, index + 4))) {
    const end = index + 4 + Number(text.slice(index + 2, index + 4));
    fields.set(text.slice(index, index + 2), text.slice(index + 4, end));
    index = end;
  }
  return fields;
}

/** CRC-16/CCITT-FALSE of the UTF-8 bytes of `text`, as four upper-case hexadecimal digits. */
export function computeChecksum(text: string): string {
  let crc = 0xffff;
  for (const byte of new TextEncoder().encode(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(CHECKSUM_LENGTH, '0');
}

/** Null if `payload` is not an FPS code. */
export function parseFpsCode(payload: string): FpsCode | null {
  if (!payload.startsWith(EMV_PREFIX)) return null;
  const fields = parseFields(payload);
  const account = fields.get(TAGS.account);
  if (!account?.toLowerCase().includes(FPS_IDENTIFIER)) return null;

  const accountFields = parseFields(account);
  const checksum = computeChecksum(payload.slice(0, -CHECKSUM_LENGTH));
  const amount = fields.get(TAGS.amount) ?? '';
  return {
    hasValidChecksum: payload.toUpperCase().endsWith(CHECKSUM_HEADER + checksum),
    isSingleUse: fields.get(TAGS.initiation) === SINGLE_USE,
    fixedAmount: Number(amount) === 0 ? null : amount,
    recipient: RECIPIENT_TAGS.map((tag) => accountFields.get(tag)).find(Boolean) ?? null,
  };
}
