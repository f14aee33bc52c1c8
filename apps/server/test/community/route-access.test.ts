import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { expect, test } from 'vitest';
import { startFakeAppleServer } from '../auth/fake-apple-server.ts';
import { createPhotoBase64 } from '../photos/test-images.ts';
import { runInParallel } from './api-client.ts';
import { startWholeServer, TAIWAN_INCIDENTS_URL } from './whole-server.ts';

const registeredRoutes: string[] = [];
const recordRoutes = ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify derives each HEAD route from a GET route, with the same hooks.
    if (method !== 'HEAD') registeredRoutes.push(`${method} ${url}`);
  });
subscribe('fastify.initialization', recordRoutes);
const apple = await startFakeAppleServer();
const server = await startWholeServer(
  { appleClient: apple.createClient() },
  { metricsToken: randomUUID() },
);
unsubscribe('fastify.initialization', recordRoutes);
const { datasetVersion } = (await server.http.inject('/v1/dataset')).json();
const photoBase64 = await createPhotoBase64();

// Each list has the statuses for: signed out, other driver, author, suspended, deleted, moderator.
const EVERYONE = [200, 200, 200, 200, 200, 200];
const OPTIONAL_TOKEN = [200, 200, 200, 200, 401, 200];
const ANY_ACCOUNT = [401, 200, 200, 200, 401, 200];
const NOT_SUSPENDED = [401, 200, 200, 403, 401, 200];
const AUTHOR = [401, 403, 200, 403, 401, 403];
const MODERATOR = [401, 403, 403, 403, 401, 200];

const createEmailRequest = () => ({ email: `${randomUUID()}@example.com`, language: 'en' });
const targetNewUser = async () => ({ id: (await server.createUser()).id });

/** The second element builds a valid request. `:id` defaults to a report of the author. */
const ROUTES = {
  'GET /health/live': [EVERYONE],
  'GET /health/ready': [EVERYONE],
  'GET /metrics': [[401, 401, 401, 401, 401, 401]],
  'GET /v1/openapi.json': [EVERYONE],
  'GET /v1/dataset': [EVERYONE],
  'GET /v1/road-tiles/:datasetVersion/:x/:y': [
    EVERYONE,
    () => ({ url: `/v1/road-tiles/${datasetVersion}/0/0` }),
  ],
  'GET /v1/base-map/style.json': [EVERYONE],
  'GET /v1/base-map/tiles/:z/:x/:y': [EVERYONE, () => ({ url: '/v1/base-map/tiles/10/0/0' })],
  'GET /v1/speed-cameras': [EVERYONE],
  'GET /v1/road-sections': [EVERYONE],
  'GET /v1/route-overviews': [EVERYONE],

  'POST /v1/auth/email-codes': [EVERYONE, () => ({ body: createEmailRequest() })],
  'POST /v1/auth/email-sessions': [
    EVERYONE,
    async () => {
      await server.signedOut.requestEmailCode(createEmailRequest());
      return { body: server.mailer.sendSignInCode.mock.lastCall[0] };
    },
  ],
  'POST /v1/auth/apple-nonces': [EVERYONE],
  'POST /v1/auth/apple-sessions': [
    EVERYONE,
    async () => ({ body: await apple.createSignInRequest(server.signedOut, { sub: 'subject' }) }),
  ],
  'DELETE /v1/auth/session': [ANY_ACCOUNT],

  'GET /v1/me': [ANY_ACCOUNT],
  'PATCH /v1/me': [NOT_SUSPENDED, () => ({ body: { displayName: '小明' } })],
  'DELETE /v1/me': [ANY_ACCOUNT],
  'PUT /v1/me/push-device': [
    ANY_ACCOUNT,
    () => ({ body: { platform: 'ios', token: randomUUID(), language: 'en' } }),
  ],
  'POST /v1/me/referral': [
    NOT_SUSPENDED,
    async () => ({ body: { code: (await server.createUser()).referralCode } }),
  ],
  'GET /v1/me/reports': [ANY_ACCOUNT],
  'GET /v1/me/blocks': [ANY_ACCOUNT],
  'DELETE /v1/me/blocks/:id': [ANY_ACCOUNT],

  'GET /v1/incidents': [OPTIONAL_TOKEN, () => ({ url: TAIWAN_INCIDENTS_URL })],
  'POST /v1/incidents': [
    NOT_SUSPENDED,
    () => ({ body: { idempotencyKey: randomUUID(), kind: 'safety', lat: 25, lon: 121.5 } }),
  ],
  'GET /v1/incidents/:id': [OPTIONAL_TOKEN],
  'PATCH /v1/incidents/:id': [AUTHOR, () => ({ body: { note: '內側車道' } })],
  'DELETE /v1/incidents/:id': [AUTHOR],
  'POST /v1/incidents/:id/votes': [
    [401, 200, 403, 403, 401, 200],
    () => ({ body: { type: 'thank' } }),
  ],
  'POST /v1/incidents/:id/block': [[401, 200, 403, 200, 401, 200]],
  'GET /v1/photos/:id': [
    EVERYONE,
    async () => {
      const { incident } = await (await server.createUser()).submitReport({ photoBase64 });
      return { id: incident.photoId };
    },
  ],

  'GET /v1/moderation/incidents': [MODERATOR],
  'GET /v1/moderation/incidents/:id': [MODERATOR],
  'POST /v1/moderation/incidents/:id/restore': [MODERATOR],
  'POST /v1/moderation/incidents/:id/remove': [MODERATOR],
  'GET /v1/moderation/suspensions': [MODERATOR],
  'PUT /v1/moderation/suspensions/:id': [MODERATOR, targetNewUser],
  'DELETE /v1/moderation/suspensions/:id': [MODERATOR, targetNewUser],
  'GET /v1/moderation/audit-log': [MODERATOR],
};

async function createCallers() {
  const [otherDriver, author, suspended, deleted] = await runInParallel(4, () =>
    server.createUser(),
  );
  const moderator = await server.createModerator();
  await moderator.suspendUser(suspended.id);
  await deleted.deleteAccount();
  return { author, callers: [{}, otherDriver, author, suspended, deleted, moderator] };
}

test('the table has every route of the server', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(registeredRoutes.sort());
});

test.each(Object.entries(ROUTES))('%s', async (route, [expectedStatuses, buildRequest]) => {
  const [method, path] = route.split(' ');
  const { author, callers } = await createCallers();
  const statuses = [];
  for (const caller of callers) {
    const { id, url = path, body } = (await buildRequest?.()) ?? {};
    const response = await server.http.inject({
      method,
      url: url.includes(':id') ? url.replace(':id', id ?? (await author.postReport())) : url,
      headers: caller.token ? { authorization: `Bearer ${caller.token}` } : {},
      body,
    });
    statuses.push(response.statusCode);
    const mayNameAuthor =
      expectedStatuses === MODERATOR || (caller === author && path.startsWith('/v1/me'));
    if (!mayNameAuthor) expect(response.body).not.toContain(author.id);
  }
  expect(statuses).toEqual(expectedStatuses);
});

test('the WebSocket subscription refuses only the token of the deleted account', async () => {
  const { callers } = await createCallers();
  const subscriptions = await Promise.all(
    callers.map(({ token }) => server.openSubscription(token)),
  );
  const results = subscriptions.map(({ messages: [{ type, code }] }) => code ?? type);
  expect(results).toEqual(
    OPTIONAL_TOKEN.map((status) => (status === 200 ? 'snapshot' : 'unauthenticated')),
  );
});
