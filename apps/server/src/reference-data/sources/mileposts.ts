import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { z } from 'zod';
import { parseRouteName } from '../../roads/route-names.ts';
import type { ReferenceMilepost } from '../reference-data.ts';
import { readCsvTable } from './csv-table.ts';
import {
  latField,
  lonField,
  milepostField,
  numberField,
  parseRecord,
  routeField,
} from './fields.ts';
import { parseXmlRecords } from './xml-records.ts';

/** Both marker formats describe a marker with an HTML table: its route first, its kilometre last. */
const markerDescriptionField = z
  .string()
  .transform((html) => {
    const cells = [...html.matchAll(/<TD>([^<]*)<\/TD>/gi)].map((match) => match[1]);
    return { roadName: cells[0], km: cells.at(-1) };
  })
  .pipe(z.object({ roadName: z.string(), km: milepostField }));

const placemarkSchema = z.object({
  description: markerDescriptionField,
  Point: z.object({
    coordinates: z
      .string()
      .transform((text) => text.split(',', 2))
      .pipe(z.tuple([lonField, latField])),
  }),
});

const markerRowSchema = z.object({
  經度: lonField,
  緯度: latField,
  百公尺里程樁位置: markerDescriptionField,
});

const provincialRowSchema = z.object({
  公路編號: routeField,
  // 起點樁號 is the maintenance chainage, which is up to 10 km from the sign that drivers read.
  牌面內容: numberField,
  '坐標-E-WGS84': lonField,
  '坐標-N-WGS84': latField,
});

/** Omits the markers of other roads: 南港聯絡道, and 台2己, which the publisher labels 台26. */
function toMileposts(
  { roadName, km }: z.output<typeof markerDescriptionField>,
  lon: number,
  lat: number,
): ReferenceMilepost[] {
  const route = parseRouteName(roadName);
  return route?.startsWith('國道') ? [{ route, km, lat, lon }] : [];
}

export async function readFreewayMarkerArchive(filePath: string): Promise<ReferenceMilepost[]> {
  const entries = unzipSync(await readFile(filePath), {
    filter: ({ name }) => /\.kml$/i.test(name),
  });
  if (Object.keys(entries).length === 0) throw new Error('has no KML file');
  return Object.values(entries).flatMap((bytes, fileIndex) =>
    parseXmlRecords(new TextDecoder().decode(bytes), 'kml.Document.Folder.Placemark').flatMap(
      (record, index) => {
        const recordName = `KML file ${fileIndex + 1}, placemark ${index + 1}`;
        const { description, Point } = parseRecord(placemarkSchema, record, recordName);
        return toMileposts(description, ...Point.coordinates);
      },
    ),
  );
}

export async function readFreewayMarkerTable(filePath: string): Promise<ReferenceMilepost[]> {
  const rows = await readCsvTable(filePath, 'utf-8', markerRowSchema);
  return rows.flatMap((row) => toMileposts(row.百公尺里程樁位置, row.經度, row.緯度));
}

export async function readProvincialMileposts(filePath: string): Promise<ReferenceMilepost[]> {
  const rows = await readCsvTable(filePath, 'big5', provincialRowSchema);
  return rows.map((row) => ({
    route: row.公路編號,
    km: row.牌面內容,
    lat: row['坐標-N-WGS84'],
    lon: row['坐標-E-WGS84'],
  }));
}
