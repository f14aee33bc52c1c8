import type { RoadPlacement, RouteDirection } from '@traffic/core/api/incident';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/database.ts';
import { findCounty, findDatasetVersion, findRoute } from './road-repository.ts';
import { placeRange, selectCarriageway } from './route-placement.ts';
import type { Route } from './route.ts';

export interface MilepostQuery {
  /** As `parseRouteName` returns it. */
  route: string;
  km: number;
  /** The other end of a range; may be lower than `km`. */
  endKm?: number | null;
  /** Null selects both carriageways. */
  direction: RouteDirection | null;
}

export interface MilepostLocation {
  /** For a range, the position is the end that traffic reaches first. */
  placement: RoadPlacement;
  /** Set only when the query has no direction. */
  oppositePlacement: RoadPlacement | null;
  /** The signed direction of `placement`. */
  direction: RouteDirection;
  /** Whether the traffic of `placement` moves towards higher kilometres. */
  isIncreasing: boolean;
  county: string | null;
}

export interface MilepostLocator {
  /** Returns null for an unknown route, and for a kilometre beyond it or in a milepost gap. */
  locateMilepost(query: MilepostQuery): Promise<MilepostLocation | null>;
}

/** Above the number of Taiwan's freeways and provincial highways. */
const MAX_CACHED_ROUTE_COUNT = 150;

export function createMilepostLocator(database: Database): MilepostLocator {
  const routes = new LRUCache<string, Route, { datasetVersion: number; name: string }>({
    max: MAX_CACHED_ROUTE_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleRoute, { context }) =>
      findRoute(database, context.datasetVersion, context.name),
  });

  return {
    async locateMilepost({ route: name, km, endKm, direction }) {
      const datasetVersion = await findDatasetVersion(database);
      if (datasetVersion === null) return null;
      const route = await routes.fetch(`${datasetVersion}/${name}`, {
        context: { datasetVersion, name },
      });
      if (route === undefined) return null;
      const carriageways = direction
        ? [selectCarriageway(route, direction, km)]
        : route.carriageways;
      const [first, second] = carriageways.flatMap((carriageway) => {
        const placement = placeRange(carriageway, km, endKm ?? km);
        return placement === null ? [] : [{ carriageway, placement }];
      });
      if (first === undefined) return null;
      return {
        placement: first.placement,
        oppositePlacement: second?.placement ?? null,
        direction: first.carriageway.direction,
        isIncreasing: first.carriageway.isIncreasing,
        county: await findCounty(database, first.placement),
      };
    },
  };
}
