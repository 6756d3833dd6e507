import { z } from 'zod';

import { createTextSchema, instantSchema } from '../contract/fields';
import { collectFields, parseText, type FormResult } from '../forms';

export const SCHEMES = ['fps', 'payme', 'alipay', 'wechat'] as const;
export type Scheme = (typeof SCHEMES)[number];

const MAX_LABEL_LENGTH = 30;
const labelSchema = createTextSchema(MAX_LABEL_LENGTH).nullable();

/** Not part of the contract, because it is never sent. */
export const qrCodeSchema = z.object({
  id: z.string(),
  userId: z.string(),
  scheme: z.enum(SCHEMES),
  payload: z.string().min(1),
  label: labelSchema,
  updatedAt: instantSchema,
});
export type QrCode = z.infer<typeof qrCodeSchema>;

/** A code that has been read, and is not necessarily stored. */
export type CodeContent = Pick<QrCode, 'scheme' | 'payload'>;

export function validateLabelDraft(draft: { label: string }): FormResult<Pick<QrCode, 'label'>> {
  return collectFields({ label: parseText(draft.label, labelSchema) });
}
