import { SPEED_COLORS } from '../../ui/theme';

/** From fast to slow. A slower band is also wider, so that colour is not the only signal. */
export const SPEED_BANDS = [
  { minSpeedKmh: 80, color: SPEED_COLORS.free, width: 3 },
  { minSpeedKmh: 60, color: SPEED_COLORS.dense, width: 4 },
  { minSpeedKmh: 40, color: SPEED_COLORS.slow, width: 5 },
  { minSpeedKmh: 0, color: SPEED_COLORS.queued, width: 7 },
] as const;

export function getSpeedBand(speedKmh: number): (typeof SPEED_BANDS)[number] {
  return SPEED_BANDS.find((band) => speedKmh >= band.minSpeedKmh) ?? SPEED_BANDS[3];
}

export const SPEED_UNIT_SYMBOLS = { metric: 'km/h', imperial: 'mph' };
