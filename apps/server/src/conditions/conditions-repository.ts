import type { RoadSection, RouteOverview, SpeedCamera } from '@traffic/core/api/conditions';
import type { JSONColumnType } from 'kysely';
import type { Database } from '../database/database.ts';

/** The parts of traffic conditions that change only with the dataset, in their API form. */
export interface Conditions {
  cameras: SpeedCamera[];
  sections: RoadSection[];
  routes: RouteOverview[];
}

declare module '../database/database.ts' {
  interface Tables {
    datasetConditions: { datasetVersion: number } & {
      [Key in keyof Conditions]: JSONColumnType<Conditions[Key]>;
    };
  }
}

export async function insertConditions(
  database: Database,
  datasetVersion: number,
  { cameras, sections, routes }: Conditions,
): Promise<void> {
  await database
    .insertInto('datasetConditions')
    .values({
      datasetVersion,
      cameras: JSON.stringify(cameras),
      sections: JSON.stringify(sections),
      routes: JSON.stringify(routes),
    })
    .execute();
}

/** Reads the current dataset; the lists are empty before the first import. */
export async function readConditions(database: Database): Promise<Conditions> {
  const conditions = await database
    .selectFrom('datasetConditions')
    .select(['cameras', 'sections', 'routes'])
    .orderBy('datasetVersion', 'desc')
    .limit(1)
    .executeTakeFirst();
  return conditions ?? { cameras: [], sections: [], routes: [] };
}
