import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { CommandError } from '../commands/run-command.ts';
import type { ProgressReporter, ReferenceData } from './reference-data.ts';
import type { SourceName } from './reference-sources.ts';
import {
  readExpresswayInterchanges,
  readFreewayInterchanges,
  readServiceAreas,
} from './sources/facilities.ts';
import {
  readFreewayMarkerArchive,
  readFreewayMarkerTable,
  readProvincialMileposts,
} from './sources/mileposts.ts';
import { readOsmWays } from './sources/osm-ways.ts';
import { readSections, readSectionShapes } from './sources/sections.ts';
import { readSpeedCameras } from './sources/speed-cameras.ts';

const CSV_PATTERN = /\.csv$/i;

/** Omits hidden files and spreadsheets' lock files. */
async function listFilePaths(
  referenceDirectory: string,
  source: SourceName,
  pattern: RegExp,
): Promise<string[]> {
  const directory = path.join(referenceDirectory, source);
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  return fileNames
    .filter((fileName) => pattern.test(fileName) && !/^[.~]/.test(fileName))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

async function readNamedFile<Result>(
  filePath: string,
  read: (filePath: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await read(filePath);
  } catch (error) {
    throw new CommandError(`${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

/** Reads every source but OpenStreetMap. A missing subdirectory gives no rows. */
export async function readReferenceTables(
  referenceDirectory: string,
): Promise<Omit<ReferenceData, 'ways'>> {
  async function readSource<Item>(
    source: SourceName,
    pattern: RegExp,
    read: (filePath: string) => Promise<Item[]>,
  ): Promise<Item[]> {
    const filePaths = await listFilePaths(referenceDirectory, source, pattern);
    return (await Promise.all(filePaths.map((filePath) => readNamedFile(filePath, read)))).flat();
  }

  const shapes = new Map(
    await readSource('freeway-sections', /^SectionShape\.xml$/i, readSectionShapes),
  );
  const sections = await readSource('freeway-sections', /^Section\.xml$/i, readSections);
  return {
    mileposts: [
      ...(await readSource('freeway-markers', /\.(?:zip|kmz)$/i, readFreewayMarkerArchive)),
      ...(await readSource('freeway-markers', CSV_PATTERN, readFreewayMarkerTable)),
      ...(await readSource('provincial-mileposts', CSV_PATTERN, readProvincialMileposts)),
    ],
    facilities: [
      ...(await readSource('freeway-interchanges', CSV_PATTERN, readFreewayInterchanges)),
      ...(await readSource('expressway-interchanges', CSV_PATTERN, readExpresswayInterchanges)),
      ...(await readSource('freeway-service-areas', CSV_PATTERN, readServiceAreas)),
    ],
    sections: sections.map((section) => ({ ...section, shape: shapes.get(section.id) ?? null })),
    cameras: await readSource('speed-cameras', CSV_PATTERN, readSpeedCameras),
  };
}

export async function readReferenceDirectory(
  referenceDirectory: string,
  reportProgress: ProgressReporter,
): Promise<ReferenceData> {
  const [osmPath, ...otherOsmPaths] = await listFilePaths(referenceDirectory, 'osm', /\.pbf$/i);
  if (osmPath === undefined || otherOsmPaths.length > 0) {
    throw new CommandError(
      `Place exactly one OpenStreetMap file, such as taiwan-latest.osm.pbf, in ${path.join(referenceDirectory, 'osm')}`,
    );
  }
  const tables = await readReferenceTables(referenceDirectory);
  reportProgress(
    `Read ${Object.entries(tables)
      .map(([name, rows]) => `${rows.length} ${name}`)
      .join(', ')}`,
  );
  return {
    ...tables,
    ways: await readNamedFile(osmPath, () => readOsmWays(osmPath, reportProgress)),
  };
}
