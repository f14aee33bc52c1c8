import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { Registry } from 'prom-client';
import { afterAll, expect, vi } from 'vitest';
import { createKeyring } from '../../src/auth/keyring.ts';
import { signInIdentity } from '../../src/auth/sign-in-service.ts';
import { registerCommunity } from '../../src/community/register-community.ts';
import { createHttpServer } from '../../src/http/http-server.ts';
import { setUserRole } from '../../src/moderation/role-service.ts';
import { createDiskPhotoStore } from '../../src/photos/disk-photo-store.ts';
import { findIncident } from '../../src/reports/report-repository.ts';
import { createFakeRoadNamer } from '../roads/fake-road-namer.ts';
import { createTestContext } from '../support/test-context.ts';
import { createApiClient, runInParallel } from './api-client.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

/** A real disk photo store, with a mailer and a notifier that record their calls. */
export async function createTestAdapters() {
  const photoDirectory = await createTemporaryDirectory();
  const notifier = { sendNotification: vi.fn(async () => 'sent' as const) };
  return {
    authSecret: randomBytes(32).toString('base64'),
    mailer: { sendSignInCode: vi.fn(async () => {}) },
    photoStore: await createDiskPhotoStore(photoDirectory),
    notifiers: { ios: notifier, android: notifier },
    photoDirectory,
  };
}

/** Factories and queries for a server that runs with `adapters`. */
export function createCommunityFixtures({ http, database, pool, clock }, adapters) {
  const context = { database, clock, keyring: createKeyring(adapters.authSecret) };
  let positionCount = 0;

  /** Each call returns a position about 1 km from the last, so reports merge only on purpose. */
  const createPosition = () => ({ lat: 22 + 0.01 * positionCount++, lon: 121, heading: 0 });

  async function createUser(identity = {}) {
    const { token, profile } = await signInIdentity(context, {
      email: `${randomUUID()}@example.com`,
      language: 'zh-TW',
      ...identity,
    });
    const client = createApiClient(http, token);
    const submitReport = (fields = {}) =>
      client.createIncident({
        idempotencyKey: randomUUID(),
        kind: 'accident',
        ...('lat' in fields ? {} : createPosition()),
        ...fields,
      });
    /** Returns the id of the stored report. */
    async function postReport(fields = {}): Promise<string> {
      const response = await submitReport(fields);
      expect(response).toMatchObject({ statusCode: 200 });
      return response.reportId;
    }
    return { ...client, ...profile, token, submitReport, postReport };
  }

  return {
    signedOut: createApiClient(http),
    createPosition,
    createUser,
    async createModerator() {
      const user = await createUser();
      await setUserRole(context, user.email, 'moderator');
      return user;
    },
    /** Returns the new users who voted. */
    castVotes: (incidentId: string, type: string, count: number) =>
      runInParallel(count, async () => {
        const voter = await createUser();
        const response = await voter.vote(incidentId, { type, reason: 'false' });
        expect(response).toMatchObject({ statusCode: 200 });
        return voter;
      }),
    getIncidentRow: (incidentId: string) => findIncident(database, incidentId),
    async countRows(source: string, ...values: unknown[]): Promise<number> {
      return (await pool.query(`SELECT count(*) FROM ${source}`, values)).rows[0].count;
    },
    listPhotoFiles: () => fs.readdir(adapters.photoDirectory),
  };
}

/** The community feature on a database of its own, closed after the test file. */
export async function createTestCommunity(adapterOverrides = {}) {
  const context = await createTestContext();
  const adapters = {
    ...(await createTestAdapters()),
    roadNamer: createFakeRoadNamer(),
    dependencyTimeoutMs: 60_000,
    ...adapterOverrides,
  };
  afterAll(() => context.close());

  function registerNode(nodeContext, nodeAdapters) {
    const viewerDirectory = registerCommunity(nodeContext, nodeAdapters);
    const fixtures = createCommunityFixtures(nodeContext, nodeAdapters);
    return { ...nodeContext, ...nodeAdapters, ...fixtures, viewerDirectory };
  }

  const jobs = [];
  function scheduleJob(job) {
    jobs.push(job);
    context.scheduleJob(job);
  }

  return {
    ...registerNode({ ...context, scheduleJob }, adapters),
    async runAllJobs() {
      for (const job of jobs) await job.run();
    },
    /** Another API node on the same database. */
    async createNode(nodeOverrides = {}) {
      const http = await createHttpServer(context.logger);
      const nodeContext = { ...context, http, metrics: new Registry(), scheduleJob() {} };
      return registerNode(nodeContext, { ...adapters, ...nodeOverrides });
    },
  };
}
