import path from 'node:path';
import { z } from 'zod';
import { parseRouteName } from '../../roads/route-names.ts';
import type { ReferenceFacility } from '../reference-data.ts';
import { readCsvTable } from './csv-table.ts';
import {
  milepostField,
  numberField,
  optionalNumberField,
  routeField,
  toOptionalPosition,
} from './fields.ts';

const nameField = z.string().min(1, 'expected a name');

const freewayInterchangeSchema = z.object({
  設施名稱: nameField,
  '里程K+000': z
    .string()
    .transform((text) => text.replace(/^高架/, ''))
    .pipe(numberField),
  位置座標X: optionalNumberField,
  位置座標Y: optionalNumberField,
});

const expresswayInterchangeSchema = z.object({
  公路編號: routeField,
  交流道名稱: nameField,
  樁號: numberField,
  'WGS84-X': optionalNumberField,
  'WGS84-Y': optionalNumberField,
});

const serviceAreaSchema = z.object({
  國道: routeField,
  服務區名稱: nameField,
  位置: milepostField,
  經度: optionalNumberField,
  緯度: optionalNumberField,
});

export async function readFreewayInterchanges(filePath: string): Promise<ReferenceFacility[]> {
  const route = parseRouteName(path.basename(filePath));
  if (route === null) throw new Error('the file name must start with a route, as in 國道3號.csv');
  const rows = await readCsvTable(filePath, 'big5', freewayInterchangeSchema);
  return rows.map((row) => ({
    kind: 'interchange',
    name: row.設施名稱,
    route,
    km: row['里程K+000'],
    position: toOptionalPosition(row.位置座標X, row.位置座標Y),
  }));
}

export async function readExpresswayInterchanges(filePath: string): Promise<ReferenceFacility[]> {
  const rows = await readCsvTable(filePath, 'utf-8', expresswayInterchangeSchema);
  // A name with "?" lost a character at the publisher, and repeats another row.
  return rows
    .filter((row) => !row.交流道名稱.includes('?'))
    .map((row) => ({
      kind: 'interchange',
      name: row.交流道名稱,
      route: row.公路編號,
      km: row.樁號,
      position: toOptionalPosition(row['WGS84-X'], row['WGS84-Y']),
    }));
}

export async function readServiceAreas(filePath: string): Promise<ReferenceFacility[]> {
  const rows = await readCsvTable(filePath, 'utf-8', serviceAreaSchema);
  return rows.map((row) => ({
    kind: 'service_area',
    name: /(?:服務區|休息站)$/.test(row.服務區名稱) ? row.服務區名稱 : `${row.服務區名稱}服務區`,
    route: row.國道,
    km: row.位置,
    position: toOptionalPosition(row.經度, row.緯度),
  }));
}
