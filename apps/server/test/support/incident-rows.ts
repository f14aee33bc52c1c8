import type { NewIncidentRow } from '../../src/incidents/incident-table.ts';

export function insertIncident({ database, clock }, overrides: Partial<NewIncidentRow> = {}) {
  return database
    .insertInto('incidents')
    .values({
      source: 'community',
      kind: 'accident',
      status: 'active',
      lat: 25,
      lon: 121.5,
      roadName: '中山路',
      roadNameEn: 'Zhongshan Road',
      createdAt: new Date(clock.now()),
      updatedAt: new Date(clock.now()),
      expiresAt: new Date(clock.now() + 3_600_000),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
