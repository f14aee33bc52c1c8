import { z } from 'zod';

const adMobAppIdSchema = z.string().regex(/^ca-app-pub-\d+~\d+$/);

const environmentSchema = z.object({
  EXPO_PUBLIC_SERVER_URL: z.string().optional(),
  APP_IDENTIFIER: z.string().default('tw.trafficalert.app'),
  APPLE_TEAM_ID: z.string().optional(),
  EAS_PROJECT_ID: z.string().optional(),
  GOOGLE_SERVICES_JSON: z.string().optional(),
  // The AdMob SDK crashes at launch without an app id. These defaults are Google's sample ids.
  ADMOB_IOS_APP_ID: adMobAppIdSchema.default('ca-app-pub-3940256099942544~1458002511'),
  ADMOB_ANDROID_APP_ID: adMobAppIdSchema.default('ca-app-pub-3940256099942544~3347511713'),
});

/** A store build with no server could never alert, and both stores require a contact address. */
const releaseEnvironmentSchema = environmentSchema.extend({
  EXPO_PUBLIC_SERVER_URL: z.url({ protocol: /^https$/ }),
  EXPO_PUBLIC_CONTACT_EMAIL: z.email(),
});

export function readBuildEnvironment(
  variables: Record<string, string | undefined>,
): z.infer<typeof environmentSchema> {
  const schema = variables.APP_VARIANT === 'release' ? releaseEnvironmentSchema : environmentSchema;
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  throw new Error(
    `Invalid build environment (see docs/phone-release.md):\n${z.prettifyError(result.error)}`,
  );
}
