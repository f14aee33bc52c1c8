/** Downloads the publishers' files into a reference directory. */
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { CommandError } from '../commands/run-command.ts';
import { createByteProgress } from './byte-progress.ts';
import type { ProgressReporter } from './reference-data.ts';
import type { ReferenceSource } from './reference-sources.ts';

interface RemoteFile {
  url: string;
  fileName: string;
}

const EXTENSION_BY_FORMAT: Record<string, string> = { CSV: '.csv', KMZ: '.zip', ZIP: '.zip' };

const catalogSchema = z.object({
  result: z.object({
    distribution: z.array(
      z.object({
        resourceDescription: z.string(),
        resourceFormat: z.string(),
        resourceDownloadUrl: z.string(),
      }),
    ),
  }),
});

/** `fetch` itself times out when a server stalls for five minutes. */
async function fetchResponse(url: string): Promise<Response> {
  const response = await fetch(url);
  const isWebPage =
    response.headers.get('content-type')?.startsWith('text/html') &&
    !response.headers.has('content-disposition');
  if (response.ok && !isWebPage) return response;
  await response.body?.cancel();
  throw new Error(response.ok ? 'received a web page' : `HTTP ${response.status}`);
}

async function listRemoteFiles(source: ReferenceSource): Promise<RemoteFile[]> {
  if ('fileUrls' in source)
    return source.fileUrls.map((url) => ({ url, fileName: path.basename(url) }));
  const catalog = catalogSchema.safeParse(await (await fetchResponse(source.catalogUrl)).json());
  const files = (catalog.data?.result.distribution ?? []).flatMap((resource, index) => {
    const extension = EXTENSION_BY_FORMAT[resource.resourceFormat.toUpperCase()];
    const baseName =
      resource.resourceDescription.replace(/[^\p{L}\p{N}()_-]/gu, '') || `resource-${index}`;
    return extension === undefined
      ? []
      : [{ url: resource.resourceDownloadUrl, fileName: baseName + extension }];
  });
  if (files.length === 0) throw new Error('the catalogue lists no CSV or ZIP file');
  return files;
}

async function downloadFile(
  url: string,
  filePath: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  const partialPath = path.join(path.dirname(filePath), '.partial');
  try {
    const { body, headers } = await fetchResponse(url);
    await pipeline(
      Readable.from(body ?? []),
      createByteProgress(Number(headers.get('content-length')), reportProgress),
      createWriteStream(partialPath),
    );
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

function describeError(error: unknown): string {
  const { message, cause } = error as Error;
  return cause instanceof Error && cause.message !== '' ? cause.message : message;
}

/** Returns one instruction for each file that is still missing. */
async function downloadSource(
  source: ReferenceSource,
  directory: string,
  reportProgress: ProgressReporter,
): Promise<string[]> {
  await mkdir(directory, { recursive: true });
  const existingFileNames = await readdir(directory);
  let files: RemoteFile[];
  try {
    files = await listRemoteFiles(source);
  } catch (error) {
    const failure = `Cannot read ${Object.values(source).join()} (${describeError(error)})`;
    if (existingFileNames.length === 0) return [`${failure}: place its files in ${directory}`];
    reportProgress(`${failure}: using the files in ${directory}`);
    return [];
  }

  const instructions: string[] = [];
  for (const { url, fileName } of files) {
    const filePath = path.join(directory, fileName);
    reportProgress(`Downloading ${fileName}`);
    try {
      await downloadFile(url, filePath, (progress) =>
        reportProgress(`Downloading ${fileName}: ${progress}`),
      );
    } catch (error) {
      const failure = `Cannot download ${url} (${describeError(error)})`;
      if (existsSync(filePath)) reportProgress(`${failure}: using the existing ${filePath}`);
      else instructions.push(`${failure}: save it as ${filePath}`);
    }
  }
  if (instructions.length > 0) return instructions;
  // A file that its publisher has renamed would otherwise be imported twice.
  for (const existingName of existingFileNames) {
    if (
      existingName.endsWith('.obsolete') ||
      files.some(({ fileName }) => fileName === existingName)
    )
      continue;
    await rename(
      path.join(directory, existingName),
      path.join(directory, `${existingName}.obsolete`),
    );
  }
  return [];
}

/** Where a publisher refuses a download, a file that is already in the directory is used. */
export async function downloadReferenceData(
  sources: Record<string, ReferenceSource>,
  referenceDirectory: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  const instructions: string[] = [];
  for (const [sourceName, source] of Object.entries(sources)) {
    const directory = path.join(referenceDirectory, sourceName);
    instructions.push(...(await downloadSource(source, directory, reportProgress)));
  }
  if (instructions.length === 0) return;
  throw new CommandError(
    [
      ...instructions,
      `Then run the command again. To import without an optional file, add --reference-dir ${referenceDirectory}`,
    ].join('\n'),
  );
}
