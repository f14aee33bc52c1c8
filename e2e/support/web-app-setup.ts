import serveStatic from '@fastify/static';
import Fastify from 'fastify';
import { DEV_PROJECT_DIRECTORY } from '../../apps/server/dev/expo-project.ts';
import { exportWebBuild } from './web-export.ts';

/** Exports and serves the app's dev entry point once, unless WEB_APP_URL names a running one. */
export default async function serveWebApp() {
  if (process.env.WEB_APP_URL) return;
  const http = Fastify({ forceCloseConnections: true });
  await http.register(serveStatic, { root: await exportWebBuild(DEV_PROJECT_DIRECTORY) });
  http.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  process.env.WEB_APP_URL = await http.listen({ host: '127.0.0.1', port: 0 });
  return () => http.close();
}
