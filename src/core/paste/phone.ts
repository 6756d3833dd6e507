import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { fragment, pattern } from './patterns';
import { chooseFirst, type Reading } from './reading';
import { MASKS, type Scanner, type Span, type Token } from './scanner';

const MIN_DIGIT_COUNT = 8;
const MAX_DIGIT_COUNT = 15;
/** Bounds the validation time on a text that is all numbers. */
const MAX_CANDIDATE_COUNT = 30;

const PHONE_CUE = fragment`電話|手機|手提|聯絡|致電|打|tel|phone|mobile|call|contact|whatsapp`;
const NUMBER_START = fragment`(?<![\d$+]|\d[:/.])`;
const COMPACT_DATE = fragment`20[2-9]\d[01]\d[0-3]\d`;

const INTERNATIONAL = pattern`
  (?:\(?\+|${NUMBER_START}(?:00(?=[1-9]\d{4}|85[23]|86)|\(?(?=(?:85[23]|86)\)?[ -]?\d{3})))
  \d{1,15}(?:[ ().-]{1,3}\d{1,12}){0,6}`;
const MAINLAND_MOBILE = pattern`${NUMBER_START}1[3-9]\d(?<gap>[ -]?)\d{4}\k<gap>\d{4}(?!\d)`;

/** Most certain first: in `2230 9123 4567`, the first eight digits are a valid landline too. */
const LOCAL_PATTERNS = [
  pattern`${NUMBER_START}(?!${COMPACT_DATE})[2-9]\d{7}(?!\d)`,
  pattern`(?=\d)(?<=${PHONE_CUE}[ .:]{0,2})[2-9]\d{3}[ -]\d{4}(?!\d)`,
  pattern`${NUMBER_START}[4-9]\d{3}[ .-]\d{4}(?!\d)`,
  pattern`${NUMBER_START}(?!2[0-3][0-5]\d[ -][0-2]\d[0-5]\d)[23]\d{3}[ -]\d{4}(?!\d)`,
];
/** The library also accepts longer service numbers, which would swallow a price after a phone. */
const OVERLONG_NUMBER = /^(?:85[23]\d{9}|861\d{11})/;
const DRIVER_CUE = pattern`(?:司機|客服|熱線|driver|hotline)(?:電話)?[ :]{0,2}$`;

interface Phone extends Span {
  number: string;
  isPassenger: boolean;
}

/** The longest valid number that `token` starts with: a time or a price may follow it. */
function parsePhone(token: Token, prefix: string): Phone | null {
  for (const group of Array.from(token.source.matchAll(/\d+/g)).reverse()) {
    const length = group.index + group[0].length;
    const digits = token.source.slice(0, length).replace(/\D/g, '').replace(/^00/, '');
    if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) continue;
    if (OVERLONG_NUMBER.test(digits)) continue;
    const parsed = parsePhoneNumberFromString(prefix + digits);
    if (parsed?.isValid()) {
      const isPassenger = !DRIVER_CUE.test(token.before);
      return { start: token.start, end: token.start + length, number: parsed.number, isPassenger };
    }
  }
  return null;
}

/** The first phone number, in E.164. */
export function readPhone(scanner: Scanner): Reading<string> {
  function consumePhones(phonePattern: RegExp, prefix: string): Phone[] {
    const phones = scanner
      .find(phonePattern)
      .slice(0, MAX_CANDIDATE_COUNT)
      .flatMap((token) => parsePhone(token, prefix) ?? []);
    scanner.maskSpans(phones, MASKS.phone);
    return phones;
  }

  const phones = [...consumePhones(INTERNATIONAL, '+'), ...consumePhones(MAINLAND_MOBILE, '+86')];
  // The tail of a mistyped foreign number must not be read as a local one.
  const invalidNumbers = scanner.consume(INTERNATIONAL, ({ source }) =>
    /^\(?\+(?!\d?[1-9]0 )[\d ()-]{9}/.test(source) ? source : null,
  );
  phones.push(...LOCAL_PATTERNS.flatMap((localPattern) => consumePhones(localPattern, '+852')));

  const { value, isDoubtful } = chooseFirst(
    phones
      .filter((phone) => phone.isPassenger)
      .sort((left, right) => left.start - right.start)
      .map((phone) => phone.number),
  );
  return { value, isDoubtful: isDoubtful || invalidNumbers.length > 0 };
}
