import type { z } from 'zod';

import { bookingRecordSchema, type BookingRecord } from '../contract/booking';
import { profileSchema, type Profile } from '../contract/profile';
import { shiftSchema, type Shift } from '../contract/shift';
import { vehicleSchema, type Vehicle } from '../contract/vehicle';
import { mergeBookings, mergeShifts, mergeVersions } from './merge';

export interface RecordByKind {
  profile: Profile;
  vehicle: Vehicle;
  shift: Shift;
  booking: BookingRecord;
}

export type RecordKind = keyof RecordByKind;

interface RecordRules<Value> {
  schema: z.ZodType<Value>;
  getId(record: Value): string;
  getUploadPath(record: Value): string;
  merge(ours: Value, theirs: Value, sent?: Value): Value;
}

/** An account has one profile, which has no id of its own. */
const PROFILE_ID = 'own';

export const RECORD_RULES: { [Kind in RecordKind]: RecordRules<RecordByKind[Kind]> } = {
  profile: {
    schema: profileSchema,
    getId: () => PROFILE_ID,
    getUploadPath: () => '/profile',
    merge: mergeVersions,
  },
  vehicle: {
    schema: vehicleSchema,
    getId: ({ id }) => id,
    getUploadPath: ({ id }) => `/vehicles/${id}`,
    merge: mergeVersions,
  },
  shift: {
    schema: shiftSchema,
    getId: ({ id }) => id,
    getUploadPath: ({ id }) => `/shifts/${id}`,
    merge: mergeShifts,
  },
  booking: {
    schema: bookingRecordSchema,
    getId: ({ id }) => id,
    getUploadPath: ({ id }) => `/bookings/${id}`,
    merge: mergeBookings,
  },
};
