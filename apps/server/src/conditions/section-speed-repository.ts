import type { SectionSpeeds } from '@traffic/core/api/conditions';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';

declare module '../database/database.ts' {
  interface Tables {
    sectionSpeeds: { polledAt: Date; measuredAt: Date; speedsKmh: SectionSpeeds['speedsKmh'] };
  }
}

/** `NOTIFY` channel with no payload: `readSectionSpeeds` has a new result. */
export const SECTION_SPEEDS_CHANNEL = 'section_speeds';

export async function readSectionSpeeds(database: Database): Promise<SectionSpeeds> {
  const row = await database.selectFrom('sectionSpeeds').selectAll().executeTakeFirstOrThrow();
  return { measuredAt: row.measuredAt.getTime(), speedsKmh: row.speedsKmh };
}

/** Records a poll at `nowMs`, unless any node has made one within `minIntervalMs` of that time. */
export async function claimPoll(
  database: Database,
  nowMs: number,
  minIntervalMs: number,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('sectionSpeeds')
    .set({ polledAt: new Date(nowMs) })
    .where((builder) =>
      builder('polledAt', '<=', new Date(nowMs - minIntervalMs)).or(
        'polledAt',
        '>',
        new Date(nowMs + minIntervalMs),
      ),
    )
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function writeSectionSpeeds(database: Database, speeds: SectionSpeeds): Promise<void> {
  await database
    .updateTable('sectionSpeeds')
    .set({ measuredAt: new Date(speeds.measuredAt), speedsKmh: speeds.speedsKmh })
    .returning(sql`pg_notify(${SECTION_SPEEDS_CHANNEL}, '')`.as('notification'))
    .execute();
}
