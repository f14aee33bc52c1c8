import type { SectionSpeeds } from '@traffic/core/api/conditions';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

declare module '../database/database.ts' {
  interface Tables {
    sectionSpeeds: { measuredAt: Date; speedsKmh: SectionSpeeds['speedsKmh'] };
  }
}

/** `NOTIFY` channel with no payload: `readSectionSpeeds` has a new result. */
export const SECTION_SPEEDS_CHANNEL = 'section_speeds';

export async function readSectionSpeeds(database: Database): Promise<SectionSpeeds> {
  const row = await database.selectFrom('sectionSpeeds').selectAll().executeTakeFirstOrThrow();
  return { measuredAt: row.measuredAt.getTime(), speedsKmh: row.speedsKmh };
}

export async function writeSectionSpeeds(database: Database, speeds: SectionSpeeds): Promise<void> {
  await database
    .updateTable('sectionSpeeds')
    .set({ measuredAt: new Date(speeds.measuredAt), speedsKmh: speeds.speedsKmh })
    .returning(sql`pg_notify(${SECTION_SPEEDS_CHANNEL}, '')`.as('notification'))
    .execute();
}
