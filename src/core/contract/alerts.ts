import { z } from 'zod';

import { bilingualSchema } from './bilingual';
import { allowNull, idSchema, instantSchema } from './fields';
import { LOCALES } from './profile';

export const ALERT_TOPICS = ['traffic', 'airport'] as const;
export const PUSH_PLATFORMS = ['ios', 'android'] as const;

const alertSchema = z.object({
  id: idSchema,
  topic: z.enum(ALERT_TOPICS),
  title: bilingualSchema,
  body: bilingualSchema,
  /** The in-app path of the alert's subject, such as `/info/traffic`. */
  path: z.string(),
  /** The info item that raised the alert. */
  itemId: allowNull(z.string()),
  createdAt: instantSchema,
  expiresAt: instantSchema,
  /** The relay delivers it to this session's token, so the app shows no notification of its own. */
  isPushed: z.boolean().default(false),
});

/** The answer to `GET /alerts`: the unexpired alerts of every topic, newest first. */
export const alertsReplySchema = z.object({ alerts: z.array(alertSchema) });

/** The custom data of a pushed notification. */
export const pushDataSchema = z.object({
  alertId: idSchema,
  topic: z.enum(ALERT_TOPICS),
  path: z.string(),
});

/** The body of `PUT /push-token`. A session has one token, which ends with the session. */
export const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/),
  topics: z.array(z.enum(ALERT_TOPICS)).max(ALERT_TOPICS.length),
  /** Without it, a hexadecimal token counts as Apple's and any other as Google's. */
  platform: z.enum(PUSH_PLATFORMS).optional(),
  /** Without it, alerts come in the language of the profile. */
  locale: z.enum(LOCALES).optional(),
});

export type Alert = z.output<typeof alertSchema>;
export type AlertTopic = Alert['topic'];
export type PushData = z.output<typeof pushDataSchema>;
export type PushToken = z.output<typeof pushTokenSchema>;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];
