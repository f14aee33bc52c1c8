/** Structured logs that cannot record a driver's route or credentials. */
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { serializeError } from './error-serializer.ts';

const SENSITIVE_KEYS = ['token', 'deviceToken', 'authorization', 'email', 'ip', 'lat', 'lon'];

export const LOG_SERIALIZERS = {
  err: serializeError,
  // The URL of a tile or box request is a position, and the client's address identifies its owner.
  req: (request: FastifyRequest): object => ({
    method: request.method,
    route: request.routeOptions.url ?? null,
  }),
};

/** Writes JSON lines to `destination`, by default the standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: LOG_SERIALIZERS,
      redact: SENSITIVE_KEYS,
      hooks: {
        // Without a message argument, pino copies the unredacted `err.message` into `msg`.
        logMethod(logArguments, log) {
          const [fields] = logArguments;
          if (logArguments.length === 1 && typeof fields === 'object') log.call(this, fields, '');
          else log.apply(this, logArguments);
        },
      },
    },
    destination,
  );
}
