import type { Locale } from '../contract/profile';
import { toTenths } from '../money';

const CHINESE_DIGITS = '零一二三四五六七八九';
const CHINESE_UNITS = [
  { size: 10_000, name: '萬' },
  { size: 1000, name: '千' },
  { size: 100, name: '百' },
  { size: 10, name: '十' },
];

function spellChineseInteger(value: number): string {
  const unit = CHINESE_UNITS.find(({ size }) => value >= size);
  if (!unit) return CHINESE_DIGITS.charAt(value);
  const head = spellChineseInteger(Math.floor(value / unit.size)) + unit.name;
  const remainder = value % unit.size;
  if (remainder === 0) return head;
  return head + (remainder < unit.size / 10 ? '零' : '') + spellChineseInteger(remainder);
}

/** In characters, because a speech engine may read digits one at a time. */
function spellCantoneseAmount(dollars: number, tenths: number): string {
  const spellCount = (count: number): string =>
    count === 2 ? '兩' : spellChineseInteger(count).replace(/^一十/, '十');
  if (tenths === 0) return `${spellCount(dollars)}蚊`;
  if (dollars === 0) return `${spellCount(tenths)}毫`;
  return `${spellCount(dollars)}個${tenths === 5 ? '半' : spellChineseInteger(tenths)}`;
}

function spellEnglishAmount(dollars: number, tenths: number): string {
  if (dollars === 0 && tenths > 0) return `${tenths * 10} cents`;
  const dollarsText = `${dollars} ${dollars === 1 ? 'dollar' : 'dollars'}`;
  return tenths === 0 ? dollarsText : `${dollarsText} ${tenths * 10}`;
}

/** The amount as a driver says it: `一百零二個半` or `102 dollars 50`. */
export function spellAmount(amountHkd: number, locale: Locale): string {
  const totalTenths = toTenths(amountHkd);
  const spell = locale === 'en' ? spellEnglishAmount : spellCantoneseAmount;
  return spell(Math.floor(totalTenths / 10), totalTenths % 10);
}
