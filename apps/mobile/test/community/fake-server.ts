import type { Endpoint } from '@traffic/core/api/endpoint';
import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@traffic/core/api/errors';
import { userEndpoints, type Profile } from '@traffic/core/api/users';
import type { z } from 'zod';

interface FakeRequest<Target extends Endpoint> {
  token: string | undefined;
  /** The `:id` segment of the path. */
  id: string | undefined;
  cursor: string | undefined;
  body: z.output<NonNullable<Target['body']>>;
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-a',
    displayName: 'Driver A',
    email: 'a@example.com',
    role: 'driver',
    isSuspended: false,
    thankCount: 0,
    referralCode: 'AB12CD',
    redemptionStatus: 'available',
    redemptionEndsAt: Date.UTC(2030, 0, 15, 12),
    adFree: false,
    createdAt: Date.UTC(2030, 0, 1, 12),
    ...overrides,
  };
}

function createResponse(status: number, body: unknown) {
  return { ok: status === 200, status, json: async () => body } as Response;
}

/**
 * Answers the endpoints that a test handles, and validates each request body with the server's
 * schema. A handler refuses by throwing an `ApiError`; any other error is a lost connection.
 */
export function createFakeServer(profile = createProfile()) {
  const handlers = new Map<Endpoint, jest.Mock>();

  async function answerRequest(input: RequestInfo | URL, init: RequestInit = {}) {
    const url = new URL(String(input));
    for (const [endpoint, handler] of server.isReachable ? handlers : []) {
      const match = url.pathname.match(`^${endpoint.path.replace(':id', '([^/]+)')}$`);
      if (!match || endpoint.method !== init.method) continue;
      try {
        const body = await handler({
          token: new Headers(init.headers).get('authorization')?.replace('Bearer ', ''),
          id: match[1],
          cursor: url.searchParams.get('cursor') ?? undefined,
          body: endpoint.body?.parse(JSON.parse(String(init.body))),
        });
        return createResponse(200, body);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const { code, message, retryAfterS } = error;
        return createResponse(HTTP_STATUS_BY_ERROR_CODE[code], { code, message, retryAfterS });
      }
    }
    throw new TypeError('Network request failed');
  }

  const server = {
    isReachable: true,
    profile,
    fetch: answerRequest,
    /** Replaces the endpoint's handler, and returns it as a mock. */
    handleEndpoint<Target extends Endpoint>(
      endpoint: Target,
      handler: (request: FakeRequest<Target>) => unknown = () => ({}),
    ) {
      const mock = jest.fn(handler);
      handlers.set(endpoint, mock);
      return mock;
    },
    refuseEndpoint(endpoint: Endpoint, code: ApiError['code'], retryAfterS?: number) {
      return server.handleEndpoint(endpoint, () => {
        throw new ApiError(code, `Refused with ${code}.`, retryAfterS);
      });
    },
  };
  server.handleEndpoint(userEndpoints.getProfile, () => server.profile);
  return server;
}

export type FakeServer = ReturnType<typeof createFakeServer>;
