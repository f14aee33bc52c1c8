/** Each fault is a function that resolves when the fault has ended. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { CommandError } from '../../src/commands/run-command.ts';
import { LISTENER_APPLICATION_NAME } from '../../src/database/notification-listener.ts';

async function runRestartCommand(command: string) {
  // A server that the command starts would keep inherited streams open.
  const [exitCode] = await once(spawn(command, { shell: true, stdio: 'ignore' }), 'exit');
  if (exitCode !== 0) throw new CommandError(`--restart-command exited with code ${exitCode}`);
}

export function listFaults({ nodes, services, subscribers, random }, options) {
  const { faultDurationMs, restartCommand } = options;

  async function disruptProxies(proxies, mode: 'refuse' | 'hang') {
    for (const proxy of proxies) {
      proxy.setMode(mode);
      if (mode === 'hang') proxy.freezeConnections();
      else proxy.cutConnections();
    }
    await sleep(faultDurationMs);
    for (const proxy of proxies) {
      proxy.setMode('forward');
      proxy.cutConnections();
    }
  }

  async function restartNode(signal: NodeJS.Signals, expectedExitCode: number | null) {
    const node = random.pickItem(nodes);
    const exitCode = await node.getProcess().stop(signal);
    if (exitCode !== expectedExitCode) {
      throw new Error(`${signal} gave exit code ${exitCode}:\n${node.getOutput().slice(-4000)}`);
    }
    await node.restartProcess();
  }

  const databaseProxies = nodes.map((node) => node.databaseProxy);
  return Object.entries({
    'kill a node': () => restartNode('SIGKILL', null),
    'shut a node down': () => restartNode('SIGTERM', 0),
    async 'freeze a node'() {
      const { child } = random.pickItem(nodes).getProcess();
      child.kill('SIGSTOP');
      await sleep(faultDurationMs);
      child.kill('SIGCONT');
    },
    ...(restartCommand && { 'restart PostgreSQL': () => runRestartCommand(restartCommand) }),
    'cut the database connections': () => disruptProxies(databaseProxies, 'refuse'),
    "hang one node's database connections": () =>
      disruptProxies([random.pickItem(databaseProxies)], 'hang'),
    async 'cut the LISTEN connections'() {
      for (const proxy of databaseProxies) {
        const signal = AbortSignal.timeout(60_000);
        while (proxy.cutConnections(LISTENER_APPLICATION_NAME) === 0)
          await sleep(50, null, { signal });
      }
    },
    async 'stall a subscriber'() {
      const resumeSocket = random.pickItem(subscribers).stallSocket();
      await sleep(faultDurationMs);
      resumeSocket();
    },
    'reconnect all clients': () => nodes.forEach((node) => node.clientProxy.cutConnections()),
    'hang SMTP, the feed and the photo store': () =>
      disruptProxies(Object.values(services), 'hang'),
    'fail SMTP, the feed and the photo store': () =>
      disruptProxies(Object.values(services), 'refuse'),
  });
}
