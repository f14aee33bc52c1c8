/** The names and routes of one road dataset, read on first use. */
import type { BoundingBox } from '@traffic/core/geo/geometry';
import { LRUCache } from 'lru-cache';
import { readConditions } from '../conditions/conditions-repository.ts';
import type { Database } from '../database/database.ts';
import { findDatasetVersion, findRoute } from '../roads/road-repository.ts';
import { indexFacilities } from './facility-mentions.ts';
import {
  listRouteFacilities,
  listSearchNames,
  listTownships,
  type Township,
} from './gazetteer-repository.ts';
import type { NamedRoute } from './route-geocoder.ts';

export interface Gazetteer {
  findRoute(name: string): Promise<NamedRoute | null>;
  listTownships(): Promise<Township[]>;
  /** Search names, without numbered lanes and alleys. */
  getStreetNames(county: string): Promise<ReadonlySet<string>>;
}

/** Above the number of Taiwan's freeways and provincial highways. */
const MAX_CACHED_VALUE_COUNT = 200;
const STREET_NAME = /(?<=..)(?:[路街道段]|(?<!\d)巷|高架)$|.橋$/;
/** Ways that are named after their type or their destination. */
const GENERIC_NAME =
  /^(?:(?:產業|平面|高架|快速|聯絡|替代|外環|防汛|施工)道?路|[快慢機汽側]{1,2}車(?:專用)?道|(?:車行|人行)?地下道|人行道|自行車道|迴轉道|交流道|聯絡道|(?:[出入]口)?匝道|[陸便天吊大]橋|高架橋|高速公路|往.*)$/;

/** Keeps each result; a rejection is not kept. */
function memoizeLoader<Value>(
  load: (key: string) => Promise<Value>,
): (key: string) => Promise<Value> {
  const cache = new LRUCache<string, { value: Value }>({
    max: MAX_CACHED_VALUE_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: async (key) => ({ value: await load(key) }),
  });
  return async (key) => (await cache.forceFetch(key)).value;
}

export function mergeBoxes(boxes: readonly BoundingBox[]): BoundingBox {
  return {
    west: Math.min(...boxes.map((box) => box.west)),
    south: Math.min(...boxes.map((box) => box.south)),
    east: Math.max(...boxes.map((box) => box.east)),
    north: Math.max(...boxes.map((box) => box.north)),
  };
}

export function createGazetteer(database: Database): Gazetteer {
  const loadTownships = memoizeLoader(() => listTownships(database));
  const loadSections = memoizeLoader(async () => (await readConditions(database)).sections);
  return {
    listTownships: () => loadTownships(''),
    findRoute: memoizeLoader(async (name) => {
      const datasetVersion = await findDatasetVersion(database);
      const route =
        datasetVersion === null ? undefined : await findRoute(database, datasetVersion, name);
      if (route === undefined) return null;
      const facilities = await listRouteFacilities(database, name);
      return { ...route, facilityIndex: indexFacilities(name, facilities, await loadSections('')) };
    }),
    getStreetNames: memoizeLoader(async (county) => {
      const townships = (await loadTownships('')).filter((township) => township.county === county);
      const names = await listSearchNames(database, mergeBoxes(townships));
      const streetNames = names.filter(
        (name) => STREET_NAME.test(name) && !GENERIC_NAME.test(name),
      );
      // Reporters say 大中路 for 大中一路 and 大中二路, and 民權路 for 民權東路.
      return new Set(
        streetNames.flatMap((name) => [name, name.replace(/(?<=^..)[一二三四東西南北]路$/, '路')]),
      );
    }),
  };
}
