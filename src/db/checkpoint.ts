import { z } from 'zod';

export const CHECKPOINT_KEY = 'checkpoint';

/** How far this store has followed the server. It is written together with the records. */
export const checkpointSchema = z.object({
  cursor: z.int().min(0),
  epoch: z.string().nullable(),
  /** The server's clock minus the phone's. */
  clockOffsetMs: z.number(),
  /** Whether a download has ever reached the last page. */
  isRestored: z.boolean(),
});

export type Checkpoint = z.output<typeof checkpointSchema>;

export const INITIAL_CHECKPOINT: Checkpoint = {
  cursor: 0,
  epoch: null,
  clockOffsetMs: 0,
  isRestored: false,
};
