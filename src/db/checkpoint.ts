import { z } from 'zod';

export const CHECKPOINT_KEY = 'checkpoint';

/** How far this store has followed the server. It is written together with the records. */
export const checkpointSchema = z.object({
  cursor: z.int().min(0),
  /** The server's epoch for which the cursor and the upload marks hold. Null matches none. */
  epoch: z.string().nullable(),
  /** The server's clock minus the phone's. */
  clockOffsetMs: z.number(),
  /** Whether a download has reached the last page, with no record quarantined since. */
  isRestored: z.boolean(),
});

export type Checkpoint = z.output<typeof checkpointSchema>;

export const INITIAL_CHECKPOINT: Checkpoint = {
  cursor: 0,
  epoch: null,
  clockOffsetMs: 0,
  isRestored: false,
};
