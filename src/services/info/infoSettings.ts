import { z } from 'zod';

import { ALERT_TOPICS } from '@/core/contract/alerts';
import { allowNull, instantSchema } from '@/core/contract/fields';
import type { KeyValueStorage } from '@/db/keyValueStorage';
import { openStoredValue, type StoredValue } from '@/db/storedValue';

const infoSettingsSchema = z.object({
  /** When each topic was turned on, by the server's clock. A topic that is off is absent. */
  subscribedAt: z.partialRecord(z.enum(ALERT_TOPICS), instantSchema).default({}),
  /** The backend may hold a push token of this phone. */
  isTokenUploaded: z.boolean().default(false),
  /** Oldest first. */
  shownAlertIds: z.array(z.string()).default([]),
  /** The starting point of the harbour journey times. */
  journeyOriginCode: allowNull(z.string()),
});

export type InfoSettings = z.output<typeof infoSettingsSchema>;

export function openInfoSettings(storage: KeyValueStorage): Promise<StoredValue<InfoSettings>> {
  return openStoredValue(storage, 'infoSettings', infoSettingsSchema, infoSettingsSchema.parse({}));
}
