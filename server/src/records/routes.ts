import { Hono, type Handler, type MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { z } from 'zod';

import { bookingRecordSchema } from '@/core/contract/booking';
import { changesQuerySchema } from '@/core/contract/changes';
import { profileSchema } from '@/core/contract/profile';
import { shiftSchema } from '@/core/contract/shift';
import { vehicleSchema } from '@/core/contract/vehicle';
import { toInstant } from '@/core/time';

import type { SessionInfo, SignedInEnv } from '../auth/sessions';
import { ApiError } from '../http/errors';
import { readJsonBody, readQuery } from '../http/validation';
import type { ApiParts } from '../parts';
import { saveBooking } from './bookings';
import { readChanges, readRecentChanges } from './changes';
import { saveProfile } from './profiles';
import { createShiftUploader } from './shifts';
import { writeAsUser, type UserWrite } from './userWrite';
import { saveVehicle } from './vehicles';

const compressPage = compress();

/** Most polls find nothing new, and compressing their few bytes is wasted work. */
const compressUnlessEmpty: MiddlewareHandler<SignedInEnv> = (context, next) =>
  context.req.query('after') === String(context.get('session').changeCounter)
    ? next()
    : compressPage(context, next);

export function buildRecordRoutes({ database, now }: ApiParts): Hono<SignedInEnv> {
  function handleUpload<Value extends object>(
    schema: z.ZodType<Value>,
    save: (session: SessionInfo, record: Value, time: number) => Promise<Value>,
  ): Handler<SignedInEnv> {
    const compiledSchema = z.compile(schema);
    return async (context) => {
      const record = await readJsonBody(context, compiledSchema);
      if ('id' in record && record.id !== context.req.param('id')?.toLowerCase()) {
        throw new ApiError(422, 'id_mismatch', ['id']);
      }
      return context.json(await save(context.get('session'), record, now()));
    };
  }

  function withUserLock<Value>(
    save: (write: UserWrite, record: Value, time: number) => Promise<Value>,
  ) {
    return ({ userId }: SessionInfo, record: Value, time: number): Promise<Value> =>
      writeAsUser(database, userId, (write) => save(write, record, time));
  }

  return new Hono<SignedInEnv>()
    .put('/profile', handleUpload(profileSchema, withUserLock(saveProfile)))
    .put('/vehicles/:id', handleUpload(vehicleSchema, withUserLock(saveVehicle)))
    .put('/shifts/:id', handleUpload(shiftSchema, createShiftUploader(database)))
    .put('/bookings/:id', handleUpload(bookingRecordSchema, withUserLock(saveBooking)))
    .get('/changes', compressUnlessEmpty, async (context) => {
      const session = context.get('session');
      const { after } = readQuery(context, changesQuerySchema);
      const changes = await readChanges(database, session, after);
      return context.json({ ...changes, epoch: session.epoch, serverTime: toInstant(now()) });
    })
    .get('/changes/recent', compressPage, async (context) => {
      const { userId, epoch } = context.get('session');
      const changes = await readRecentChanges(database, userId, now());
      return context.json({ ...changes, epoch, serverTime: toInstant(now()) });
    });
}
