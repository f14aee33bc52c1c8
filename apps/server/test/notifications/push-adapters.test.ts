import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { jwtVerify } from 'jose';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApnsNotifier } from '../../src/notifications/apns-notifier.ts';
import { createFcmNotifier } from '../../src/notifications/fcm-notifier.ts';
import { createAppleCredentials } from '../auth/fake-apple-server.ts';
import {
  createLoopbackCertificate,
  createRequestListener,
  startLoopbackServer,
} from '../community/loopback-server.ts';
import { createTestCommunity } from '../community/test-community.ts';
import { startTcpProxy } from '../faults/tcp-proxy.ts';

const community = await createTestCommunity();
const ALERT = { title: '有駕駛感謝你的回報', body: '內文' };
let requests;
let nextResponse;
beforeEach(() => {
  requests = [];
  nextResponse = [200];
});

function recordRequest({ url, headers, body }) {
  requests.push({ url, headers, body: JSON.parse(body) });
  return nextResponse;
}

const sendAlert = (notifier) =>
  notifier.sendNotification(
    { token: 'abcdef0123456789' },
    { ...ALERT, incidentId: 'incident-1' },
    new AbortController().signal,
  );

describe('APNs', async () => {
  const credentials = createAppleCredentials();
  const certificate = await createLoopbackCertificate();
  const server = createSecureServer(
    certificate,
    createRequestListener(async (request) => recordRequest(request)),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const connection = { address: '127.0.0.1', port: server.address().port, ca: [certificate.cert] };
  const notifier = createApnsNotifier(credentials, connection);
  afterAll(() => {
    notifier.close();
    server.close();
  });

  test('posts an alert with a signed provider token', async () => {
    expect(await sendAlert(notifier)).toBe('sent');
    expect(requests).toMatchObject([
      {
        url: '/3/device/abcdef0123456789',
        headers: {
          'apns-topic': credentials.bundleId,
          'apns-push-type': 'alert',
          'apns-collapse-id': 'incident-1',
        },
        body: { aps: { alert: ALERT }, body: { incidentId: 'incident-1' } },
      },
    ]);
    const [, providerToken] = requests[0].headers.authorization.split(' ');
    expect(await jwtVerify(providerToken, credentials.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: credentials.keyId },
      payload: { iss: credentials.teamId },
    });
  });

  test('status 410 means an unregistered token', async () => {
    nextResponse = [410, { reason: 'Unregistered', timestamp: 1 }];
    expect(await sendAlert(notifier)).toBe('unregistered');
  });

  test('status 503 fails without a retry', async () => {
    nextResponse = [503, { reason: 'ServiceUnavailable' }];
    await expect(sendAlert(notifier)).rejects.toThrow('status 503: ServiceUnavailable');
    expect(requests).toHaveLength(1);
  });

  test('an unresponsive connection loses one notification, and does not delay shutdown', async () => {
    const proxy = await startTcpProxy({ host: connection.address, port: connection.port });
    onTestFinished(() => proxy.close());
    const ios = createApnsNotifier(credentials, { ...connection, port: proxy.port });
    const node = await community.createNode({ notifiers: { ios } });
    const poster = await node.createUser();
    await poster.registerPushDevice({ platform: 'ios', token: 'a'.repeat(64), language: 'en' });
    const reportId = await poster.postReport();
    const sendNotification = vi.spyOn(ios, 'sendNotification');
    async function castThank() {
      sendNotification.mockClear();
      await node.castVotes(reportId, 'thank', 1);
      const send = await vi.waitUntil(() => sendNotification.mock.results[0], 30_000);
      await Promise.allSettled([send.value]);
    }

    await castThank();
    proxy.freezeConnections();
    await castThank();
    await castThank();
    expect(requests.map(({ body }) => body.aps.alert.body)).toEqual([
      'Your accident report has helped 1 driver.',
      'Your accident report has helped 3 drivers.',
    ]);
    proxy.freezeConnections();
    await node.http.close();
  });
});

describe('FCM', async () => {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const grants = [];
  const baseUrl = await startLoopbackServer(async (request) => {
    if (request.url !== '/token') return recordRequest(request);
    const { grant_type, assertion } = Object.fromEntries(new URLSearchParams(request.body));
    grants.push({ grant_type, ...(await jwtVerify(assertion, publicKey)).payload });
    return [200, { access_token: 'access-token', expires_in: 3599, token_type: 'Bearer' }];
  });
  const account = {
    project_id: 'example',
    client_email: 'push@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${baseUrl}/token`,
  };
  const notifier = createFcmNotifier(account, baseUrl);

  test('posts messages with one access token of the service account', async () => {
    await Promise.all([sendAlert(notifier), sendAlert(notifier)]);
    expect(await sendAlert(notifier)).toBe('sent');
    expect(grants).toMatchObject([
      {
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        iss: account.client_email,
        aud: account.token_uri,
        scope: 'https://www.googleapis.com/auth/firebase.messaging',
      },
    ]);
    expect(requests[2]).toMatchObject({
      url: '/v1/projects/example/messages:send',
      headers: { authorization: 'Bearer access-token' },
      body: {
        message: {
          token: 'abcdef0123456789',
          notification: ALERT,
          data: { incidentId: 'incident-1' },
          android: { notification: { channel_id: 'reports' } },
        },
      },
    });
  });

  test('only the error code UNREGISTERED means an unregistered token', async () => {
    const detail = {
      '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError',
      errorCode: 'UNREGISTERED',
    };
    nextResponse = [404, { error: { code: 404, status: 'NOT_FOUND', details: [detail] } }];
    expect(await sendAlert(notifier)).toBe('unregistered');
    nextResponse = [404, { error: { code: 404, status: 'NOT_FOUND' } }];
    await expect(sendAlert(notifier)).rejects.toThrow('status 404: NOT_FOUND');
  });

  test('status 503 with no body fails without a retry', async () => {
    nextResponse = [503];
    await expect(sendAlert(notifier)).rejects.toThrow('status 503');
    expect(requests).toHaveLength(1);
  });
});
