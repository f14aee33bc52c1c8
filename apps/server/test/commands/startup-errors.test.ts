import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { execaNode } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { parseDevOptions } from '../../dev/dev-options.ts';
import { parseEnvironment } from '../../src/commands/environment.ts';
import { describeFailure } from '../../src/commands/run-command.ts';
import { configurationSchema } from '../../src/configuration.ts';
import { withDatabase } from '../../src/database/database.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

async function listenOnFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { listener, port: listener.address().port };
}

test('npm run dev prints one line with the fix when its port is in use', async () => {
  const { listener, port } = await listenOnFreePort();
  onTestFinished(() => void listener.close());
  const { stderr, exitCode } = await execaNode(
    path.join(import.meta.dirname, '../../dev/main.ts'),
    {
      env: { PORT: String(port), NODE_NO_WARNINGS: '1' },
      nodeOptions: [],
      reject: false,
    },
  );
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(new RegExp(`^.*:${port}\\. .*set PORT.*$`));
});

test('a stopped PostgreSQL server gives one line with the fix', async () => {
  const { listener, port } = await listenOnFreePort();
  await once(listener.close(), 'close');
  const message = await withDatabase(`postgres://127.0.0.1:${port}/absent`, migrateDatabase).catch(
    describeFailure,
  );
  expect(message).toMatch(/^.*Start PostgreSQL.*$/);
});

test('a missing PostGIS gives one line with the fix', () => {
  const error = Object.assign(new Error('extension "postgis" is not available'), { code: '0A000' });
  expect(describeFailure(error)).toMatch(/^.*Install PostGIS.*$/);
});

test('the configuration error names each variable and no value', () => {
  const environment = { AUTH_SECRET: 'hunter2', PORT: 'eighty', SMTP_URL: '', MAIL_FROM: 'a@b.tw' };
  expect(() => parseEnvironment(configurationSchema, environment)).toThrow(
    /^(?!.*hunter2)DATABASE_URL is not set.*\nPORT is invalid.*\nAUTH_SECRET is invalid.*\nSMTP_URL is not set/s,
  );
});

test.each([
  [['--feed-start', '2026-01-26T08:00'], '--feed-start needs --feed-dir'],
  [['--feed-dir', '.'], '--feed-dir needs --reference-dir'],
  [['--feed-dir', import.meta.dirname, '--reference-dir', '.'], 'has no saved response'],
])('npm run dev refuses %j', async (args, message) => {
  await expect(parseDevOptions(args)).rejects.toThrow(message);
});
