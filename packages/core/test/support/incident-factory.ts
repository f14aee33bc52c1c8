import type { LocatedIncident } from '../../src/api/incident.ts';

export function buildIncident(overrides: Partial<LocatedIncident> = {}): LocatedIncident {
  return {
    id: 'incident-1',
    source: 'community',
    kind: 'accident',
    status: 'active',
    lat: 25,
    lon: 121.5,
    heading: null,
    osmWayId: null,
    extent: null,
    accuracyM: 0,
    oppositePlacement: null,
    roadName: '中山路',
    roadNameEn: 'Zhongshan Road',
    direction: null,
    milepostKm: null,
    endMilepostKm: null,
    county: null,
    text: '',
    summary: {},
    causeIncidentId: null,
    photoId: null,
    thankCount: 0,
    clearedVoteCount: 0,
    createdAt: 0,
    updatedAt: 0,
    expiresAt: Date.UTC(2100, 0),
    ...overrides,
  };
}
