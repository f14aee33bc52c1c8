import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { ApiError } from '@traffic/core/api/errors';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAddressLimit } from './address-limit.ts';
import { drainConnectionsOnClose } from './connection-drain.ts';
import { sendError } from './error-handler.ts';
import { DEFAULT_HTTP_OPTIONS, type HttpOptions } from './http-options.ts';
import { LOG_SERIALIZERS } from './logger.ts';
import { registerOpenApi } from './openapi.ts';
import { RequestLogController } from './request-log-controller.ts';

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A route that takes a photo sets its own `bodyLimit`. */
const MAX_BODY_BYTES = 16 * 1024;
const HEADERS_TIMEOUT_MS = 20_000;
/** Enough to upload a photo at 100 kbit/s. */
const REQUEST_TIMEOUT_MS = 60_000;
const SOCKET_INACTIVITY_TIMEOUT_MS = 120_000;
const PREFLIGHT_MAX_AGE_S = 7200;

export async function createHttpServer(
  logger: FastifyBaseLogger,
  optionOverrides: Partial<HttpOptions> = {},
): Promise<HttpServer> {
  const options = { ...DEFAULT_HTTP_OPTIONS, ...optionOverrides };
  const http = Fastify({
    loggerInstance: logger.child({}, { serializers: LOG_SERIALIZERS }),
    logController: new RequestLogController(),
    trustProxy: options.trustedProxies.length > 0 && options.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that arrives during shutdown is served, with `Connection: close`.
    return503OnClosing: false,
    frameworkErrors: sendError,
    http: {
      headersTimeout: HEADERS_TIMEOUT_MS,
      shouldUpgradeCallback: (request) => request.headers.upgrade?.toLowerCase() === 'websocket',
    },
  }).withTypeProvider<ZodTypeProvider>();

  // Not Fastify's `connectionTimeout`, whose timer every WebSocket write would go on refreshing.
  http.server.prependListener('request', ({ socket }) =>
    socket.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS),
  );

  drainConnectionsOnClose(http);

  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.removeContentTypeParser('text/plain');
  http.setErrorHandler(sendError);
  http.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches this method and path');
  });
  http.addHook('onRequest', (_request, reply, done) => {
    // A cacheable route overwrites this header.
    reply.header('cache-control', 'no-store');
    done();
  });

  await http.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // Photos are public, and a web build on another origin loads them without CORS.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    xFrameOptions: { action: 'deny' },
    // Only discontinued browsers and plug-ins read these, and each response would carry them.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  if (options.corsOrigins.length > 0) {
    await http.register(cors, {
      origin: options.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['etag', 'retry-after'],
      maxAge: PREFLIGHT_MAX_AGE_S,
    });
  }
  await registerAddressLimit(http, options);
  await http.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await registerOpenApi(http);
  return http;
}
