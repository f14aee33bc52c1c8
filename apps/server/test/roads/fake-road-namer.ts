import type { RoadNamer } from '../../src/roads/road-namer.ts';

/** Returns fixed names, with the query's own position, heading and way. */
export function createFakeRoadNamer(): RoadNamer {
  return {
    nameRoad: async ({ lat, lon, heading, osmWayId }) => ({
      lat,
      lon,
      heading: heading === null ? null : Math.round(heading) % 360,
      osmWayId: osmWayId ?? null,
      roadName: '中山路',
      roadNameEn: 'Zhongshan Road',
      direction: null,
      milepostKm: null,
      county: '台北市',
    }),
  };
}
