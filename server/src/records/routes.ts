import { Hono, type Handler } from 'hono';
import { z } from 'zod';

import { bookingRecordSchema } from '@/core/contract/booking';
import { changesQuerySchema } from '@/core/contract/changes';
import { profileSchema } from '@/core/contract/profile';
import { shiftSchema } from '@/core/contract/shift';
import { vehicleSchema } from '@/core/contract/vehicle';
import { MINUTE_MS, toInstant, type Instant } from '@/core/time';

import type { SessionInfo, SignedInEnv } from '../auth/sessions';
import { ApiError } from '../http/errors';
import { readJsonBody, readQuery } from '../http/validation';
import type { ApiParts } from '../parts';
import { saveBooking } from './bookings';
import { readChanges, readRecentChanges } from './changes';
import { saveProfile } from './profiles';
import { createShiftUploader } from './shifts';
import { capBookingStamps, capShiftStamps, capStamp } from './stamps';
import { writeAsUser, type UserWrite } from './userWrite';
import { saveVehicle } from './vehicles';

const MAX_STAMP_LEAD_MS = MINUTE_MS;

export function buildRecordRoutes({ database, now }: ApiParts): Hono<SignedInEnv> {
  function handleUpload<Value extends object>(
    schema: z.ZodType<Value>,
    capStamps: (record: Value, limit: Instant) => Value,
    save: (session: SessionInfo, record: Value) => Promise<Value>,
  ): Handler<SignedInEnv> {
    const compiledSchema = z.compile(schema);
    return async (context) => {
      const record = await readJsonBody(context, compiledSchema);
      if ('id' in record && record.id !== context.req.param('id')?.toLowerCase()) {
        throw new ApiError(422, 'id_mismatch', ['id']);
      }
      const capped = capStamps(record, toInstant(now() + MAX_STAMP_LEAD_MS));
      return context.json(await save(context.get('session'), capped));
    };
  }

  function withUserLock<Value>(save: (write: UserWrite, record: Value) => Promise<Value>) {
    return ({ userId }: SessionInfo, record: Value): Promise<Value> =>
      writeAsUser(database, userId, (write) => save(write, record));
  }

  return new Hono<SignedInEnv>()
    .put('/profile', handleUpload(profileSchema, capStamp, withUserLock(saveProfile)))
    .put('/vehicles/:id', handleUpload(vehicleSchema, capStamp, withUserLock(saveVehicle)))
    .put('/shifts/:id', handleUpload(shiftSchema, capShiftStamps, createShiftUploader(database)))
    .put(
      '/bookings/:id',
      handleUpload(bookingRecordSchema, capBookingStamps, withUserLock(saveBooking)),
    )
    .get('/changes', async (context) => {
      const session = context.get('session');
      const { after } = readQuery(context, changesQuerySchema);
      const changes = await readChanges(database, session, after);
      return context.json({ ...changes, epoch: session.epoch, serverTime: toInstant(now()) });
    })
    .get('/changes/recent', async (context) => {
      const { userId, epoch } = context.get('session');
      const changes = await readRecentChanges(database, userId, now());
      return context.json({ ...changes, epoch, serverTime: toInstant(now()) });
    });
}
