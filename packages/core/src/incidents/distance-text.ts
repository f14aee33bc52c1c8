/** Distances and speeds in the user's language and units. */
import type { BilingualName } from '../api/incident.ts';
import type { Settings } from '../settings/settings.ts';
import { localizeName } from './vocabulary.ts';

export type Locale = Pick<Settings, 'language' | 'units'>;

interface Unit {
  lengthM: number;
  symbol: BilingualName;
  singular: string;
  plural: string;
}

const METRES_PER_MILE = 1609.344;

const UNITS: Record<Settings['units'], { short: Unit; long: Unit }> = {
  metric: {
    short: { lengthM: 1, symbol: { zh: '公尺', en: 'm' }, singular: 'metre', plural: 'metres' },
    long: {
      lengthM: 1000,
      symbol: { zh: '公里', en: 'km' },
      singular: 'kilometre',
      plural: 'kilometres',
    },
  },
  imperial: {
    short: { lengthM: 0.3048, symbol: { zh: '英尺', en: 'ft' }, singular: 'foot', plural: 'feet' },
    long: {
      lengthM: METRES_PER_MILE,
      symbol: { zh: '英里', en: 'mi' },
      singular: 'mile',
      plural: 'miles',
    },
  },
};

/** Uses the short unit below 1,000 of it, rounded to a multiple of `getIncrement(count)`. */
function roundDistance(
  distanceM: number,
  units: Settings['units'],
  getIncrement: (count: number) => number,
): { value: string; unit: Unit } {
  const { short, long } = UNITS[units];
  const increment = getIncrement(distanceM / short.lengthM);
  const shortCount = Math.round(distanceM / short.lengthM / increment) * increment;
  if (shortCount < 1000) return { value: String(shortCount), unit: short };
  const longCount = distanceM / long.lengthM;
  return { value: longCount.toFixed(longCount < 9.95 ? 1 : 0), unit: long };
}

/** For display: `{ value: '1.2', unit: '公里', text: '1.2 公里' }`. */
export function formatDistance(
  distanceM: number,
  { language, units }: Locale,
): { value: string; unit: string; text: string } {
  const { value, unit } = roundDistance(distanceM, units, () => 10);
  const symbol = localizeName(unit.symbol, language);
  return { value, unit: symbol, text: `${value} ${symbol}` };
}

/** For speech, rounded more coarsely: 300公尺, "1 kilometre". */
export function formatSpokenDistance(distanceM: number, { language, units }: Locale): string {
  const { value, unit } = roundDistance(Math.max(distanceM, 10), units, (count) => {
    if (count < 50) return 10;
    return count < 250 ? 50 : 100;
  });
  const count = Number(value);
  if (language === 'en') return `${count} ${count === 1 ? unit.singular : unit.plural}`;
  return `${count}${unit.symbol.zh}`;
}

/** Returns whole km/h or mph. */
export function convertSpeed(speedKmh: number, units: Settings['units']): number {
  return Math.round((speedKmh * 1000) / UNITS[units].long.lengthM);
}
