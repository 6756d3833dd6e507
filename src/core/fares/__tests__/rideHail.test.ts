import * as fc from 'fast-check';

import { BLANK_RATES, quoteRideHail } from '../rideHail';

const quoteDraft = (fields) =>
  quoteRideHail({ ...BLANK_RATES, distance: '', hours: '', ...fields });

test('a fixed price is the base plus distance times rate, rounded once and half up', async () => {
  await fc.assert(
    fc.property(
      fc.nat(5000),
      fc.nat(500),
      fc.nat(4000),
      (baseTenths, rateTenths, distanceUnits) => {
        const distanceM = distanceUnits * 50;
        const expectedTenths = BigInt(baseTenths) + (BigInt(rateTenths * distanceM) + 500n) / 1000n;
        const { price } = quoteDraft({
          baseFare: String(baseTenths / 10),
          kmRate: String(rateTenths / 10),
          distance: String(distanceM / 1000),
        });
        expect(price.totalHkd).toBe(Number(expectedTenths) / 10);
      },
    ),
  );
});

test.each([
  ['300', '1.5', '2', 600],
  ['300', '2.5', '2', 750],
  ['300', '0.5', '', 150],
  ['100.1', '1.5', '1', 150.2],
])(
  '%s an hour for %s hours with a minimum of "%s" is %d',
  (hourlyRate, hours, minimumHours, expectedHkd) => {
    expect(quoteDraft({ mode: 'hourly', hourlyRate, hours, minimumHours }).price.totalHkd).toBe(
      expectedHkd,
    );
  },
);

test.each(['1.2', '1.25', '-1', '72.5'])('%s hours give an error and no price', (hours) => {
  expect(quoteDraft({ mode: 'hourly', hourlyRate: '300', hours })).toMatchObject({
    fields: { hours: { problem: 'hoursRange' } },
    price: null,
  });
});

test('a price that no record can hold gives an error beside the rate', () => {
  expect(quoteDraft({ kmRate: '999999', distance: '200' })).toMatchObject({
    fields: { kmRate: { problem: 'tooLarge' } },
    price: null,
  });
});

test("the other mode's fields are ignored", () => {
  expect(quoteDraft({ kmRate: '8', distance: '10', hourlyRate: 'x' }).price.totalHkd).toBe(80);
});
