import { randomUUID } from 'node:crypto';

/** The instant of a Hong Kong wall-clock time written as `2027-01-06 17:00`. */
export const toHongKongInstant = (text) =>
  new Date(`${text.replace(' ', 'T')}+08:00`).toISOString();

const STAMP = toHongKongInstant('2026-01-06 17:00');
const buildStamped = () => ({ id: randomUUID(), updatedAt: STAMP, deletedAt: null });

export const buildIncome = (fields = {}) => ({
  ...buildStamped(),
  amountHkd: 29,
  method: 'cash',
  at: STAMP,
  ...fields,
});

export const buildExpense = (fields = {}) => ({
  ...buildStamped(),
  amountHkd: 80,
  kind: 'fuel',
  at: STAMP,
  ...fields,
});

export const buildShift = (fields = {}) => ({
  ...buildStamped(),
  vehicleId: null,
  vehiclePlate: '',
  note: null,
  startAt: STAMP,
  endAt: null,
  endUpdatedAt: STAMP,
  incomeLines: [],
  expenseLines: [],
  ...fields,
});

export const VEHICLE_DETAILS = {
  plate: 'UX 2718',
  type: 'urbanTaxi',
  seats: 4,
  fuel: 'lpg',
  fleetName: null,
  shiftRentHkd: 450,
  isDefault: true,
};

export const buildVehicle = (fields = {}) => ({ ...buildStamped(), ...VEHICLE_DETAILS, ...fields });

export const buildProfile = (fields = {}) => ({
  displayName: 'Chan',
  driverType: 'taxi',
  licenceLast4: null,
  phone: null,
  locale: 'en',
  theme: 'system',
  updatedAt: STAMP,
  ...fields,
});

export const buildBooking = (fields = {}) => ({
  ...buildStamped(),
  passengerName: 'Ms Lee',
  passengerPhone: '+85291234567',
  pickupAt: toHongKongInstant('2027-01-09 06:30'),
  pickupAddress: 'City One Shatin',
  dropoffAddress: 'Airport',
  priceHkd: 350,
  priceMode: 'fixed',
  flightNo: null,
  flightArrivalAt: null,
  note: null,
  reminderMin: 30,
  status: 'upcoming',
  statusUpdatedAt: STAMP,
  ...fields,
});
