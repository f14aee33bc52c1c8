/** Field types that the reference files share. */
import { isPositionInBox, TAIWAN_BOX, type Position } from '@traffic/core/geo/geometry';
import { z } from 'zod';
import { toKm } from '../../roads/path-geometry.ts';
import { parseRouteName } from '../../roads/route-names.ts';

/** No value in these files reaches 1,000, so a comma is always a decimal separator. */
export const numberField = z
  .string()
  .regex(/^\d+(?:[.,]\d*)?$/, 'expected a number')
  .transform((text) => Number(text.replace(',', '.')));

export const optionalNumberField = z
  .string()
  .transform((text) => (text === '' ? null : text))
  .pipe(numberField.nullable());

export const lonField = numberField.refine(
  (lon) => lon >= TAIWAN_BOX.west && lon <= TAIWAN_BOX.east,
  'expected a longitude in Taiwan',
);

export const latField = numberField.refine(
  (lat) => lat >= TAIWAN_BOX.south && lat <= TAIWAN_BOX.north,
  'expected a latitude in Taiwan',
);

export const routeField = z
  .string()
  .transform(parseRouteName)
  .pipe(z.string('expected a route such as 國道1號 or 台61'));

/** Reads the first kilometre in a text: 158k+600, 016K+600, 55K. */
export const milepostField = z
  .string()
  .transform((text) => {
    const [, km, metres] = /(\d{1,3}(?:\.\d{1,3})?) ?k(?: ?\+ ?(\d{1,3}))?/i.exec(text) ?? [];
    return toKm(km, metres);
  })
  .pipe(z.number('expected a kilometre such as 158K+600'));

export const directionField = z
  .enum(['N', 'S', 'E', 'W'])
  .transform((letter) => (({ N: 'north', S: 'south', E: 'east', W: 'west' }) as const)[letter]);

/** Publishers write an unknown position as empty fields or as zeros. */
export function toOptionalPosition(lon: number | null, lat: number | null): Position | null {
  return lon !== null && lat !== null && isPositionInBox({ lat, lon }, TAIWAN_BOX)
    ? { lat, lon }
    : null;
}

/** The error names `recordName`, the field and its value. */
export function parseRecord<Schema extends z.ZodType>(
  schema: Schema,
  record: unknown,
  recordName: string,
): z.output<Schema> {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  const value = path.reduce<unknown>((parent, key) => Reflect.get(Object(parent), key), record);
  throw new Error(
    `${recordName}: ${path.join('.')} is ${JSON.stringify(value)?.slice(0, 60)}; ${message}`,
  );
}
