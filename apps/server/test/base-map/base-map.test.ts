import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { afterAll, expect, test } from 'vitest';
import { registerBaseMap } from '../../src/base-map/register-base-map.ts';
import { importDataset } from '../../src/reference-data/import-dataset.ts';
import { createFreewayMap } from '../roads/small-map.ts';
import { createTestContext } from '../support/test-context.ts';

const context = await createTestContext({ hasDemoNetwork: true });
registerBaseMap(context);
const origin = await context.http.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => context.close());

async function fetchTile(coordinates: string) {
  const style = await (await fetch(`${origin}/v1/base-map/style.json?theme=dark`)).json();
  return fetch(style.sources.base.tiles[0].replace('{z}/{x}/{y}', coordinates));
}

async function fetchLayers(coordinates: string) {
  const response = await fetchTile(coordinates);
  expect(response.status).toBe(200);
  return new VectorTile(new PbfReader(await response.bytes())).layers;
}

const listNames = (layer) =>
  Array.from({ length: layer.length }, (_, index) => layer.feature(index).properties.name);

test('a tile of Taipei has land and labelled streets, lanes and routes', async () => {
  const { counties, roads } = await fetchLayers('14/13723/7014');
  expect(counties.length).toBe(1);
  expect(listNames(roads)).toEqual(expect.arrayContaining(['台64線', '建國路', '忠孝路250巷']));
});

test('a tile of the whole island has counties and freeways, and no streets', async () => {
  const { localities, roads } = await fetchLayers('6/53/27');
  expect(listNames(localities)).toEqual(expect.arrayContaining(['台北市', '高雄市']));
  expect(listNames(roads)).toContain('國道1號');
  expect(listNames(roads)).not.toContain('建國路');
});

test('the world tile has land, and an ocean tile is empty', async () => {
  expect((await fetchLayers('0/0/0')).counties.length).toBeGreaterThan(0);
  expect(await fetchLayers('14/0/8000')).toEqual({});
});

test.each(['15/0/0', '2/4/0', '2/0/-1'])('tile %s is refused', async (coordinates) => {
  expect((await fetchTile(coordinates)).status).toBe(400);
});

test('a cached tile is replaced after an import', async () => {
  expect(listNames((await fetchLayers('6/53/27')).roads)).toContain('國道5號');
  await importDataset(context.pool, createFreewayMap());
  expect(listNames((await fetchLayers('6/53/27')).roads)).not.toContain('國道5號');
});
