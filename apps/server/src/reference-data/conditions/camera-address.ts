/** Parses the `Address` column of the camera list. */
import { normalizeName } from '../../roads/names.ts';
import { toKm } from '../../roads/path-geometry.ts';
import { findRouteName } from '../../roads/route-names.ts';

export interface CameraAddress {
  /** After `normalizeName`. */
  text: string;
  route: string | null;
  km: number | null;
  /** On the surface road beside or beneath the route. */
  isSideRoad: boolean;
  ranges: [startKm: number, endKm: number][];
}

const KILOMETRE = String.raw`(?<![\d.])(\d{1,3}(?:\.\d{1,4})?)`;
const UNIT = String.raw`(?:km?|公里)(?:\+(\d{1,3})m?)?`;
const MILEPOST_PATTERN = new RegExp(KILOMETRE + UNIT, 'i');
const RANGE_PATTERN = new RegExp(
  `${KILOMETRE}(?:${UNIT})?(?:主線|處)?[至到~-](?:\\D{0,8}\\d{1,2}\\D?線)?${KILOMETRE}(?:${UNIT})?`,
  'gi',
);

export function parseCameraAddress(address: string): CameraAddress {
  const text = normalizeName(address);
  const surfaceRoute = findRouteName(text);
  const isViaduct = surfaceRoute === '國道1號' && /高架|汐五|五楊/.test(text);
  // A ramp has kilometres of its own.
  const milepost = text.includes('匝道') ? null : MILEPOST_PATTERN.exec(text);
  return {
    text,
    route: isViaduct ? `${surfaceRoute}高架` : surfaceRoute,
    km: milepost && toKm(milepost[1], milepost[2]),
    isSideRoad:
      /側車道|平面|下方|[橋道架線]下(?![行坡山])/.test(text) && !surfaceRoute?.startsWith('國道'),
    ranges: [...text.matchAll(RANGE_PATTERN)]
      .filter(([range]) => MILEPOST_PATTERN.test(range))
      .map((match) => [toKm(match[1], match[2]), toKm(match[3], match[4])]),
  };
}
