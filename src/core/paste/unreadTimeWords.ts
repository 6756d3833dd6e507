import { fragment, HAN, pattern } from './patterns';
import { MASKS, type Scanner } from './scanner';

const NUMERAL = fragment`[\d一二兩三四五六七八九十]`;

const DATE_WORDS = pattern`
  \d[-./ ]\d|${NUMERAL}[月日]|月${NUMERAL}|${NUMERAL}號 ?[${MASKS.date}${MASKS.clock}]|星期|禮拜|
  [今下][一二三四五六]|\b(?:the \d|sun\b|[t2]o?m{1,2}[oa]?r{1,2}(?:o?w|o)?\b)`;
const UNREAD_TEXT = pattern`[a-z\d]+|${HAN}+`;

const CLOCK_QUALIFIER = pattern`
  (?:[差欠].{1,4}|\bpast |\d to )${MASKS.clock}|
  ${MASKS.clock}[ (]{0,2}(?:\+ ?1(?!\d)|[過搭踏]${NUMERAL}|${NUMERAL}{1,3}(?:分|個字)|ish\b)`;
const SECOND_DATE = pattern`
  ${MASKS.date}(?:[至到或同、/-]?[一二三四五六日](?!${HAN})|[或、&-]\d)|\d[,、&或至-]${MASKS.date}`;
const SHIFT = pattern`(?:[早遲晏]|提前|延後|押後)${MASKS.other}|\bearlier\b`;
const CANCELLATION = pattern`取消|唔使(?:車|嚟|接)|不用(?:車|來|接)|\bcancel(?:led)?\b`;
const QUALIFIERS = [CLOCK_QUALIFIER, SECOND_DATE, SHIFT, CANCELLATION];

/**
 * Whether the text that no reader consumed may change the time that was read: 差十分八點 is not
 * 8:00, and a date in an unknown spelling is not today.
 */
export function hasUnreadTimeWords(scanner: Scanner, hasDate: boolean): boolean {
  const text = scanner.getText();
  if (QUALIFIERS.some((qualifier) => qualifier.test(text))) return true;
  if (hasDate) return false;
  return DATE_WORDS.test(text) || scanner.find(UNREAD_TEXT).some(({ label }) => label === 'date');
}
