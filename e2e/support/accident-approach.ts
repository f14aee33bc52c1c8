import { expect } from '@playwright/test';
import { getDemoPose } from '../../apps/server/dev/demo/demo-routes.ts';
import { driveRoute } from './drive.ts';

const ROAD = { route: '國道1號', direction: 'south', speedKmh: 100 } as const;
const ACCIDENT_KM = 100;
const START_DISTANCE_M = 1350;

const getKilometre = (distanceM: number) => ACCIDENT_KM - distanceM / 1000;
const getPose = (distanceM: number) =>
  getDemoPose(ROAD.route, ROAD.direction, getKilometre(distanceM));

/** Opens a phone on the freeway, before an accident that another user has reported. */
export async function startAccidentApproach({ server, openPhone }, settings) {
  const poster = await server.createUser('poster@example.com');
  await poster.postReport({ kind: 'accident', ...getPose(0) });
  const phone = await openPhone({
    settings,
    fix: { ...getPose(START_DISTANCE_M), speedKmh: ROAD.speedKmh },
  });
  await expect(phone.page.getByTestId('current-road')).toBeVisible();

  let startKm = getKilometre(START_DISTANCE_M);
  async function driveToDistance(distanceM: number) {
    const endKm = getKilometre(distanceM);
    await driveRoute(phone, { ...ROAD, startKm, endKm });
    startKm = endKm;
  }
  return { phone, driveToDistance };
}
