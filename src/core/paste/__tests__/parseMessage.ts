import { toWallClock } from '../../time';
import { parseBookingMessage } from '../parseBookingMessage';

export const THURSDAY_AFTERNOON = '2027-01-07 15:00';

/** The flattened result, with `now` and `pickupAt` as Hong Kong `YYYY-MM-DD HH:mm`. */
export function parseMessage(text: string, now = THURSDAY_AFTERNOON) {
  const result = parseBookingMessage(text, `${now.replace(' ', 'T')}:00+08:00`);
  if (!result.ok) throw new Error(`parseBookingMessage refused text: ${result.problem}`);
  const { fields, ...details } = result.value;
  const pickupAt = fields.pickupAt && toWallClock(fields.pickupAt).format('YYYY-MM-DD HH:mm');
  return { ...fields, ...details, pickupAt };
}
