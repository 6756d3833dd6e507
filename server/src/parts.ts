import type { Logger } from 'pino';

import type { Database } from './database/connection';
import type { Mailer } from './mail/mailer';

/** What an entry point hands to `buildApi`. */
export interface ApiParts {
  database: Database;
  mailer: Mailer;
  logger: Logger;
  now(): number;
  /** The HMAC key for sign-in codes and rate-limit subjects. */
  authSecret: string;
  trustedProxyCount: number;
}
