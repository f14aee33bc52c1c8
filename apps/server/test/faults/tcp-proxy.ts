/** A loopback TCP proxy that injects network faults. */
import { once } from 'node:events';
import net from 'node:net';

type ProxyMode = 'forward' | 'refuse' | 'hang';

export async function startTcpProxy(target: { host: string; port: number }) {
  const connections = new Set<{ sockets: net.Socket[]; firstChunk: string }>();
  let mode: ProxyMode = 'forward';

  const server = net.createServer({ noDelay: true }, (client) => {
    if (mode === 'refuse') return void client.destroy();
    const upstream = net.connect({ ...target, noDelay: true });
    const connection = { sockets: [client, upstream], firstChunk: '' };
    connections.add(connection);
    for (const socket of connection.sockets) {
      socket.on('error', () => {});
      socket.on('close', () => {
        connections.delete(connection);
        connection.sockets.forEach((peer) => peer.destroySoon());
      });
    }
    if (mode === 'hang') return;
    client.once('data', (chunk) => (connection.firstChunk = chunk.toString('latin1')));
    client.pipe(upstream).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Selects the connections whose client's first bytes contain `text`. */
  const listSockets = (text = '') =>
    [...connections]
      .filter(({ firstChunk }) => firstChunk.includes(text))
      .flatMap(({ sockets }) => sockets);

  function cutConnections(text?: string) {
    const sockets = listSockets(text);
    sockets.forEach((socket) => socket.destroy());
    return sockets.length / 2;
  }

  return {
    port: (server.address() as net.AddressInfo).port,
    /** Applies to new connections. */
    setMode: (nextMode: ProxyMode) => void (mode = nextMode),
    cutConnections,
    /** Leaves the connections open and never forwards on them again, as a lost route does. */
    freezeConnections: (text?: string) =>
      listSockets(text).forEach((socket) => socket.unpipe().pause()),
    async close() {
      mode = 'refuse';
      cutConnections();
      await once(server.close(), 'close');
    },
  };
}

/** Returns a proxy for the server that `targetUrl` names, and the URL that leads through it. */
export async function startUrlProxy(targetUrl: string) {
  const url = new URL(targetUrl);
  const proxy = await startTcpProxy({ host: url.hostname, port: Number(url.port) || 5432 });
  url.host = `127.0.0.1:${proxy.port}`;
  return { ...proxy, url: url.href };
}
