import { gunzipSync } from 'node:zlib';
import { DATASET_PATH } from '@traffic/core/api/dataset';
import { getRoadTilePath, getTileId } from '@traffic/core/roads/tile-grid';
import { afterAll, expect, test } from 'vitest';
import { importDataset } from '../../src/reference-data/import-dataset.ts';
import { registerRoads } from '../../src/roads/register-roads.ts';
import { createTestContext } from '../support/test-context.ts';
import { createReferenceData, createWay, getMapPosition } from './small-map.ts';

const context = await createTestContext();
afterAll(() => context.close());
registerRoads(context);

async function importStreet(name: string) {
  const ways = [createWay(1, '0,0 50,0', { name })];
  return (await importDataset(context.pool, createReferenceData({ ways }))).datasetVersion;
}

function getTile(datasetVersion: number, { eastM = 0, headers = {} } = {}) {
  return context.http.inject({
    url: getRoadTilePath(datasetVersion, getTileId(getMapPosition(eastM, 0))),
    headers,
  });
}

async function getCurrentVersion() {
  return (await context.http.inject(DATASET_PATH)).json().datasetVersion;
}

test('has no version before the first import', async () => {
  expect(await getCurrentVersion()).toBeNull();
});

test('serves immutable tiles, compressed when the client accepts it', async () => {
  const datasetVersion = await importStreet('"光明\\,{路}');
  const response = await getTile(datasetVersion, { headers: { 'accept-encoding': 'gzip, br' } });
  expect(response.headers).toMatchObject({
    'content-type': 'application/x-protobuf',
    'content-encoding': 'gzip',
    'cache-control': 'public, max-age=31536000, immutable',
    vary: 'accept-encoding',
  });
  expect(gunzipSync(response.rawPayload).toString()).toContain('"光明\\,{路}');
  expect((await getTile(datasetVersion)).rawPayload).toEqual(gunzipSync(response.rawPayload));
  expect(await getTile(datasetVersion, { eastM: 9000 })).toMatchObject({
    statusCode: 200,
    body: '',
  });
});

test('serves the current and the previous version, and deletes older ones', async () => {
  const versions = [
    await importStreet('一街'),
    await importStreet('二街'),
    await importStreet('三街'),
  ];
  expect(await getCurrentVersion()).toBe(versions[2]);
  expect((await getTile(versions[2])).body).toContain('三街');
  expect((await getTile(versions[1])).body).toContain('二街');
  expect(await getTile(versions[0])).toMatchObject({
    statusCode: 404,
    headers: { 'cache-control': 'no-store' },
  });
  expect(await context.database.selectFrom('datasetWays').select('name').execute()).toHaveLength(2);
});

test('an import that fails after storing its ways leaves the previous version in service', async () => {
  const datasetVersion = await importStreet('舊街');
  const data = createReferenceData({
    ways: [createWay(1, '0,0 50,0', { name: '新街' })],
    cameras: [{ rowNumber: 1, position: null, address: '', directionText: '', speedLimitKmh: 50 }],
  });
  const interruptImport = (message: string) => {
    if (message.startsWith('Snapping')) throw new Error('interrupted');
  };
  await expect(importDataset(context.pool, data, interruptImport)).rejects.toThrow('interrupted');
  expect(await getCurrentVersion()).toBe(datasetVersion);
  expect(await context.database.selectFrom('roadWays').select('name').execute()).toEqual([
    { name: '舊街' },
  ]);
  expect((await getTile(await importStreet('後街'))).body).not.toContain('新街');
});

test('concurrent imports get different versions', async () => {
  const versions = await Promise.all([importStreet('甲街'), importStreet('乙街')]);
  expect((await getTile(versions[0])).body).toContain('甲街');
  expect((await getTile(versions[1])).body).toContain('乙街');
});
