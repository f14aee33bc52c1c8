/** Corrupts one part of a valid request at a time, for every operation and message type. */
import { once } from 'node:events';
import net from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { errorResponseSchema } from '@traffic/core/api/errors';
import {
  clientMessageSchema,
  serverMessageSchema,
  SUBSCRIPTION_PATH,
} from '@traffic/core/api/realtime';
import { TAIWAN_BOX } from '@traffic/core/geo/geometry';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import {
  createOperationExamples,
  createSignInFakes,
} from '../../../../bench/server/operation-examples.ts';
import { buildRequest, listOperations } from '../../../../bench/server/operations.ts';
import { getDemoPose } from '../../dev/demo/demo-routes.ts';
import { createPhotoBase64 } from '../photos/test-images.ts';
import { startTestServer } from '../support/test-server.ts';

const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], {}, -1, 0, 0.5, 360, 2 ** 31, 2 ** 53 - 1, 1e308],
  ...['', 'a\u0000b', 'a\ud800b', "'; --", '../..', '１２３', 'a'.repeat(3000), 'AAAA'],
  '00000000-0000-4000-8000-000000000000',
];
const MALFORMED_JSON_TEXTS = [
  '',
  '{',
  'null',
  '[]',
  '{"__proto__":{}}',
  '['.repeat(2000) + ']'.repeat(2000),
];
const generatedValues = await fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
  seed: 1,
  numRuns: 1000,
});
/** Each field gets other generated values. */
const listBadValues = () => [...BOUNDARY_VALUES, ...generatedValues.splice(0, 4)];

const codeByEmail = new Map();
const server = await startTestServer(createSignInFakes(codeByEmail));
afterAll(() => server.close());

let km = 0;
const prepareInput = await createOperationExamples({
  ...server,
  codeByEmail,
  generatePosition: () => getDemoPose('國道1號', 'south', (km += 0.3) % 340),
  photoBase64: await createPhotoBase64(),
});

/** Each corruption maps a valid input to a request. The fields come from the OpenAPI document. */
function listCorruptions(operation) {
  const { parameters = [], requestBody } =
    server.http.swagger().paths[operation.path][operation.method.toLowerCase()];
  const bodySchema = requestBody?.content['application/json'].schema ?? {};
  const fields = [
    ...parameters.map((parameter) => [
      parameter.in === 'path' ? 'params' : 'query',
      parameter.name,
    ]),
    ...(bodySchema.oneOf ?? [bodySchema])
      .flatMap(({ properties = {} }) => Object.keys(properties))
      .map((name) => ['body', name]),
  ];
  const replaceField = (part, name, value) => (input) => {
    const fieldValue = part === 'body' || typeof value === 'string' ? value : JSON.stringify(value);
    return buildRequest(operation, { ...input, [part]: { ...input[part], [name]: fieldValue } });
  };
  const replaceRequest = (headers, body) => (input) => {
    const request = buildRequest(operation, input);
    return { ...request, body: body ?? request.body, headers: { ...request.headers, ...headers } };
  };
  return [
    ...fields.flatMap(([part, name]) =>
      listBadValues().map((value) => replaceField(part, name, value)),
    ),
    ...MALFORMED_JSON_TEXTS.map((body) =>
      replaceRequest({ 'content-type': 'application/json' }, body),
    ),
    ...['', 'Bearer', 'Bearer e30.e30.', 'Basic ÿ'].map((authorization) =>
      replaceRequest({ authorization }),
    ),
    replaceRequest({ 'content-type': ';;' }, '{}'),
    replaceRequest({
      'accept-encoding': ';q=,',
      'if-none-match': '"',
      range: 'bytes=9-1',
      host: '[',
    }),
  ];
}

test.each(listOperations(server.http))(
  '$operationId answers bad input without a 5xx',
  async (operation) => {
    let input;
    const useValidInput = (validInput) => buildRequest(operation, validInput);
    for (const corruptInput of [useValidInput, ...listCorruptions(operation)]) {
      input ??= await prepareInput(operation.operationId);
      const request = corruptInput(input);
      const response = await server.http.inject(request);
      const description = `${request.url.slice(0, 200)} ${request.body?.slice(0, 400)}: ${response.body.slice(0, 200)}`;
      expect
        .soft(response.statusCode, description)
        .toBeLessThan(corruptInput === useValidInput ? 300 : 500);
      if (response.statusCode >= 400) errorResponseSchema.parse(response.json());
      else if (operation.method !== 'GET') input = undefined;
    }
  },
);

/** Returns copies of `value` in which one member, at any depth, is replaced. */
function listCorruptedValues(value) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, member]) =>
    [...listBadValues(), ...listCorruptedValues(member)].map((badValue) =>
      Object.assign(structuredClone(value), { [key]: badValue }),
    ),
  );
}

const EXAMPLE_MESSAGES = {
  subscribe: {
    protocolVersion: 1,
    token: (await server.createUser('viewer@example.com')).token,
    boxes: [],
    topics: ['text_only'],
    resume: { version: 1, boxes: [] },
  },
  set_boxes: { boxes: [{ ...TAIWAN_BOX, north: 22 }] },
  ping: {},
};
const messageTypes = clientMessageSchema.options.map(({ shape }) => shape.type.value);

test.each(messageTypes)('the subscription answers or refuses a bad %s message', async (type) => {
  const message = clientMessageSchema.parse({ type, ...EXAMPLE_MESSAGES[type] });
  const texts = listCorruptedValues(message).map((value) => JSON.stringify(value));
  for (const data of [...texts, ...MALFORMED_JSON_TEXTS, Buffer.from([0xff, 0])]) {
    const socket = new WebSocket(server.url + SUBSCRIPTION_PATH);
    await once(socket, 'open');
    if (type !== 'subscribe') {
      socket.send(
        JSON.stringify({ type: 'subscribe', ...EXAMPLE_MESSAGES.subscribe, token: undefined }),
      );
      await once(socket, 'message');
    }
    socket.send(data);
    const reply = serverMessageSchema.parse(JSON.parse((await once(socket, 'message'))[0]));
    expect(['internal_error', 'service_unavailable'], String(data)).not.toContain(reply.code);
    socket.terminate();
  }
});

const HANDSHAKE = `GET ${SUBSCRIPTION_PATH} HTTP/1.1\r\nHost: a\r\nConnection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\nSec-WebSocket-Key: ${'A'.repeat(22)}==\r\n\r\n`;

test.each([
  ['a malformed request line', '\u0000 /\r\n\r\n', 400],
  ['a handshake without a key', HANDSHAKE.replace('Key', 'Other'), 400],
  ['a handshake for another path', HANDSHAKE.replace(SUBSCRIPTION_PATH, '//%'), 400],
  ['a malformed frame', `${HANDSHAKE}not a frame`, 101],
])('closes the connection after %s', async (_name, request, status) => {
  const socket = net.connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(request);
  const response = await readText(socket);
  expect(response).toContain(`HTTP/1.1 ${status}`);
  expect(response).not.toContain('text/html');
});

test('has logged no error, and is still ready', async () => {
  expect(server.logEntries.filter(({ level }) => level >= 50)).toEqual([]);
  expect((await fetch(`${server.url}/health/ready`)).status).toBe(200);
});
