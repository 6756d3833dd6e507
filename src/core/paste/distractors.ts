import { fragment, HAN, pattern } from './patterns';
import { ADDRESS_NUMBER, type Scanner } from './scanner';

const COUNT = fragment`(?<![\d:/.$a-z])\d{1,2}|[一二兩三四五六七八九十幾]`;
const ENGLISH_COUNT = fragment`(?<![\d:/.$])\b(?:\d{1,2}|one|two|three|four|five|six|seven)`;

const HEAD_OR_BAG_COUNT = pattern`
  (?:一?共|有)?${COUNT} ?大 ?${COUNT} ?[細小](?:朋友|童|孩)?(?:喼|行李)?|
  (?:一?共|有|帶)?${COUNT} ?(?:
    [個件位名隻]?[大中細小]?(?:行李箱?|手提行李|喼|箱子?|gip|篋)|
    [個位名]?(?:[大成老]?人|乘客|客人?|小朋友|小童|小孩|細路|長者|bb)|位|件|[隻只][狗貓]
  )(?:車(?![費資錢]))?|
  [五六七567]座(?:商務)?車|(?:行李|喼) ?[x×] ?\d|
  ${ENGLISH_COUNT} ?(?:(?:big|large|small) )?
  (?:pax|ppl|people|persons?|passengers?|adults?|kids?|child(?:ren)?|of us|bags?|luggages?|
    (?:suit)?cases?|pcs|-?seater)\b`;

const PLATE = pattern`
  (?:車牌(?:號碼?)?|車號|\b(?:licen[cs]e )?plate(?: no\.?| number)?|\bcar no\.?)
  (?: is|[係是])?[ :]{0,2}[a-z]{0,2} ?\d{1,4}`;

const REFERENCE_NUMBER = pattern`
  (?:訂單(?:編?號)?|單號|(?<!航班)編號|驗[證証]碼|验证碼|戶口|轉數快|
    \b(?:ref|order|booking (?:no|id|ref)|confirmation|code|fps|account)\b\.?)
  (?: is|[係是為])?[ :#]{0,3}[a-z]{0,4}-?\d{3}[\da-z-]{0,20}|#[a-z]{0,4}\d{1,12}`;

const FLIGHT_SECTOR = /\b(?!TST|CWB|TKO|LKF|IFC|ICC|HKU)[A-Z]{3} ?[-/→] ?HKG\b/;

const LIST_NUMBER = pattern`^\d[.)、](?!\d)`;

/** A booking is one trip, so what follows "return" is left for the note. */
const RETURN_TRIP = pattern`(?<=\S[^]{8})(?:回程|返程|\breturn(?:ing)?\b)[^\n,;。$]{0,24}?
  \d{1,2}(?:[:.]?\d\d(?!\d)|點半?)?(?: ?[ap]m)?(?![\d/月日號]| ?[a-z]{3} \d)(?<!/\d{1,2})`;

const ROOM_OR_STREET_NUMBER = pattern`
  (?=[a-z]?\d)(?:
    (?<=(?:\b(?:room|rm|flat|unit|suite|block|tower|gate|pier|exit|house|phase|terminal)\.?|房號|
    房間) ?)
      [a-z]?\d{1,4}(?![\d:/點月]|\.\d| ?[ap]m\b)[a-z]?|
    (?<=${HAN}[道街路里徑巷坊圍臺台] ?)\d{1,4}(?:-\d{1,4})?[a-z]?(?=號)|
    (?<![\d:])[a-z]{0,2}\d{1,4}[a-z]?(?= ?(?:號?[房室]|[樓座期層棟]|/f\b))
  )`;

/** Masks the numbers that could pass for a time, a price, a phone or a flight. */
export function maskDistractors(scanner: Scanner): void {
  scanner.discard(ROOM_OR_STREET_NUMBER, ADDRESS_NUMBER);
  for (const distractor of [
    PLATE,
    REFERENCE_NUMBER,
    FLIGHT_SECTOR,
    LIST_NUMBER,
    HEAD_OR_BAG_COUNT,
    RETURN_TRIP,
  ]) {
    scanner.discard(distractor);
  }
}
