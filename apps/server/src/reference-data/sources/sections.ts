import { readFile } from 'node:fs/promises';
import type { LonLat } from '@traffic/core/geo/geometry';
import { z } from 'zod';
import { normalizeSpelling } from '../../roads/names.ts';
import { parseRouteName } from '../../roads/route-names.ts';
import type { ReferenceSection } from '../reference-data.ts';
import { directionField, latField, lonField, milepostField, parseRecord } from './fields.ts';
import { parseXmlRecords } from './xml-records.ts';

const sectionSchema = z.object({
  SectionID: z.string(),
  RoadName: z.string(),
  RoadDirection: directionField,
  RoadSection: z.object({ Start: z.string(), End: z.string() }),
  SectionMile: z.object({ StartKM: milepostField, EndKM: milepostField }),
});

const shapeSchema = z.object({
  SectionID: z.string(),
  Geometry: z
    .string()
    .transform((wkt) =>
      [...wkt.matchAll(/[(,] ?([\d.]+) ([\d.]+)/g)].map((match) => match.slice(1)),
    )
    .pipe(z.array(z.tuple([lonField, latField]))),
});

export async function readSections(filePath: string): Promise<Omit<ReferenceSection, 'shape'>[]> {
  const records = parseXmlRecords(await readFile(filePath, 'utf8'), 'SectionList.Sections.Section');
  return records.map((record, index) => {
    const section = parseRecord(sectionSchema, record, `Section ${index + 1}`);
    return {
      id: section.SectionID,
      route: parseRouteName(section.RoadName) ?? section.RoadName,
      direction: section.RoadDirection,
      startName: normalizeSpelling(section.RoadSection.Start),
      endName: normalizeSpelling(section.RoadSection.End),
      startKm: section.SectionMile.StartKM,
      endKm: section.SectionMile.EndKM,
    };
  });
}

export async function readSectionShapes(
  filePath: string,
): Promise<[id: string, shape: LonLat[]][]> {
  const text = await readFile(filePath, 'utf8');
  return parseXmlRecords(text, 'SectionShapeList.SectionShapes.SectionShape')
    .map((record, index) => parseRecord(shapeSchema, record, `SectionShape ${index + 1}`))
    .filter(({ Geometry }) => Geometry.length >= 2)
    .map(({ SectionID, Geometry }) => [SectionID, Geometry]);
}
