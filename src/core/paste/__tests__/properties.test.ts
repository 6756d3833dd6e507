import * as fc from 'fast-check';

import { bookingDetailsSchema, MAX_BOOKING_NOTE_LENGTH } from '../../contract/booking';
import { DAY_MS, MINUTE_MS, toInstant, toMillis, toWallClock } from '../../time';
import { parseBookingMessage } from '../parseBookingMessage';

const FRAGMENTS = [
  ...['聽朝', '今晚', '下星期', '8/1', '31月', '早1點', '點半', '0630', '12:', 'pm', '半個鐘後'],
  ...['旺角', '去', '→', ' to ', '接機', 'CX505', '上車:', 'Name: ', '陳生', 'Mr A ', '回程'],
  ...['$', '三百八', '/hr', '+852 ', '9123 4567', '[7/1 14:00] A: ', '1', 'a', ' ', '\n', '-', '~'],
  ...['(', '🚕', '\ud83d', '\0', '\ue000', 'ﷺ'],
];

const nowArbitrary = fc
  .integer({ min: Date.UTC(2026, 0) / MINUTE_MS, max: Date.UTC(2036, 0) / MINUTE_MS })
  .map((minutes) => minutes * MINUTE_MS);
const textArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: fc.constantFrom(...FRAGMENTS), weight: 6 },
      fc.nat(3000).map(String),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 3 }),
    ),
    { minLength: 1, maxLength: 24, size: 'max' },
  )
  .map((parts) => parts.join(''));

const fillToLimit = (text: string) => ''.padEnd(MAX_BOOKING_NOTE_LENGTH, text);

test('every value that is read passes the booking schema', async () => {
  await fc.assert(
    fc.property(textArbitrary, nowArbitrary, (text, now) => {
      const { fields } = parseBookingMessage(text, now).value;
      const values = Object.entries(fields).filter(([, value]) => value !== null);

      expect(
        bookingDetailsSchema.partial().safeParse(Object.fromEntries(values)).error,
      ).toBeUndefined();
    }),
    { numRuns: 1000 },
  );
});

test('a pickup time is never before the current minute', async () => {
  await fc.assert(
    fc.property(textArbitrary, nowArbitrary, (text, now) => {
      const { pickupAt } = parseBookingMessage(`0630 ${text}`, now).value.fields;

      expect(toMillis(pickupAt ?? now)).toBeGreaterThanOrEqual(now);
    }),
  );
});

test('a time up to 80 days ahead is read back from each common spelling', async () => {
  const formats = [
    'D/M HHmm',
    'YYYY-MM-DD HH:mm',
    'M月D日 HH:mm',
    'ddd D MMM h:mma',
    'MMM D, h.mm A',
  ];
  const leadMinutes = fc.integer({ min: 1, max: (80 * DAY_MS) / MINUTE_MS });

  await fc.assert(
    fc.property(nowArbitrary, leadMinutes, fc.constantFrom(...formats), (now, minutes, format) => {
      const expected = toInstant(now + minutes * MINUTE_MS);
      const text = `${toWallClock(expected).format(format)} 太古城>機場 2人 $1200 9123 4567`;

      expect(parseBookingMessage(text, now).value.fields.pickupAt).toBe(expected);
    }),
    { numRuns: 1000 },
  );
});

test('full-width characters give the same result as half-width ones', async () => {
  await fc.assert(
    fc.property(textArbitrary, nowArbitrary, (text, now) => {
      const fullWidth = text.replace(/[!-~]/g, (character) =>
        String.fromCharCode(character.charCodeAt(0) + 0xfee0),
      );

      expect(parseBookingMessage(fullWidth, now)).toEqual(parseBookingMessage(text, now));
    }),
  );
});

// Repetition is what makes a pattern backtrack. Catastrophic backtracking at this length never ends.
test('a repetitive text at the length limit is read to its end', async () => {
  await fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(parseBookingMessage(fillToLimit(text), Date.UTC(2027, 0)).ok).toBe(true);
    }),
    { examples: FRAGMENTS.map((text) => [text]) },
  );
});

test('a text over the length limit is refused', () => {
  expect(parseBookingMessage(`${fillToLimit('a')}a`, 0)).toEqual({ ok: false, problem: 'tooLong' });
});
