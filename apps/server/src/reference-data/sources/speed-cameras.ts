import { z } from 'zod';
import type { ReferenceCamera } from '../reference-data.ts';
import { readCsvTable } from './csv-table.ts';
import { optionalNumberField, toOptionalPosition } from './fields.ts';

const cameraSchema = z.object({
  Address: z.string(),
  Longitude: optionalNumberField,
  Latitude: optionalNumberField,
  direct: z.string(),
  limit: optionalNumberField.pipe(z.int().max(150).nullable()),
});

export async function readSpeedCameras(filePath: string): Promise<ReferenceCamera[]> {
  const isChineseHeader = (cells: string[]): boolean => cells.includes('經度');
  const rows = await readCsvTable(filePath, 'utf-8', cameraSchema, isChineseHeader);
  return rows.map((row) => ({
    rowNumber: row.rowNumber,
    position: toOptionalPosition(row.Longitude, row.Latitude),
    address: row.Address,
    directionText: row.direct,
    speedLimitKmh: row.limit === 0 ? null : row.limit,
  }));
}
