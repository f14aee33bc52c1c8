import type { Endpoint } from '@traffic/core/api/endpoint';
import type { z } from 'zod';
import type { HttpClient, RequestOptions } from './http-client';

/** Has `params`, `query` and `body` where the endpoint declares them. */
export type EndpointInput<Target extends Endpoint> = {
  [Part in keyof Target & ('params' | 'query' | 'body')]: z.input<Target[Part]>;
} & Pick<RequestOptions, 'token' | 'timeoutMs' | 'signal'>;

export type CallEndpoint = <Target extends Endpoint>(
  endpoint: Target,
  input: EndpointInput<Target>,
) => Promise<z.output<Target['response']>>;

export function createEndpointCaller(httpClient: HttpClient): CallEndpoint {
  return <Target extends Endpoint>(endpoint: Target, input: EndpointInput<Target>) => {
    const { params = {}, ...options } = input as Omit<RequestOptions, 'path'> & {
      params?: Record<string, string>;
    };
    return httpClient.requestJson<Target['response']>(endpoint.response, {
      ...options,
      method: endpoint.method,
      path: endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(params[name] ?? ''),
      ),
    });
  };
}
