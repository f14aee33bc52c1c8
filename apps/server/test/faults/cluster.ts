/** Two production processes, each with a fault proxy before it and one before its database. */
import {
  createProductionEnvironment,
  PRODUCTION_ENTRY_PATH,
  startServerProcess,
} from '../../../../bench/server/server-process.ts';
import { startOutsideServices } from './outside-services.ts';
import { startUrlProxy } from './tcp-proxy.ts';

async function startNode({ databaseUrl, authSecret }, services, resources: AsyncDisposableStack) {
  const databaseProxy = resources.adopt(await startUrlProxy(databaseUrl), (proxy) => proxy.close());
  const environment = {
    ...createProductionEnvironment(databaseProxy.url, authSecret, services.feed.port),
    SMTP_URL: `smtp://127.0.0.1:${services.smtp.port}`,
    S3_ENDPOINT: `http://127.0.0.1:${services.photoStore.port}`,
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: 'test',
  };
  const processes = [await startServerProcess(PRODUCTION_ENTRY_PATH, environment)];
  const getProcess = () => processes.at(-1);
  resources.defer(async () => void (await getProcess().stop('SIGKILL')));
  const { origin } = getProcess();
  return {
    databaseProxy,
    clientProxy: resources.adopt(await startUrlProxy(origin), (proxy) => proxy.close()),
    getProcess,
    getOutput: () => processes.map(({ getOutput }) => getOutput()).join(''),
    async restartProcess() {
      const PORT = new URL(origin).port;
      processes.push(await startServerProcess(PRODUCTION_ENTRY_PATH, { ...environment, PORT }));
    },
  };
}

export async function startCluster(scratch, resources: AsyncDisposableStack) {
  const services = await startOutsideServices(resources);
  const nodes = await Promise.all([0, 1].map(() => startNode(scratch, services, resources)));
  return { nodes, services };
}
