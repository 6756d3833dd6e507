import { z } from 'zod';

const debugSchema = z.object({
  FLAGFALL_API_URL: z.url({ protocol: /^https?$/ }).optional(),
  FLAGFALL_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  FLAGFALL_APPLE_TEAM_ID: z.string().optional(),
  FLAGFALL_APPLE_SERVICES_ID: z.string().optional(),
  FLAGFALL_GOOGLE_MAPS_KEY: z.string().optional(),
  FLAGFALL_GOOGLE_SERVICES_FILE: z.string().optional(),
});

const releaseSchema = debugSchema.extend({
  // Both systems block plain HTTP in a release build.
  FLAGFALL_API_URL: z.url({
    protocol: /^https$/,
    error: "A release build needs the server's HTTPS address, such as https://api.example.com",
  }),
});

/** Expo sets `NODE_ENV` to `production` when it reads the app config for a release build. */
export function readBuildSettings(environment: NodeJS.ProcessEnv): z.infer<typeof debugSchema> {
  const schema = environment.NODE_ENV === 'production' ? releaseSchema : debugSchema;
  const { data, error } = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (error) throw new Error(`Invalid build settings (docs/phones.md)\n${z.prettifyError(error)}`);
  return data;
}
