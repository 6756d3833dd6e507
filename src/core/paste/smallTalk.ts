import { foldVariants, HAN, pattern } from './patterns';
import { isKnownPlace, PLACE_NAME } from './places';

interface Evidence {
  message: string;
  unreadText: string;
  /** A form label, a phone, a flight or a name. */
  hasDistinctiveField: boolean;
  hasClock: boolean;
  hasPrice: boolean;
  addresses: string[];
}

const BOOKING_WORD = pattern`
  [接→]|[叫要用訂包約上留]一?[架部]?車|送機|包鐘|的士|一口價|出發|${PLACE_NAME}|
  \b(?:taxi|cab|ride|pick|pickup|book|booking)\b`;
const PAST_TRIP = pattern`(?:多謝|謝謝|唔該晒)[你您]?[今琴尋昨]|頭先|啱啱|剛才|\bthank(?:s| you) for\b`;
const TRAFFIC_NEWS = pattern`
  意外|塞[車到爆]|[好大擠勁]塞|車龍|封路|路障|\b(?:accident|traffic jam|roadblock)\b`;
/** 往九龍方向 describes a carriageway, also in a report that gives a time. */
const ROAD_DIRECTION = pattern`往${HAN}{1,6}方向`;
const TRADE_TALK = pattern`[交收替頂]更|車租|入氣|[驗洗整]車|車房`;
const WORD = pattern`[a-z]{2}|${HAN}{2}`;

/** A time, a sum or a place in a message such as 今晚八點睇波 is not a booking's. */
export function isSmallTalk(evidence: Evidence): boolean {
  const { unreadText, hasDistinctiveField, hasClock, hasPrice, addresses } = evidence;
  const message = foldVariants(evidence.message);
  if (hasDistinctiveField) return false;
  if (addresses.length < 2 && TRADE_TALK.test(message)) return true;
  if (!hasClock && (PAST_TRIP.test(message) || TRAFFIC_NEWS.test(message))) return true;
  if (ROAD_DIRECTION.test(message) && TRAFFIC_NEWS.test(message)) return true;
  if (addresses.some((address) => isKnownPlace(foldVariants(address)))) return false;
  if ((hasClock || hasPrice) && (addresses.length === 2 || BOOKING_WORD.test(message)))
    return false;
  return WORD.test(unreadText);
}
