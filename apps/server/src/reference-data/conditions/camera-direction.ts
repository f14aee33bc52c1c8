/** Parses the `direct` column of the camera list, in which each police bureau has its own spelling. */
import { normalizeSpelling } from '../../roads/names.ts';

export interface EnforcedDirection {
  /** A multiple of 45 degrees. */
  heading: number;
  /** Overrides the row's limit, as in 南向60北向70. */
  speedLimitKmh?: number;
}

const HEADINGS: Record<string, number> = {
  北: 0,
  東北: 45,
  東: 90,
  東南: 135,
  南: 180,
  西南: 225,
  西: 270,
  西北: 315,
};
const POINT = '[東西][南北]?|[南北]';
const LIMIT_PATTERN = new RegExp(`(${POINT})[向下上行](\\d{2,3})`, 'g');
const AXIS_PATTERN = /(南(?=北)|北(?=南)|東(?=西)|西(?=東)).(?:[雙相]?向|$)/;
const TWO_WAY_PATTERN = /[雙相多]向/;
/** Matches 北向南, 東往西向, 南下車道 and 介壽路往北, but no destination such as 往南崁 or 往台北. */
const TRAVEL_PATTERN = new RegExp(
  `(?:^由?(?:(?:${POINT})[向至到朝])?|往)(${POINT})[向下上行]?(?:方向|車道)?$`,
);
/** 東西向快速公路 is a road's name. */
const ADDRESS_PATTERN = /(南(?=下)|北(?=上)|(?<![東西南北])[東西南北](?=向(?![東西南北])))/g;

function listUniqueDirections(points: (string | undefined)[]): EnforcedDirection[] {
  return [...new Set(points)].flatMap((point) => (point ? [{ heading: HEADINGS[point]! }] : []));
}

/** Returns no item when the row gives no compass direction, which means both directions. */
export function parseCameraDirections(directionText: string, address: string): EnforcedDirection[] {
  const text = normalizeSpelling(directionText);
  const limits = [...text.matchAll(LIMIT_PATTERN)];
  if (limits.length > 0) {
    return limits.map(([, point, limit]) => ({
      heading: HEADINGS[point!]!,
      speedLimitKmh: Number(limit),
    }));
  }
  const phrases = text.split(/[^\p{Script=Han}]+|區間測速|兼/u);
  const axisPoint = phrases.map((phrase) => AXIS_PATTERN.exec(phrase)?.[1]).find(Boolean);
  if (axisPoint !== undefined) {
    return [0, 180].map((turn) => ({ heading: (HEADINGS[axisPoint]! + turn) % 360 }));
  }
  if (TWO_WAY_PATTERN.test(text)) return [];
  const directions = listUniqueDirections(
    phrases.map((phrase) => TRAVEL_PATTERN.exec(phrase)?.[1]),
  );
  if (directions.length > 0 || TWO_WAY_PATTERN.test(address)) return directions;
  return listUniqueDirections(address.match(ADDRESS_PATTERN) ?? []);
}
