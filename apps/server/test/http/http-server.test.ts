import { gunzipSync, gzipSync } from 'node:zlib';
import { ApiError } from '@traffic/core/api/errors';
import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { httpEnvironmentSchema, toHttpOptions } from '../../src/http/http-options.ts';
import { createHttpServer } from '../../src/http/http-server.ts';
import { createLogger } from '../../src/http/logger.ts';
import { waitUntil } from '../realtime/realtime-node.ts';

async function createExampleServer(environment = {}) {
  const options = toHttpOptions(httpEnvironmentSchema.parse(environment));
  const http = await createHttpServer(createLogger('silent'), options);
  http.post('/echo', { schema: { body: z.object({ text: z.string() }) } }, ({ body }) => body);
  http.get('/address', (request) => http.getClientAddress(request.raw));
  http.get('/refusal', () => Promise.reject(new ApiError('rate_limited', 'Too many', 42)));
  http.get('/bug', (_request, reply) => {
    reply.header('cache-control', 'immutable');
    throw new Error('internal detail');
  });
  return http;
}

const http = await createExampleServer();

describe('errors', () => {
  test.each([
    ['a wrong type', '{"text":1}', {}, 400, 'invalid_request'],
    ['malformed JSON', '{"text"', {}, 400, 'invalid_request'],
    ['prototype poisoning', '{"text":"","__proto__":{}}', {}, 400, 'invalid_request'],
    ['an oversized body', `{"text":"${'a'.repeat(17_000)}"}`, {}, 413, 'payload_too_large'],
    ['plain text', 'text', { 'content-type': 'text/plain' }, 415, 'unsupported_media_type'],
    ['gzip', gzipSync('{"text":""}'), { 'content-encoding': 'gzip' }, 400, 'invalid_request'],
  ])('refuses %s', async (_name, body, headers, status, code) => {
    const response = await http.inject({
      method: 'POST',
      url: '/echo',
      headers: { 'content-type': 'application/json', ...headers },
      body,
    });
    expect([response.statusCode, response.json().code]).toEqual([status, code]);
  });

  test('sends the wait time of a refusal as Retry-After', async () => {
    const response = await http.inject('/refusal');
    expect(response.headers['retry-after']).toBe('42');
    expect(response.json()).toEqual({ code: 'rate_limited', message: 'Too many', retryAfterS: 42 });
  });

  test('hides the message of an unexpected error, and forbids caching it', async () => {
    const response = await http.inject('/bug');
    expect(response.json()).toEqual({ code: 'internal_error', message: 'Internal server error' });
    expect(response.headers['cache-control']).toBe('no-store');
  });
});

test.each(['/address', '/unknown'])('sets security headers on %s', async (url) => {
  expect((await http.inject(url)).headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
  });
});

test('compresses a large response', async () => {
  const body = { text: '國道'.repeat(1000) };
  const headers = { 'accept-encoding': 'gzip' };
  const response = await http.inject({ method: 'POST', url: '/echo', body, headers });
  expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual(body);
});

test('allows only the configured origins', async () => {
  const configured = await createExampleServer({ CORS_ORIGINS: 'https://App.example/, http://b' });
  const getAllowedOrigin = async (server, origin) => {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    const response = await server.inject({ method: 'OPTIONS', url: '/echo', headers });
    return response.headers['access-control-allow-origin'];
  };
  expect(await getAllowedOrigin(configured, 'https://app.example')).toBe('https://app.example');
  expect(await getAllowedOrigin(configured, 'https://other.example')).toBeUndefined();
  expect(await getAllowedOrigin(http, 'https://app.example')).toBeUndefined();
});

test.each([
  undefined,
  'text/plain; application/json',
  'application/x-www-form-urlencoded',
  'multipart/form-data; boundary=a',
])('refuses the content type %s, which needs no CORS preflight', async (contentType) => {
  const headers = contentType === undefined ? {} : { 'content-type': contentType };
  const response = await http.inject({
    method: 'POST',
    url: '/echo',
    headers,
    body: '{"text":""}',
  });
  expect(response.statusCode).toBe(415);
});

test('finishes a request during shutdown, then closes its keep-alive connection', async () => {
  const server = await createExampleServer();
  let shutdown;
  server.get('/slow', async () => {
    shutdown = server.close();
    await waitUntil(() => !server.server.listening);
    return 'done';
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  const closeAllConnections = vi.spyOn(server.server, 'closeAllConnections');
  expect(await (await fetch(`${origin}/slow`)).text()).toBe('done');
  await shutdown;
  expect(closeAllConnections).not.toHaveBeenCalled();
});

describe('client addresses', () => {
  test.each([
    ['', '10.0.0.2', '10.0.0.2'],
    ['10.0.0.0/24', '10.0.0.2', '203.0.113.9'],
    ['10.0.0.0/24', '::ffff:192.0.2.1', '192.0.2.1'],
    ['', '2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
  ])(
    'with TRUSTED_PROXIES="%s", peer %s counts as %s',
    async (proxies, remoteAddress, expected) => {
      const server = await createExampleServer({ TRUSTED_PROXIES: proxies });
      const headers = { 'x-forwarded-for': '198.51.100.1, 203.0.113.9' };
      expect((await server.inject({ url: '/address', remoteAddress, headers })).body).toBe(
        expected,
      );
    },
  );

  test('limits each address separately, on unknown paths too', async () => {
    const server = await createExampleServer({ MAX_REQUESTS_PER_ADDRESS_PER_MINUTE: '2' });
    await server.inject('/address');
    await server.inject('/unknown');
    const refusal = await server.inject('/address');
    expect([refusal.statusCode, refusal.json().code]).toEqual([429, 'rate_limited']);
    expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);
    const response = await server.inject({ url: '/address', remoteAddress: '192.0.2.1' });
    expect(response.statusCode).toBe(200);
  });
});
