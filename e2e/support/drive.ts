import type { RouteDirection } from '@traffic/core/api/incident';
import { getDemoPose, type DemoRouteName } from '../../apps/server/dev/demo/demo-routes.ts';
import type { Phone } from './phone.ts';

interface Drive {
  route: DemoRouteName;
  direction: RouteDirection;
  startKm: number;
  endKm: number;
  speedKmh: number;
}

const FIX_INTERVAL_S = 2;

/** Runs in the page. Moves its clock forwards, and resolves `nextFix` at the next location fix. */
function advancePageTime({ durationMs, lat, lon }) {
  if (window.clockOffsetMs === undefined) {
    const getRealTime = Date.now;
    Date.now = () => getRealTime() + window.clockOffsetMs;
    Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: () => Date.now() });
    window.clockOffsetMs = 0;
  }
  window.clockOffsetMs += Math.max(0, durationMs - (Date.now() - (window.fixTimeMs ?? Date.now())));
  window.fixTimeMs = Date.now();
  window.nextFix = new Promise((resolve) => {
    const watchId = navigator.geolocation.watchPosition(({ coords }) => {
      if (Math.abs(coords.latitude - lat) + Math.abs(coords.longitude - lon) > 1e-9) return;
      navigator.geolocation.clearWatch(watchId);
      // Lets the requests that this fix starts make progress.
      setTimeout(resolve, 40);
    });
  });
}

/** Drives along a demo route through the browser's real geolocation, faster than real time. */
export async function driveRoute(phone: Phone, drive: Drive) {
  const { route, direction, startKm, endKm, speedKmh } = drive;
  const stepCount = Math.round((Math.abs(endKm - startKm) / speedKmh) * (3600 / FIX_INTERVAL_S));
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
    const pose = getDemoPose(
      route,
      direction,
      startKm + ((endKm - startKm) * stepIndex) / stepCount,
    );
    await phone.page.evaluate(advancePageTime, { durationMs: FIX_INTERVAL_S * 1000, ...pose });
    await phone.setFix({ ...pose, speedKmh });
    await phone.page.evaluate(() => window.nextFix);
  }
}
