import { normalizeFlightNumber } from '../contract/flightNumber';
import { foldVariants, pattern } from './patterns';
import { chooseFirst, type Reading } from './reading';
import { MASKS, type Scanner, type Token } from './scanner';

const HOME_AIRLINE = pattern`^(?:CX|UO|HX|HB)$`;
/** IATA codes seen at Hong Kong. A plate has the same shape, so these need `AIR_TRAVEL`. */
const VISITING_AIRLINE = pattern`^(?:
  3K|3U|5J|6E|7C|9C|AA|AC|AE|AF|AI|AK|AY|BA|BI|BR|BX|CA|CI|CZ|DL|EK|ET|EY|FD|FJ|FM|GA|GK|HO|HU|
  IT|JL|JX|KA|KE|KL|LH|LJ|LX|LY|MF|MH|MM|MU|NH|NZ|OD|OM|OZ|PG|PR|PX|QF|QR|RA|SC|SL|SQ|SU|TG|TK|
  TR|TW|UA|UL|VA|VJ|VN|VS|Z2|ZE|ZH)$`;
const NOT_AIRLINE = pattern`^(?:AM|PM|AT|ON|IN|IS|TO|BY|NO|HK|RM|T\d)$`;

const FLIGHT_NUMBER = pattern`
  (?<![a-z\d$])(?<airline>[a-z]{2}|[a-z]\d|\d[a-z])[ -]?\d{1,4}
  (?![a-z\d點時蚊月]|[:/.]\d\d?(?!\d))`;
const AIR_TRAVEL = pattern`
  機|航班|[到抵]港|降落|落地|飛|airport|hkia|hkg|flight|\bt[12]\b|\bland|arriv|\beta\b`;
const FLIGHT_CUE = pattern`(?:航班(?:編?號)?|班機|[接送]機|flight(?: no\.?| number)?)(?: is|[係是])? ?$`;
const VEHICLE_BEFORE = pattern`(?:的士|[紅綠藍]的|架車|車係|taxi is|car is|alphard|tesla) ?$`;

/** The first flight number, without spaces or leading zeros: `BA31`. */
export function readFlight(scanner: Scanner): Reading<string> {
  // The source, because a label such as `Arrival:` is already masked.
  const message = foldVariants(scanner.getSource({ start: 0, end: Infinity }));
  const mentionsAirTravel = AIR_TRAVEL.test(message);

  function isFlight({ groups: { airline = '' }, before, label }: Token): boolean {
    if (NOT_AIRLINE.test(airline) || VEHICLE_BEFORE.test(before)) return false;
    if (label === 'flight' || FLIGHT_CUE.test(before) || HOME_AIRLINE.test(airline)) return true;
    return mentionsAirTravel && VISITING_AIRLINE.test(airline);
  }

  function parseFlight(token: Token): string | null {
    return isFlight(token) ? normalizeFlightNumber(token.source) : null;
  }

  return chooseFirst(scanner.consume(FLIGHT_NUMBER, parseFlight, MASKS.flight));
}
