/** The client of the development server's `/dev/` routes. */
import { routeDirectionSchema } from '@traffic/core/api/incident';
import { z } from 'zod';
import { createHttpClient } from '../../src/api/http-client';
import { readDevConfiguration } from '../dev-configuration';

const carriagewaySchema = z.object({
  direction: routeDirectionSchema,
  isIncreasing: z.boolean(),
  /** In ascending kilometres. `isTunnel` describes the segment to the next vertex. */
  vertices: z.array(
    z.object({ lat: z.number(), lon: z.number(), km: z.number(), isTunnel: z.boolean() }),
  ),
});
export type SimulatedCarriageway = z.infer<typeof carriagewaySchema>;

const statusSchema = z.object({
  routeNames: z.array(z.string()),
  accounts: z.array(z.string()),
  /** Sign-in emails, newest first. */
  messages: z.array(z.string()),
  /** Null when the speeds are not generated. */
  areSpeedsStale: z.boolean().nullable(),
});
export type DevServerStatus = z.infer<typeof statusSchema>;

const httpClient = createHttpClient({
  serverUrl: readDevConfiguration().serverUrl,
  fetch: (url, init) => fetch(url, init),
});

export function fetchStatus(): Promise<DevServerStatus> {
  return httpClient.requestJson(statusSchema, { path: '/dev/status' });
}

export function fetchCarriageways(route: string): Promise<SimulatedCarriageway[]> {
  return httpClient.requestJson(z.array(carriagewaySchema), {
    path: '/dev/carriageways',
    query: { route },
  });
}

export async function setSpeedsStale(isStale: boolean): Promise<void> {
  await httpClient.requestBytes({ method: 'PUT', path: '/dev/speeds', body: { isStale } });
}
