import { fragment } from './patterns';

const DIGITS = '零一二三四五六七八九';
const UNITS: Partial<Record<string, number>> = { 十: 10, 百: 100, 千: 1000 };

/** 0 to 59, in Arabic or Chinese numerals. */
export const SMALL_NUMBER = fragment`
  \d{1,2}|(?:[二三四五]?十|[廿卅])[一二三四五六七八九]?|[零一二兩三四五六七八九]`;

/** Parses `1,200`, `廿三`, `三百零五`, and the spoken short forms `三百八` (380) and `千二`. */
export function parseNumeral(text: string): number {
  if (/^[\d,.]+$/.test(text)) return Number(text.replace(/,/g, ''));

  let total = 0;
  let digit = 0;
  let trailingUnit = 1;
  for (const character of text.replace('廿', '二十').replace('卅', '三十').replace(/兩/g, '二')) {
    const unit = UNITS[character];
    if (unit) {
      total += (digit || 1) * unit;
      digit = 0;
      trailingUnit = unit / 10;
    } else {
      digit = DIGITS.includes(character) ? DIGITS.indexOf(character) : Number(character);
      if (digit === 0) trailingUnit = 1;
    }
  }
  return total + digit * trailingUnit;
}
