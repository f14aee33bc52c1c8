/** Loopback stand-ins for the mail server, the publishers and S3, each behind a fault proxy. */
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { DateTime } from 'luxon';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from '../../../../bench/server/server-process.ts';
import { startTcpProxy } from './tcp-proxy.ts';

/** Each response drops the oldest record and adds a new one. */
function buildFeedResponse(responseIndex: number) {
  const now = DateTime.now().setZone('Asia/Taipei');
  return Array.from({ length: 10 }, (_value, index) => ({
    UID: `record-${responseIndex + index}`,
    roadtype: '事故',
    areaNm: '中山高速公路-國道１號',
    direction: '南下',
    comment: `南下${5 * (responseIndex + index)}公里 內側車道兩部小客車追撞`,
    happendate: now.toFormat('yyyy-MM-dd'),
    happentime: now.toFormat('HH:mm:ss'),
    modDttm: now.toFormat('yyyy-MM-dd HH:mm:ss'),
  }));
}

export async function startOutsideServices(resources: AsyncDisposableStack) {
  const objectByPath = new Map<string, Buffer>();
  let feedResponseCount = 0;
  const httpServer = createServer(async (request, response) => {
    const [path] = request.url.split('?');
    const body = await buffer(request).catch(() => null);
    if (path === '/feed')
      return response.end(JSON.stringify(buildFeedResponse(++feedResponseCount)));
    if (request.method === 'PUT' && body !== null) objectByPath.set(path, body);
    if (request.method === 'DELETE') objectByPath.delete(path);
    if (request.method !== 'GET') return response.end();
    if (objectByPath.has(path)) return response.end(objectByPath.get(path));
    response.writeHead(404).end('<Error><Code>NoSuchKey</Code></Error>');
  });
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => stream.resume().on('end', callback),
  }).on('error', () => {});
  const httpPort = await listenOnLoopback(resources.use(httpServer));
  const smtpPort = await listenOnLoopback(resources.use(smtpServer.server));

  const startProxy = async (port: number) =>
    resources.adopt(await startTcpProxy({ host: '127.0.0.1', port }), (proxy) => proxy.close());
  return {
    smtp: await startProxy(smtpPort),
    feed: await startProxy(httpPort),
    photoStore: await startProxy(httpPort),
  };
}
