import { fragment, HAN, pattern } from './patterns';
import { ANY_MASK, MASKS, type Token } from './scanner';

/**
 * What a time of day is the time of. A `deadline` comes after the pickup: a take-off, an
 * appointment, or the time to be at the destination.
 */
export type ClockRole = 'pickup' | 'landing' | 'deadline';

export interface Origin {
  /** Folded. */
  address: string | null;
  /** Decides whether a flight's time is its landing or its take-off. */
  isAirport: boolean;
}

const GAP = fragment`(?:[ :(@]|${MASKS.date}|時間|預計|大約|[係是約]|\b(?:at|is|on|time|around)\b){0,24}`;

/** In `0855起飛 0600`, 起飛 describes the first time. */
const PREVIOUS_CLOCK_AND_CUE = pattern`^.*${MASKS.clock}${HAN}{1,3}`;
const PICKUP_BEFORE = pattern`(?:上車|出發|pick ?(?:\w{2,4} )?up|collect \w{2,4})${GAP}$`;
const PICKUP_AFTER = pattern`
  ^ ?(?:左右)?(?:出發|上車|開車|接(?!機)|pick ?up|
    (?!到[港達埗步])[到嚟來喺在去](?:(?!${ANY_MASK})[^ ,。]){0,14}(?:接(?!機)|等|上車))`;
const ARRIVAL_BEFORE = pattern`
  (?:落[機地]|降落|[抵到][港達埗]|\b(?:eta|arr|arriv\w{1,3}|land(?:s|ing)?)
    (?: (?:in|at|on))?(?: hk| hkg| hkia| hong kong| ${MASKS.flight}+)?)${GAP}$`;
const ARRIVAL_AFTER = pattern`
  ^ ?(?:左右|之?前)?[要會]?(?:落[機地]|降落|抵|[去趕返]?到|\(?(?:arriv|land(?:s|ing)?\b|eta\b))`;
const ARRIVAL_PLACE_AFTER = pattern`^ ?(?:左右)?[到抵]達? ?(?<place>..)`;
const FLIGHT_BEFORE = pattern`(?:班機|航班|飛機|\b(?:flight|plane)(?: ${MASKS.flight}+)?)${GAP}$`;
const FLIGHT_AFTER = pattern`
  ^ ?[嘅的]?(?:[班飛]?機(?![場鐵])|航班(?! ?${MASKS.flight})|flight\b(?! (?:is|at|${MASKS.flight})))`;
const FLIGHT_NUMBER_BEFORE = pattern`${MASKS.flight}[ (@/]{0,3}(?:at )?$`;
const DEADLINE_BEFORE = pattern`
  (?:起飛|\b(?:etd|dep|departs|(?:flight|plane|train|ferry) (?:${MASKS.flight}+ )?(?:leaves|
  depart\w{0,3})|
    takes? off|by|before|until|till|meeting|appointment|train|ferry|fly(?:ing)?(?: out)?|
    dinner|lunch|show|(?:be|get) (?:at|in|to|there)[a-z ]{0,16}))${GAP}$`;
const DEADLINE_AFTER = pattern`
  ^ ?(?:之?前(?!往)|要[喺在]|[嘅的]?(?:起飛|飛(?!機)|高鐵(?!站|西九)|[班開]?船|火車(?![站])|開[會場始]|覆診|返工|登機|check))`;

export function getClockRole(token: Token, origin: Origin): ClockRole {
  const { label, after } = token;
  const before = token.before.replace(PREVIOUS_CLOCK_AND_CUE, '');
  const flightRole = origin.isAirport ? 'landing' : 'deadline';

  if (PICKUP_AFTER.test(after)) return 'pickup';
  if (label === 'departureTime' || DEADLINE_AFTER.test(after)) return 'deadline';
  const arrivalPlace = ARRIVAL_PLACE_AFTER.exec(after)?.groups?.place;
  if (arrivalPlace && origin.address?.startsWith(arrivalPlace)) return 'landing';
  if (ARRIVAL_AFTER.test(after) || FLIGHT_AFTER.test(after)) return flightRole;
  if (PICKUP_BEFORE.test(before)) return 'pickup';
  if (DEADLINE_BEFORE.test(before)) return 'deadline';
  if (label === 'arrivalTime' || label === 'flight') return flightRole;
  if (ARRIVAL_BEFORE.test(before) || FLIGHT_BEFORE.test(before)) return flightRole;
  return FLIGHT_NUMBER_BEFORE.test(before) ? flightRole : 'pickup';
}
