/** `LISTEN` on a dedicated connection that is replaced when it fails or stops responding. */
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

interface NotificationListenerOptions {
  handlerByChannel: Record<string, (payload: string) => void>;
  /** Runs after each connection, because notifications sent before it are lost. */
  onListening: () => void;
}

export const LISTENER_APPLICATION_NAME = 'traffic-alert-listener';

const RECONNECT_DELAY_MS = 1000;
const PROBE_INTERVAL_MS = 10_000;
const PROBE_TIMEOUT_MS = 5000;

/** Resolves after `stopSignal` aborts and the connection has ended. */
export async function listenForNotifications(
  { pool, logger }: { pool: pg.Pool; logger: Logger },
  { handlerByChannel, onListening }: NotificationListenerOptions,
  stopSignal: AbortSignal,
): Promise<void> {
  while (!stopSignal.aborted) {
    const client = new pg.Client({
      ...pool.options,
      application_name: LISTENER_APPLICATION_NAME,
      query_timeout: PROBE_TIMEOUT_MS,
    });
    const failure = new AbortController();
    const signal = AbortSignal.any([stopSignal, failure.signal]);
    client.on('error', (error) => failure.abort(error));
    client.on('notification', ({ channel, payload }) => handlerByChannel[channel]?.(payload ?? ''));
    try {
      await client.connect();
      for (const channel of Object.keys(handlerByChannel)) {
        await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
      }
      onListening();
      for (;;) {
        await sleep(PROBE_INTERVAL_MS, undefined, { signal });
        await client.query('SELECT 1');
      }
    } catch (error) {
      if (!stopSignal.aborted) logger.warn({ err: error }, 'LISTEN connection failed');
    }
    await client.end();
    await sleep(RECONNECT_DELAY_MS, undefined, { signal: stopSignal }).catch(() => {});
  }
}
