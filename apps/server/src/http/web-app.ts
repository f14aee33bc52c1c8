/** Serves the exported web build as a single-page application. */
import path from 'node:path';
import serveStatic from '@fastify/static';
import type { HttpServer } from './http-server.ts';

interface WebAppOptions {
  /** The output directory of `expo export --platform web`. */
  directory: string;
  baseMapOrigins: readonly string[];
}

const CONTENT_HASH_PATTERN = /[.-][\da-f]{32}[.@]/;
/** The app's routes have no file extension. */
const NON_APP_PATH_PATTERN = /^(v\d+|health|metrics)(\/|$)|\./;

function createContentSecurityPolicy(baseMapOrigins: readonly string[]): string {
  const dataSources = ["'self'", 'data:', 'blob:', ...baseMapOrigins].join(' ');
  return [
    "default-src 'self'",
    // React Native Web inserts its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    "worker-src 'self' blob:",
    `img-src ${dataSources}`,
    `connect-src ${dataSources}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export async function registerWebApp(http: HttpServer, options: WebAppOptions): Promise<void> {
  const contentSecurityPolicy = createContentSecurityPolicy(options.baseMapOrigins);
  await http.register(serveStatic, {
    root: path.resolve(options.directory),
    // One route per file that exists at startup, so no request path reaches the file system.
    wildcard: false,
    globIgnore: ['**/*.map', 'metadata.json'],
    cacheControl: false,
    setHeaders(reply, filePath) {
      const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
      reply.headers({
        'cache-control': isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
        // On every file, because MapLibre's worker takes its policy from its own script's response.
        'content-security-policy': contentSecurityPolicy,
      });
    },
  });
  http.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
    if (NON_APP_PATH_PATTERN.test(request.params['*'])) reply.callNotFound();
    else reply.sendFile('index.html');
  });
}
