import closeWithGrace from 'close-with-grace';
import type { Logger } from 'pino';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Runs `closeServer` on a termination signal or an uncaught error, and then exits the process. */
export function enableGracefulShutdown(logger: Logger, closeServer: () => Promise<void>): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error, signal }) => {
    if (error) logger.fatal({ err: error }, 'shutting down after an uncaught error');
    else logger.info({ signal }, 'shutting down');
    await closeServer();
  });
}
