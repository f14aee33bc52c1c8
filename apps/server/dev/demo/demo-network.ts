/** A generated road network at Taiwan's coordinates, for development and tests. */
import type { RouteDirection } from '@traffic/core/api/incident';
import type {
  ReferenceCamera,
  ReferenceData,
  ReferenceSection,
} from '../../src/reference-data/reference-data.ts';
import { getLengthKm, getPose } from './centreline.ts';
import { generateCityWays } from './city-grid.ts';
import { DEMO_ROUTES, getDemoPose, type DemoRouteName } from './demo-routes.ts';
import { toReferenceWays } from './demo-way.ts';
import { generateRouteWays } from './route-ways.ts';

/** Ids have the form `1-south-4`: the route's ref, the direction and an index by kilometre. */
export function listDemoSections(): ReferenceSection[] {
  return Object.entries(DEMO_ROUTES).flatMap(([route, { attributes, directions, interchanges }]) =>
    interchanges.slice(1).flatMap((higher, index) =>
      directions.map((direction) => {
        const lower = interchanges[index]!;
        const [start, end] = direction === directions[0] ? [lower, higher] : [higher, lower];
        return {
          id: `${attributes.ref}-${direction}-${index}`,
          route,
          direction,
          startName: start.name,
          endName: end.name,
          startKm: start.km,
          endKm: end.km,
          shape: null,
        };
      }),
    ),
  );
}

function listDemoCameras(): ReferenceCamera[] {
  const rows: [DemoRouteName, RouteDirection, km: number, string, string, limit: number][] = [
    ['國道1號', 'south', 30, '國道1號南向30公里', '北向南', 100],
    ['國道1號', 'north', 70, '國道1號北向70公里', '南向北', 100],
    ['國道5號', 'south', 20, '國道5號南向15.2公里至28.1公里(區間測速)', '北向南', 90],
    ['台9線', 'south', 8, '台9線8公里', '南北雙向', 40],
  ];
  return rows.map(([route, direction, km, address, directionText, speedLimitKmh], index) => ({
    rowNumber: index + 1,
    position: getDemoPose(route, direction, km),
    address,
    directionText,
    speedLimitKmh,
  }));
}

export function generateDemoNetwork(): ReferenceData {
  const routes = Object.entries(DEMO_ROUTES);
  return {
    ways: toReferenceWays([
      ...Object.values(DEMO_ROUTES).flatMap(generateRouteWays),
      ...generateCityWays(),
    ]),
    mileposts: routes.flatMap(([route, { centreline }]) =>
      Array.from({ length: Math.round(getLengthKm(centreline) * 10) + 1 }, (_, index) => ({
        route,
        km: index / 10,
        ...getPose(centreline, index / 10),
      })),
    ),
    facilities: routes.flatMap(([route, { centreline, interchanges }]) =>
      interchanges.map(({ name, km }) => ({
        kind: 'interchange' as const,
        name: `${name}交流道`,
        route,
        km,
        position: getPose(centreline, km),
      })),
    ),
    sections: listDemoSections(),
    cameras: listDemoCameras(),
  };
}
