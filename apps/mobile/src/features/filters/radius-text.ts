import { formatDistance, type Locale } from '@traffic/core/incidents/distance-text';

/** Like `formatDistance`, with no trailing zero: 5 km, 3.1 mi. */
export function formatRadius(radiusKm: number, locale: Locale): ReturnType<typeof formatDistance> {
  const { value, unit } = formatDistance(radiusKm * 1000, locale);
  const shortValue = String(Number(value));
  return { value: shortValue, unit, text: `${shortValue} ${unit}` };
}
