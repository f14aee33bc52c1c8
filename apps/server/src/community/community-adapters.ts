/** Builds the real adapters from the environment. A bad setting fails at startup, by name. */
import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { createAppleClient, type AppleCredentials } from '../auth/apple-client.ts';
import { createSmtpMailer } from '../auth/smtp-mailer.ts';
import { CommandError } from '../commands/run-command.ts';
import { createApnsNotifier } from '../notifications/apns-notifier.ts';
import { createFcmNotifier } from '../notifications/fcm-notifier.ts';
import { serviceAccountSchema } from '../notifications/google-access-token.ts';
import type { NotifierByPlatform } from '../notifications/notifier.ts';
import { createDiskPhotoStore } from '../photos/disk-photo-store.ts';
import type { PhotoStore } from '../photos/photo-store.ts';
import type { CommunityEnvironment } from './community-environment.ts';
import type { CommunityAdapters } from './register-community.ts';

type VariableName = keyof CommunityEnvironment;

/** Returns whether all of `names` are set. Throws when only some are. */
function hasVariables<Name extends VariableName>(
  environment: CommunityEnvironment,
  ...names: Name[]
): environment is CommunityEnvironment & Record<Name, string> {
  const setName = names.find((name) => environment[name] !== undefined);
  const missingNames = names.filter((name) => environment[name] === undefined);
  if (setName !== undefined && missingNames.length > 0) {
    throw new CommandError(`${setName} is set, so also set ${missingNames.join(', ')}.`);
  }
  return setName !== undefined;
}

/** Parses the UTF-8 file that the variable names. Returns undefined when it is not set. */
function parseFile<Result>(
  environment: CommunityEnvironment,
  name: VariableName,
  parse: (text: string) => Result,
): Result | undefined {
  const filePath = environment[name];
  if (filePath === undefined) return undefined;
  try {
    return parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath)));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new CommandError(`${name}=${filePath} is not usable: ${reason.replace(/\s+/g, ' ')}`);
  }
}

async function createPhotoStore(environment: CommunityEnvironment): Promise<PhotoStore> {
  if (!hasVariables(environment, 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY')) {
    return createDiskPhotoStore(environment.PHOTO_DIRECTORY).catch((error: Error) => {
      throw new CommandError(`PHOTO_DIRECTORY is not usable: ${error.message}`);
    });
  }
  // Loading the AWS SDK costs startup time and memory.
  const { createS3PhotoStore } = await import('../photos/s3-photo-store.ts');
  return createS3PhotoStore({
    bucket: environment.S3_BUCKET,
    region: environment.S3_REGION,
    endpoint: environment.S3_ENDPOINT,
    credentials: {
      accessKeyId: environment.S3_ACCESS_KEY_ID,
      secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
    },
  });
}

function readAppleCredentials(environment: CommunityEnvironment): AppleCredentials | undefined {
  const keyFileName = 'APPLE_PRIVATE_KEY_FILE';
  if (!hasVariables(environment, 'APPLE_TEAM_ID', 'APPLE_BUNDLE_ID', 'APPLE_KEY_ID', keyFileName)) {
    return undefined;
  }
  const privateKey = parseFile(environment, keyFileName, createPrivateKey);
  const { APPLE_TEAM_ID: teamId, APPLE_BUNDLE_ID: bundleId, APPLE_KEY_ID: keyId } = environment;
  return privateKey && { teamId, bundleId, keyId, privateKey };
}

export async function createCommunityAdapters(
  environment: CommunityEnvironment,
): Promise<CommunityAdapters> {
  const appleCredentials = readAppleCredentials(environment);
  const fcmNotifier = parseFile(environment, 'FCM_SERVICE_ACCOUNT_FILE', (text) =>
    createFcmNotifier(serviceAccountSchema.parse(JSON.parse(text))),
  );
  const notifiers: NotifierByPlatform = {};
  if (fcmNotifier) notifiers.android = fcmNotifier;
  if (appleCredentials) {
    const production = environment.APNS_ENVIRONMENT === 'production';
    notifiers.ios = createApnsNotifier(appleCredentials, { production });
  }
  return {
    authSecret: environment.AUTH_SECRET,
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    photoStore: await createPhotoStore(environment),
    notifiers,
    appleClient: appleCredentials && createAppleClient(appleCredentials),
    blockedTerms: parseFile(environment, 'CONTENT_FILTER_FILE', (text) =>
      text.replace(/#.*/g, '').split(/[\r\n,，、]+/),
    ),
  };
}
