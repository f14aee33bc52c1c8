/** TanStack Query over the declared endpoints. Keys include the account, so that none sees another's data. */
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Endpoint, pageQuerySchema } from '@traffic/core/api/endpoint';
import type { z } from 'zod';
import type { EndpointInput } from '../../api/call-endpoint';
import { useFailureFormatters } from '../../api/failure-reason';
import { useApplication } from '../../application/application-provider';
import { useProfile } from '../account/use-profile';

type ResponseOf<Target extends Endpoint> = z.output<Target['response']>;

interface PagedEndpoint<Page> extends Omit<Endpoint, 'params' | 'body'> {
  query: typeof pageQuerySchema;
  response: z.ZodType<Page>;
}

export function getQueryKey(endpoint: Endpoint, input: object, userId?: string): QueryKey {
  return [endpoint.path, JSON.stringify(input), userId];
}

export function useEndpointQuery<Target extends Endpoint>(
  endpoint: Target,
  input: EndpointInput<Target>,
): UseQueryResult<ResponseOf<Target>> {
  const { callEndpoint } = useApplication().community.account;
  return useQuery({
    queryKey: getQueryKey(endpoint, input, useProfile()?.id),
    queryFn: () => callEndpoint(endpoint, input),
  });
}

export function useEndpointPages<Page extends { nextCursor: string | null }>(
  endpoint: PagedEndpoint<Page>,
): UseInfiniteQueryResult<InfiniteData<Page>> {
  const { callEndpoint } = useApplication().community.account;
  return useInfiniteQuery({
    queryKey: getQueryKey(endpoint, {}, useProfile()?.id),
    queryFn: ({ pageParam }) => callEndpoint(endpoint, { query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page) => page.nextCursor,
  });
}

/** Reports the result in a toast and reloads the visible lists. `onSuccess` outlives the component. */
export function useEndpointAction<Target extends Endpoint>(
  endpoint: Target,
  successMessage: string,
  onSuccess?: () => void,
): UseMutationResult<ResponseOf<Target>, Error, EndpointInput<Target>> {
  const { community, toasts } = useApplication();
  const { formatError } = useFailureFormatters();
  return useMutation({
    mutationFn: (input: EndpointInput<Target>) => community.account.callEndpoint(endpoint, input),
    onSuccess() {
      toasts.showToast(successMessage, 'success');
      onSuccess?.();
      void community.queryClient.invalidateQueries();
    },
    onError: (error) => toasts.showToast(formatError(error), 'error'),
  });
}
