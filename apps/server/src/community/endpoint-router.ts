/** Turns the endpoint declarations of the core package into routes that check access first. */
import type { Access, Endpoint } from '@traffic/core/api/endpoint';
import { ApiError, errorCodeSchema } from '@traffic/core/api/errors';
import { MINUTE_MS } from '@traffic/core/time/clock';
import type { FastifyRequest, FastifySchema, FastifySchemaValidationError } from 'fastify';
import type { z } from 'zod';
import { assertAccess } from '../auth/access.ts';
import type { Caller } from '../auth/session-repository.ts';
import { authenticateToken } from '../auth/session-service.ts';
import type { HttpServer } from '../http/http-server.ts';
import type { CommunityContext } from './community-context.ts';

/**
 * Counted in each node's memory. A write that is refused or changes nothing uses no other limit, and
 * can take the lock that all writes share.
 */
const MAX_REQUESTS_PER_ACCOUNT_PER_MINUTE = 600;

interface EndpointRequest<Declaration extends Endpoint> {
  caller: Declaration['access'] extends 'public' | 'optional' ? Caller | null : Caller;
  params: z.output<Declaration['params']>;
  query: z.output<Declaration['query']>;
  body: z.output<Declaration['body']>;
  /** An IPv4 address, or the /64 prefix of an IPv6 address. */
  clientNetwork: string;
}

/** A handler returns nothing when its response is the empty object. */
type HandlerResult<Response> = Response extends Record<string, never> ? void : Response;

export type AddEndpoints = <Endpoints extends Record<string, Endpoint>>(
  endpoints: Endpoints,
  handlers: {
    [Name in keyof Endpoints]: (
      request: EndpointRequest<Endpoints[Name]>,
    ) => Promise<HandlerResult<z.output<Endpoints[Name]['response']>>>;
  },
) => void;

function getRouteSchema(operationId: string, endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, body, response } = endpoint;
  const security: Record<string, string[]>[] = access === 'public' ? [] : [{ bearerToken: [] }];
  if (access === 'optional') security.push({});
  return {
    operationId,
    summary,
    description: `Access: ${access}.`,
    security,
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { 200: response },
  };
}

/** A rule that a user can break has an `ErrorCode` as its message. */
function assertValidInput({ validationError }: FastifyRequest): void {
  if (!validationError) return;
  const [issue] = validationError.validation as FastifySchemaValidationError[];
  const code = errorCodeSchema.safeParse(issue?.message).data ?? 'invalid_request';
  throw new ApiError(code, validationError.message);
}

export function createEndpointRouter(http: HttpServer, context: CommunityContext): AddEndpoints {
  const callerByRequest = new WeakMap<FastifyRequest, Caller>();
  const countAccountRequest = http.createRateLimit({
    max: MAX_REQUESTS_PER_ACCOUNT_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => callerByRequest.get(request)!.rateLimitSubject,
  });

  async function authorizeRequest(request: FastifyRequest, access: Access): Promise<void> {
    const { authorization } = request.headers;
    if (access === 'public' || (access === 'optional' && authorization === undefined)) return;
    const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const caller = token === undefined ? undefined : await authenticateToken(context, token);
    assertAccess(caller, access);
    callerByRequest.set(request, caller);
    const limit = await countAccountRequest(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    const message = `More than ${limit.max} requests per minute from this account`;
    throw new ApiError('rate_limited', message, limit.ttlInSeconds);
  }

  return (endpoints, handlers) => {
    for (const [name, endpoint] of Object.entries(endpoints)) {
      const handleRequest = handlers[name] as (request: object) => Promise<unknown>;
      http.route({
        method: endpoint.method,
        url: endpoint.path,
        schema: getRouteSchema(name, endpoint),
        bodyLimit: endpoint.bodyLimitBytes,
        attachValidation: true,
        // Runs before the body is read, so that only an account can make the server parse a photo.
        onRequest: (request) => authorizeRequest(request, endpoint.access),
        async handler(request) {
          assertValidInput(request);
          const { params, query, body } = request;
          const caller = callerByRequest.get(request) ?? null;
          const clientNetwork = http.getClientAddress(request.raw);
          return (await handleRequest({ caller, params, query, body, clientNetwork })) ?? {};
        },
      });
    }
  };
}
