import { z } from 'zod';
import { authSecretSchema } from '../auth/keyring.ts';

const optionalText = z.string().min(1).optional();

export const communityEnvironmentSchema = z.object({
  AUTH_SECRET: authSecretSchema.describe(
    'Signs tokens and keys hashes; from `openssl rand -base64 32`. Changing it signs everyone out',
  ),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'expected smtp://USER:PASSWORD@HOST:587' })
    .describe('`smtp://USER:PASSWORD@HOST:587` or `smtps://…`. TLS is required except on loopback'),
  MAIL_FROM: z.string().includes('@').describe('Sender of sign-in codes: `NAME <ADDRESS>`'),
  PHOTO_DIRECTORY: z
    .string()
    .min(1)
    .default('var/photos')
    .describe('Holds the photos, unless S3_BUCKET is set'),
  S3_BUCKET: optionalText.describe(
    'Private S3-compatible bucket for the photos, without versioning',
  ),
  S3_ACCESS_KEY_ID: optionalText.describe('Required with S3_BUCKET'),
  S3_SECRET_ACCESS_KEY: optionalText.describe('Required with S3_BUCKET'),
  S3_ENDPOINT: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe('URL of a service other than Amazon S3'),
  S3_REGION: z.string().min(1).default('us-east-1').describe('Region of S3_BUCKET'),
  APPLE_TEAM_ID: optionalText.describe(
    'With the other three APPLE_ variables, enables Sign in with Apple and iOS notifications',
  ),
  APPLE_BUNDLE_ID: optionalText.describe('Bundle identifier of the iOS app'),
  APPLE_KEY_ID: optionalText.describe('Id of a key that has both Sign in with Apple and APNs'),
  APPLE_PRIVATE_KEY_FILE: optionalText.describe('The `.p8` file of that key'),
  APNS_ENVIRONMENT: z
    .enum(['production', 'sandbox'])
    .default('production')
    .describe('`sandbox` for development builds of the app'),
  FCM_SERVICE_ACCOUNT_FILE: optionalText.describe(
    'JSON key of a Firebase service account. Enables Android notifications',
  ),
  CONTENT_FILTER_FILE: optionalText.describe(
    'UTF-8 file of further terms to refuse in notes and display names, one per line; `#` starts a comment',
  ),
});
export type CommunityEnvironment = z.infer<typeof communityEnvironmentSchema>;
