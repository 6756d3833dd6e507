import type { BookingDetails } from '../contract/booking';
import { fromTenths, toTenths } from '../money';
import type { Duration } from './durations';
import { parseNumeral } from './numerals';
import { fragment, pattern } from './patterns';
import { AMBIGUOUS, getOnlyValue, type Reading } from './reading';
import { ANY_MASK, type Scanner, type Token } from './scanner';

const MIN_PRICE_HKD = 20;
const MAX_PRICE_HKD = 20_000;

interface Amount {
  /** An `extra` is a tip, toll or deposit. A range, a foreign sum or a share is `unusable`. */
  kind: 'total' | 'hourlyRate' | 'extra' | 'unusable';
  amountHkd: number;
}

interface Price extends Reading<number> {
  mode: BookingDetails['priceMode'];
}

const NUMBER = fragment`
  [\d一二兩三四五六七八九]?[百千](?:[零一二兩三四五六七八九十百]{1,5}(?![龍位個])|\d(?!\d))?|
  (?:\d{1,2},\d{3}|\d{1,5})(?:\.\d{1,2})?(?!\d)|[一二兩三四五六七八九](?=[舊嚿])`;
const PRICE_CUE = fragment`
  一口價|車[費資錢]|價[錢格]?|收費|費用|[實全]收|全包|總?共|合計|報價|收你?|[俾畀給]你?|
  \b(?:price|fare|total|fixed|flat rate|quoted?|budget|pay)(?: is| of)?`;
const CURRENCY_PREFIX = fragment`(?:hkd?|港[幣元紙])? ?\$|hkd|港[幣元紙]`;
const CURRENCY_SUFFIX = fragment`蚊|港[幣元紙]|元(?!朗)|塊錢?|hkd\b(?! ?\d)|dollars?\b|\$(?! ?\d)`;
const PER_HOUR = fragment`
  (?:[/每一]|/ ?1) ?個?(?:小時|鐘頭?)|/ ?(?:hour|hr|h)\b|(?:per|an) (?:hour|hr)\b|時租`;

const AMOUNT = pattern`
  (?<ratePrefix>${PER_HOUR} ?)?(?<cue>${PRICE_CUE}[ :]{0,2})?(?<prefix>${CURRENCY_PREFIX} ?)?
  (?<!\d[.:/]?)(?<number>${NUMBER})(?![:/]\d|[點折月號%])(?<multiplier>k\b|[舊嚿]水?)?
  (?<range> ?[-~至] ?\$?\d{3,4}(?!\d))?(?<suffix> ?${CURRENCY_SUFFIX})?(?<rateSuffix> ?${PER_HOUR})?`;
/** A number that stands alone after every other field has been read. */
const BARE_AMOUNT = pattern`
  (?<![\da-z+:./#-]|\+ )(?<number>[1-9]\d{1,2}[05]|[一二兩三四五六七八九]?[百千][一二三四五六七八九十]{0,2})
  (?<!^[百千])(?=$|[,。|)]| ?${ANY_MASK}| (?![a-z])|全包|包|得唔得| ?ok)`;

const EXTRA = fragment`
  貼士|小費|(?<!包|包埋|連|含|包括)(?:隧道費?|橋費|停車費|行李費?)|附加費|[訂按定]金|佣金?|回佣|超時|舉牌|
  \b(?:tips?|deposit|(?<!incl\w{0,5}\.? )tolls?|surcharge|extra|overtime|commission)`;
const EXTRA_BEFORE = pattern`(?:${EXTRA}|[+加減抽]|加多|加收|另收|多|plus)[ :]{0,2}$`;
const EXTRA_AFTER = pattern`^(?:${EXTRA}| (?:tips?|deposit|extra)\b)(?![另自實]|[ :]{0,2}[$\d])`;
const UNUSABLE_BEFORE = pattern`(?:人民幣|rmb|cny|usd?|nt|mop|[¥€£]|每[人位件]) ?$`;
const UNUSABLE_AFTER = pattern`
  ^ ?(?:人民幣|人仔|美[金元]|rmb|cny|usd|mop|[/每][人位件]|each|per (?:person|head|pax|bag))`;
const DISCOUNT = pattern`(?:\d\.?\d?|[五六七八九]{1,2}) ?折|\d\d?% ?off`;
const HOURLY_HIRE = pattern`包鐘|\bhourly\b`;

function classifyAmount({ groups, before, after }: Token): Amount['kind'] {
  if (EXTRA_BEFORE.test(before) || EXTRA_AFTER.test(after)) return 'extra';
  if (groups.range || UNUSABLE_BEFORE.test(before) || UNUSABLE_AFTER.test(after)) return 'unusable';
  return (groups.ratePrefix ?? groups.rateSuffix) ? 'hourlyRate' : 'total';
}

function parseAmountToken(token: Token): Amount | null {
  const { number = '', multiplier = '', prefix, suffix } = token.groups;
  const factor = /k/i.test(multiplier) ? 1000 : multiplier ? 100 : 1;
  const amountHkd = fromTenths(toTenths(parseNumeral(number) * factor));
  if (amountHkd >= MIN_PRICE_HKD && amountHkd <= MAX_PRICE_HKD) {
    return { kind: classifyAmount(token), amountHkd };
  }
  return (prefix ?? suffix) ? { kind: 'extra', amountHkd } : null;
}

/** The sums marked as money. They are read before times, so that $1200 is never noon. */
export function readAmounts(scanner: Scanner): Amount[] {
  return scanner.consume(AMOUNT, (token) => {
    const { cue, prefix, suffix, multiplier, ratePrefix, rateSuffix } = token.groups;
    const marker = cue ?? prefix ?? suffix ?? multiplier ?? ratePrefix ?? rateSuffix;
    return marker || token.label === 'price' ? parseAmountToken(token) : null;
  });
}

/** The price of the whole trip. */
export function resolvePrice(scanner: Scanner, amounts: Amount[], durations: Duration[]): Price {
  const hasDiscount = scanner.discard(DISCOUNT).length > 0;
  const isUnmarked = amounts.every(({ kind }) => kind === 'extra');
  const candidates = isUnmarked ? scanner.consume(BARE_AMOUNT, parseAmountToken) : amounts;
  const listAmounts = (kind: Amount['kind']): number[] =>
    candidates.filter((amount) => amount.kind === kind).map(({ amountHkd }) => amountHkd);

  const rates = listAmounts('hourlyRate');
  const hireMinutes = getOnlyValue(
    durations.flatMap(({ kind, minutes }) => (kind === 'length' && minutes >= 60 ? minutes : [])),
  );
  const total = getOnlyValue(listAmounts('total'));
  if (hasDiscount && candidates.length > 0) return { ...AMBIGUOUS, mode: 'none' };
  if (total !== null) {
    const isHourly =
      rates.length > 0 || hireMinutes !== null || HOURLY_HIRE.test(scanner.getText());
    const isDoubtful = isUnmarked || candidates.length > 1;
    return { value: total, isDoubtful, mode: isHourly ? 'hourly' : 'fixed' };
  }

  const rate = getOnlyValue(rates);
  if (rate !== null && hireMinutes !== null && hireMinutes <= 24 * 60) {
    const value = fromTenths(toTenths((rate * hireMinutes) / 60));
    return { value, isDoubtful: true, mode: 'hourly' };
  }
  return { ...AMBIGUOUS, isDoubtful: !isUnmarked, mode: 'none' };
}
