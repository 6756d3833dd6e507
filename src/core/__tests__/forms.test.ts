import { emailSchema, extractCode } from '../contract/auth';
import { validateProfileDraft } from '../profileForm';
import { parsePlate } from '../vehicles';

test.each([
  ['ux2718', 'UX 2718'],
  ['ＵＸ　２７１８', 'UX 2718'],
  ['ux-2718', 'UX 2718'],
  ['88', '88'],
  ['happy 8', 'HAPPY 8'],
])('the plate %j is %s', (text, value) => {
  expect(parsePlate(text)).toEqual({ ok: true, value });
});

test.each(['IQ 123', 'ABCDEFGHJ', '粵Z123'])('the plate %j is refused', (text) => {
  expect(parsePlate(text)).toEqual({ ok: false, problem: 'invalidPlate' });
});

test('a profile form reports every invalid field', () => {
  const result = validateProfileDraft({
    displayName: ' ',
    driverType: 'taxi',
    licenceLast4: '12',
    phone: '123',
  });
  expect(result.problems).toEqual({
    displayName: 'required',
    licenceLast4: 'invalidLicence',
    phone: 'invalidPhone',
  });
});

test.each(['9123 4567', '９１２３４５６７', '+852 9123-4567', '(852) 91234567'])(
  'the phone number %j is stored in one form',
  (phone) => {
    const result = validateProfileDraft({
      displayName: '陳',
      driverType: 'taxi',
      licenceLast4: '',
      phone,
    });
    expect(result.values.phone).toBe('+85291234567');
  },
);

test('an address typed on a Chinese keyboard is normalised', () => {
  expect(emailSchema.parse(' Chan＠Example。com ')).toBe('chan@example.com');
});

test.each(['012345', '012 345', '０１２３４５', 'Your code is 012345. It works for 10 minutes.'])(
  'the code is found in %j',
  (text) => {
    expect(extractCode(text)).toBe('012345');
  },
);
