/** Serializes the current dataset's cameras, sections and routes once per node. */
import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/database.ts';
import { compressBody } from '../roads/compressed-response.ts';
import { findDatasetVersion } from '../roads/road-repository.ts';
import { readConditions, type Conditions } from './conditions-repository.ts';

interface SerializedResponse {
  /** A hash of the content, so that an import that changes nothing causes no download. */
  etag: string;
  compressedBody: Uint8Array;
}

interface CachedConditions extends Record<keyof Conditions, SerializedResponse> {
  sectionIds: Set<string>;
}

export interface ConditionsCache {
  getConditions(): Promise<CachedConditions>;
}

async function serializeResponse(response: Partial<Conditions>): Promise<SerializedResponse> {
  const body = JSON.stringify(response);
  return {
    etag: `"${hash('sha256', body, 'base64url')}"`,
    compressedBody: await compressBody(body),
  };
}

export function createConditionsCache(database: Database): ConditionsCache {
  const cache = new LRUCache<number, CachedConditions>({
    max: 1,
    ignoreFetchAbort: true,
    async fetchMethod() {
      const { cameras, sections, routes } = await readConditions(database);
      return {
        cameras: await serializeResponse({ cameras }),
        sections: await serializeResponse({ sections }),
        routes: await serializeResponse({ routes }),
        sectionIds: new Set(sections.map(({ id }) => id)),
      };
    },
  });
  return { getConditions: async () => cache.forceFetch((await findDatasetVersion(database)) ?? 0) };
}
