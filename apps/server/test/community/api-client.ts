import { authEndpoints } from '@traffic/core/api/auth';
import { blockEndpoints } from '@traffic/core/api/blocks';
import type { Endpoint } from '@traffic/core/api/endpoint';
import { moderationEndpoints } from '@traffic/core/api/moderation';
import { reportEndpoints } from '@traffic/core/api/reports';
import { referralEndpoints, userEndpoints } from '@traffic/core/api/users';
import { voteEndpoints } from '@traffic/core/api/votes';

const ENDPOINTS: Record<string, Endpoint> = {
  ...authEndpoints,
  ...userEndpoints,
  ...referralEndpoints,
  ...reportEndpoints,
  ...voteEndpoints,
  ...blockEndpoints,
  ...moderationEndpoints,
};

/**
 * Has one method per endpoint. A method takes the path's id if it has one, then the body or query,
 * and resolves to the response body with `statusCode`.
 */
export function createApiClient(http, token?: string, remoteAddress = '127.0.0.1') {
  const callEndpoint = async (endpoint: Endpoint, ...values) => {
    const url = endpoint.params ? endpoint.path.replace(':id', values.shift()) : endpoint.path;
    const response = await http.inject({
      method: endpoint.method,
      url,
      headers: token === undefined ? {} : { authorization: `Bearer ${token}` },
      [endpoint.query ? 'query' : 'body']: values[0],
      remoteAddress,
    });
    return { statusCode: response.statusCode, ...response.json() };
  };
  return Object.fromEntries(
    Object.entries(ENDPOINTS).map(([name, endpoint]) => [name, callEndpoint.bind(null, endpoint)]),
  );
}

/** Counts responses by error code, with `ok` for successes. */
export function countResults(responses) {
  const groups = Object.groupBy(responses, (response) => response.code ?? 'ok');
  return Object.fromEntries(Object.entries(groups).map(([code, group]) => [code, group.length]));
}

export function runInParallel(count: number, operation: (index: number) => Promise<unknown>) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}
