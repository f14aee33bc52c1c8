import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { afterAll } from 'vitest';

/** Adapts `respond({ url, headers, body })`, which returns a status and a JSON body. */
export function createRequestListener(respond) {
  return async (request, response) => {
    const { url, headers } = request;
    const [status, body] = await respond({ url, headers, body: await text(request) }).catch(
      (error) => [401, { error: error.message }],
    );
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  };
}

/** Returns the URL of an HTTP server that stops after the test file. */
export async function startLoopbackServer(respond) {
  const server = createServer(createRequestListener(respond)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => void server.close());
  return `http://127.0.0.1:${server.address().port}`;
}

export async function createLoopbackCertificate() {
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  return { key, cert };
}
