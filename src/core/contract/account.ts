import { z } from 'zod';

import { allowNull, createTextSchema, idSchema, instantSchema } from './fields';

export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_BANNER_LENGTH = 60;
export const FEEDBACK_CATEGORIES = ['bug', 'idea', 'data'] as const;

export const subscriptionStatusSchema = z.object({
  active: z.boolean(),
  productId: allowNull(z.string()),
  expiresAt: allowNull(instantSchema),
});

export type SubscriptionStatus = z.output<typeof subscriptionStatusSchema>;

export const NO_SUBSCRIPTION: SubscriptionStatus = {
  active: false,
  productId: null,
  expiresAt: null,
};

export const bannerTextSchema = createTextSchema(MAX_BANNER_LENGTH).trim().min(1);

/** An https URL with no user name, which could pose as the host. */
export const bannerUrlSchema = z
  .url()
  .max(2000)
  .overwrite((url) => url.replace(/^https:/i, 'https:'))
  .regex(/^https:\/\/[^\s/?#@\\]+([/?#]\S*)?$/);

const bannerSchema = z.object({
  id: idSchema,
  text: z.object({ zh: bannerTextSchema, en: bannerTextSchema }),
  url: allowNull(bannerUrlSchema),
  expiresAt: allowNull(instantSchema),
});

export type Banner = z.output<typeof bannerSchema>;

export const bannerListSchema = z.object({ banners: z.array(bannerSchema) });

export type BannerList = z.output<typeof bannerListSchema>;

export const feedbackSchema = z.object({
  /** Chosen by the phone, so that a repeated upload is stored once. */
  id: idSchema,
  category: z.enum(FEEDBACK_CATEGORIES),
  text: createTextSchema(MAX_FEEDBACK_LENGTH).trim().min(1),
  createdAt: instantSchema,
  appVersion: allowNull(createTextSchema(40)),
});

export type Feedback = z.output<typeof feedbackSchema>;
