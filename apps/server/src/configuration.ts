/** The production server's environment variables. */
import path from 'node:path';
import { z } from 'zod';
import { appLinksEnvironmentSchema } from './app-links/register-app-links.ts';
import { databaseEnvironmentSchema } from './commands/environment.ts';
import { communityEnvironmentSchema } from './community/community-environment.ts';
import { conditionsEnvironmentSchema } from './conditions/live-traffic-feed.ts';
import { feedEnvironmentSchema } from './feed/police-radio/police-radio-feed.ts';
import { httpEnvironmentSchema } from './http/http-options.ts';
import { operationsEnvironmentSchema } from './operations/register-operations.ts';
import { realtimeEnvironmentSchema } from './realtime/realtime-limits.ts';

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');

export const configurationSchema = z.object({
  ...databaseEnvironmentSchema.shape,
  HOST: z.string().default('127.0.0.1').describe('Address to listen on; `0.0.0.0` in a container'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('Port to listen on'),
  WEB_DIRECTORY: z
    .string()
    .default('apps/mobile/dist/web')
    .describe('Output of `npm run build:web`, relative to the repository'),
  ...communityEnvironmentSchema.shape,
  ...appLinksEnvironmentSchema.shape,
  ...feedEnvironmentSchema.shape,
  ...conditionsEnvironmentSchema.shape,
  ...httpEnvironmentSchema.shape,
  ...realtimeEnvironmentSchema.shape,
  ...operationsEnvironmentSchema.shape,
});
