/** What the simulator page needs from the development server. */
import { ApiError } from '@traffic/core/api/errors';
import { z } from 'zod';
import type { Server } from '../src/create-server.ts';
import { DEMO_EMAILS } from './demo-community.ts';
import type { DemoSpeedFeed } from './demo-speed-feed.ts';

const MAX_MESSAGE_COUNT = 5;

export function registerDevRoutes(
  { http, database }: Server,
  { messages, speedFeed }: { messages: readonly string[]; speedFeed: DemoSpeedFeed | null },
): void {
  http.get('/dev/status', { schema: { hide: true } }, async () => {
    const routes = await database.selectFrom('roadRoutes').select('name').execute();
    return {
      routeNames: routes
        .map(({ name }) => name)
        .sort(new Intl.Collator('zh', { numeric: true }).compare),
      accounts: Object.values(DEMO_EMAILS),
      messages: messages.slice(-MAX_MESSAGE_COUNT).reverse(),
      areSpeedsStale: speedFeed?.isStale ?? null,
    };
  });

  http.get(
    '/dev/carriageways',
    { schema: { hide: true, querystring: z.object({ route: z.string() }) } },
    async ({ query }) => {
      const { carriageways } = await database
        .selectFrom('roadRoutes')
        .select('carriageways')
        .where('name', '=', query.route)
        .executeTakeFirstOrThrow(() => new ApiError('not_found', `Unknown route ${query.route}`));
      const tunnels = await database
        .selectFrom('roadWays')
        .select('osmWayId')
        .where('isTunnel', '=', true)
        .execute();
      const tunnelWayIds = new Set<number | null>(tunnels.map(({ osmWayId }) => osmWayId));
      return carriageways.map(({ parts, ...carriageway }) => ({
        ...carriageway,
        vertices: parts.flat().map(([lon, lat, km, osmWayId]) => ({
          lat,
          lon,
          km,
          isTunnel: tunnelWayIds.has(osmWayId),
        })),
      }));
    },
  );

  http.put(
    '/dev/speeds',
    { schema: { hide: true, body: z.object({ isStale: z.boolean() }) } },
    ({ body }) => {
      if (speedFeed) speedFeed.isStale = body.isStale;
      return {};
    },
  );
}
