import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { downloadReferenceData } from '../../src/reference-data/download.ts';

const publisher = Fastify({ forceCloseConnections: true });
publisher.get('/catalog', () => ({
  result: {
    distribution: [
      ['國道1號(高架)', 'CSV'],
      ['../里程樁', 'KMZ'],
      ['說明', 'PDF'],
    ].map(([resourceDescription, resourceFormat]) => ({
      resourceDescription,
      resourceFormat,
      resourceDownloadUrl: `${url}/current.csv`,
    })),
  },
}));
publisher.get('/current.csv', () => 'current');
publisher.get('/refused.csv', (_request, reply) => reply.status(403).send());
publisher.get('/page.csv', (_request, reply) => reply.type('text/html').send('<html>'));
publisher.get('/truncated.csv', (_request, { raw }) => {
  raw.writeHead(200, { 'content-length': 100 }).write('partial', () => raw.destroy());
});
const url = await publisher.listen({ port: 0, host: '127.0.0.1' });
afterAll(() => publisher.close());

let directory: string;
let sourceDirectory: string;
beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'traffic-download-'));
  sourceDirectory = path.join(directory, 'source');
  await mkdir(sourceDirectory);
  return () => rm(directory, { recursive: true });
});

test('downloads the files of a catalogue, and renames a file that it no longer lists', async () => {
  await writeFile(path.join(sourceDirectory, 'renamed.csv'), 'previous');
  await downloadReferenceData({ source: { catalogUrl: `${url}/catalog` } }, directory, () => {});
  expect((await readdir(sourceDirectory)).sort()).toEqual([
    'renamed.csv.obsolete',
    '國道1號(高架).csv',
    '里程樁.zip',
  ]);
  expect(await readFile(path.join(sourceDirectory, '里程樁.zip'), 'utf8')).toBe('current');
});

test.each(['refused.csv', 'page.csv', 'truncated.csv'])(
  'names the path for %s, and uses the file once it is there',
  async (fileName) => {
    const sources = { source: { fileUrls: [`${url}/${fileName}`] } };
    const filePath = path.join(sourceDirectory, fileName);
    await expect(downloadReferenceData(sources, directory, () => {})).rejects.toThrow(
      `save it as ${filePath}`,
    );
    expect(await readdir(sourceDirectory)).toEqual([]);

    await writeFile(filePath, 'placed');
    const messages: string[] = [];
    await downloadReferenceData(sources, directory, (message) => messages.push(message));
    expect(await readFile(filePath, 'utf8')).toBe('placed');
    expect(messages.at(-1)).toContain(`using the existing ${filePath}`);
  },
);

test('names the directory when a catalogue is unavailable', async () => {
  await expect(
    downloadReferenceData({ source: { catalogUrl: `${url}/missing` } }, directory, () => {}),
  ).rejects.toThrow(`(HTTP 404): place its files in ${sourceDirectory}`);
});
