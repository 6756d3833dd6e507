import type { Logger } from 'pino';

import type { AppleClient } from './apple/client';
import type { Database } from './database/connection';
import type { Mailer } from './mail/mailer';

/** What an entry point hands to `buildApi`. */
export interface ApiParts {
  database: Database;
  mailer: Mailer;
  /** Null where Sign in with Apple is not set up. */
  apple: AppleClient | null;
  logger: Logger;
  now(): number;
  /** The HMAC key for sign-in codes and rate-limit subjects. */
  authSecret: string;
  trustedProxyCount: number;
}
