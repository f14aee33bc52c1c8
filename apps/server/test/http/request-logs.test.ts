import pg from 'pg';
import { beforeEach, expect, test } from 'vitest';
import { serializeError } from '../../src/http/error-serializer.ts';
import { createHttpServer } from '../../src/http/http-server.ts';
import { createLogger } from '../../src/http/logger.ts';

const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJ1c2VyIn0.c2lnbmF0dXJlLWJ5dGVz';
const PRIVATE_VALUES = /13722|7014|121\.5|25\.03|203\.0\.113|bbox|eyJ|mei@|493817|Private/;

let lines: string[] = [];
beforeEach(() => void (lines = []));

const logger = createLogger('debug', { write: (line) => void lines.push(line) });
const http = await createHttpServer(logger);
http.get('/v1/tiles/:x/:y', () => 'tile');
http.get('/v1/failure/:x', (request) => {
  throw new Error(`${request.url} from ${request.ip} with ${request.headers.authorization}`, {
    cause: new Error('550 <mei@example.com> rejected 493817 at 25.0339,121.5645'),
  });
});
http.get('/v1/twice/:x', (_request, reply) => void reply.send('first').send('second'));

/** Omits the fields and stack frames that could contain a private value by chance. */
function getLogText() {
  return lines.join('').replace(/"(time|pid)":\d+|"hostname":"[^"]*"| {4}at [^"\\]*/g, '');
}

test.each([
  ['/v1/tiles/13722/7014?bbox=121.5,25', '/v1/tiles/:x/:y', 200],
  ['/v1/unknown/13722?bbox=121.5,25', null, 404],
  ['/v1/failure/13722?bbox=121.5,25', '/v1/failure/:x', 500],
  ['/v1/twice/13722', '/v1/twice/:x', 200],
])('logs %s by its route pattern alone', async (url, route, statusCode) => {
  await http.inject({
    url,
    remoteAddress: '203.0.113.9',
    headers: { authorization: `Bearer ${TOKEN}`, 'user-agent': 'PrivatePhone' },
  });
  const entry = lines
    .map((line) => JSON.parse(line))
    .find(({ msg }) => msg === 'request completed');
  expect([entry.req, entry.res]).toEqual([{ method: 'GET', route }, { statusCode }]);
  expect(getLogText()).not.toMatch(PRIVATE_VALUES);
});

test('does not log a malformed URL', async () => {
  expect((await http.inject('/v1/tiles/13722/%zz')).statusCode).toBe(400);
  expect(getLogText()).not.toMatch(PRIVATE_VALUES);
});

test('redacts sensitive fields, and an error that is logged without a message', () => {
  logger.info({ email: 'mei@example.com', lat: 25.0339, token: TOKEN }, 'example');
  logger.error(new Error('No mailbox mei@example.com'));
  logger.error({ err: new Error('No mailbox mei@example.com') });
  expect(lines).toHaveLength(3);
  expect(getLogText()).not.toMatch(PRIVATE_VALUES);
});

test("keeps a database error's code and stack, and drops its values", () => {
  const error = new pg.DatabaseError('invalid input syntax for type uuid: "Private"', 0, 'error');
  Object.assign(error, { code: '22P02', detail: 'Failing row contains (Private)' });
  expect(serializeError(error)).toEqual({
    type: 'DatabaseError',
    code: '22P02',
    message: 'invalid input syntax for type uuid: [value]',
    stack: expect.stringContaining('request-logs.test.ts'),
  });
  expect(serializeError(error).stack).not.toContain('"Private"');
});

test('keeps only the origin of a URL', () => {
  const { message } = serializeError(
    new Error('smtp://user:secret@mail.example:587/?key=1 failed'),
  );
  expect(message).toBe('smtp://mail.example:587 failed');
});
