import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execaNode } from 'execa';
import { zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { readReferenceDirectory } from '../../src/reference-data/reference-directory.ts';
import { createTestDatabase } from '../support/test-databases.ts';
import { encodeOsmFile } from './osm-file.ts';

const NODES = [1, 2, 3].map((index) => ({ id: 2 ** 33 + index, lon: 121, lat: 24 - index / 100 }));
const NODE_IDS = NODES.map(({ id }) => id);
const OSM_FILE = encodeOsmFile(
  NODES,
  [
    { highway: 'motorway', ref: '1', 'bridge:name': '大安溪橋' },
    { highway: 'primary_link', oneway: '-1' },
    { highway: 'service', name: '中山路5巷' },
    { highway: 'service', service: 'driveway' },
    { highway: 'footway', name: '步道' },
    { building: 'yes' },
  ].map((tags, index) => ({ id: index + 1, refs: [...NODE_IDS, 999], tags })),
);

const CAMERA_HEADER = 'CityName,Address,Longitude,Latitude,direct,limit';
const CAMERA_ROW = '台中市,中山路1號,120.65,24.2,北向南,50';

/** Node.js can only decode Big5, so this inverts the decoder. */
function encodeBig5(text: string) {
  const decoder = new TextDecoder('big5');
  const bytesByCharacter = new Map<string, number[]>();
  for (let code = 0xa440; code < 0xf9d6; code++) {
    const bytes = [code >> 8, code & 0xff];
    bytesByCharacter.set(decoder.decode(Uint8Array.from(bytes)), bytes);
  }
  return Uint8Array.from(
    [...text].flatMap((character) => bytesByCharacter.get(character) ?? character.charCodeAt(0)),
  );
}

async function writeDirectory(files: Record<string, string | Uint8Array>) {
  const directory = await mkdtemp(path.join(tmpdir(), 'traffic-reference-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, name)), { recursive: true });
    await writeFile(path.join(directory, name), content);
  }
  return directory;
}

async function readFiles(files: Record<string, string | Uint8Array>) {
  return readReferenceDirectory(
    await writeDirectory({ 'osm/roads.osm.pbf': OSM_FILE, ...files }),
    () => {},
  );
}

test('reads only the roads of an OpenStreetMap file, without nodes that it lacks', async () => {
  expect([...(await readFiles({})).ways]).toMatchObject([
    {
      osmWayId: 1,
      roadClass: 'motorway',
      isOneWay: true,
      otherNames: ['大安溪橋'],
      nodeIds: NODE_IDS,
    },
    {
      osmWayId: 2,
      roadClass: 'primary',
      isLink: true,
      isOneWay: true,
      nodeIds: NODE_IDS.toReversed(),
    },
    {
      osmWayId: 3,
      name: '中山路5巷',
      isOneWay: false,
      path: NODES.map(({ lon, lat }) => [lon, lat]),
    },
  ]);
});

test("reads each publisher's format", async () => {
  const describeMarker = (route: string, km: string) =>
    `<TABLE><TD>${route}</TD><TD>M</TD><TD>${km}</TD></TABLE>`;
  const createKml = (route: string) =>
    Buffer.from(`\uFEFF<?xml version="1.0"?><kml><Document><Folder><Placemark>
      <description><![CDATA[${describeMarker(route, '012K+300')}]]></description>
      <Point><coordinates> 121.1,24.1,40.5 </coordinates></Point></Placemark></Folder></Document></kml>`);
  const data = await readFiles({
    'freeway-markers/markers.zip': zipSync({
      'a/1.kml': createKml('國1'),
      'a/2.kml': createKml('台26'),
    }),
    'freeway-markers/國2甲.csv': `緯度,經度,百公尺里程樁位置\n25.1,121.2,"${describeMarker('國2甲', '000K+0')}"`,
    'provincial-mileposts/mileposts.csv': encodeBig5(
      '公路編號,坐標-E-WGS84,坐標-N-WGS84,起點樁號,牌面內容\r\n台61,120.5,24.3,140K+000,147.5',
    ),
    'freeway-interchanges/國道1號(高架).csv': encodeBig5(
      '設施名稱,里程K+000,位置座標X,位置座標Y\n環北交流道,高架25,121.5,25.1',
    ),
    'expressway-interchanges/list.csv':
      '\uFEFF公路編號,樁號,交流道名稱,WGS84-X,WGS84-Y\n台74,16,崇德交流道,,',
    'freeway-service-areas/list.csv':
      '國道,服務區名稱,位置,緯度,經度\n國3,西湖,國道3號134ｋ+860,24.5,120.7',
    'freeway-sections/Section.xml': `<SectionList><Sections><Section><SectionID>0007</SectionID>
      <RoadName>臺76線</RoadName><RoadDirection>W</RoadDirection>
      <RoadSection><Start>員林</Start><End>埔心</End></RoadSection>
      <SectionMile><StartKM>22K+500</StartKM><EndKM>19K+000</EndKM></SectionMile></Section></Sections></SectionList>`,
    'freeway-sections/SectionShape.xml': `<SectionShapeList><SectionShapes><SectionShape><SectionID>0007</SectionID>
      <Geometry>LINESTRING(120.6 23.9,120.5 23.95)</Geometry></SectionShape></SectionShapes></SectionShapeList>`,
  });
  expect(data.mileposts).toEqual([
    { route: '國道1號', km: 12.3, lon: 121.1, lat: 24.1 },
    { route: '國道2甲', km: 0, lon: 121.2, lat: 25.1 },
    { route: '台61線', km: 147.5, lon: 120.5, lat: 24.3 },
  ]);
  expect(data.facilities).toMatchObject([
    { kind: 'interchange', name: '環北交流道', route: '國道1號高架', km: 25 },
    { kind: 'interchange', name: '崇德交流道', route: '台74線', km: 16, position: null },
    { kind: 'service_area', name: '西湖服務區', route: '國道3號', km: 134.86 },
  ]);
  expect(data.sections).toMatchObject([
    {
      id: '0007',
      route: '台76線',
      direction: 'west',
      startKm: 22.5,
      endKm: 19,
      shape: [
        [120.6, 23.9],
        [120.5, 23.95],
      ],
    },
  ]);
});

test.each([
  ['a second header', `\uFEFF${CAMERA_HEADER}\n縣市,地址,經度,緯度,方向,速限\n${CAMERA_ROW}`],
  ['a title and empty rows', `測速點\r\n\r\n${CAMERA_HEADER}\r\n,,,,,\r\n${CAMERA_ROW}\r\n\r\n`],
  [
    'semicolons and decimal commas',
    `${CAMERA_HEADER}\n${CAMERA_ROW}`.replaceAll(',', ';').replaceAll('.', ','),
  ],
  [
    'tabs, an empty cell and capitals',
    `${CAMERA_HEADER.toUpperCase()}\n${CAMERA_ROW.slice(3)}`.replaceAll(',', '\t'),
  ],
  ['control characters', `${CAMERA_HEADER}\n${CAMERA_ROW.replace('號', '號\0')}`],
  ['full-width digits', `${CAMERA_HEADER}\n${CAMERA_ROW.replace('50', ' ５０ ')}`],
])('reads a CSV file with %s', async (_form, text) => {
  expect((await readFiles({ 'speed-cameras/list.csv': text })).cameras).toMatchObject([
    {
      address: '中山路1號',
      position: { lon: 120.65, lat: 24.2 },
      directionText: '北向南',
      speedLimitKmh: 50,
    },
  ]);
});

test.each([
  [
    'speed-cameras/list.csv',
    'row 3: Latitude is "north"; expected a number',
    `${CAMERA_HEADER}\n${CAMERA_ROW}\n台中市,路,120.6,north,雙向,50`,
  ],
  [
    'speed-cameras/list.csv',
    'row 2: has 3 columns; expected 6',
    `${CAMERA_HEADER}\n台中市,路,120.6`,
  ],
  ['speed-cameras/list.csv', 'has no rows', CAMERA_HEADER],
  [
    'provincial-mileposts/list.csv',
    'expected big5 text with the columns 公路編號',
    '<html>Denied</html>',
  ],
  ['freeway-interchanges/list.csv', 'the file name must start with a route', ''],
  ['freeway-markers/markers.zip', 'invalid zip data', 'text'],
  ['freeway-sections/Section.xml', 'has no SectionList.Sections.Section element', '<html></html>'],
  ['osm/roads.osm.pbf', 'not a complete OpenStreetMap PBF file', OSM_FILE.subarray(0, -10)],
  [
    'osm/roads.osm.pbf',
    'not a valid OpenStreetMap PBF file',
    Buffer.from(OSM_FILE).fill(7, OSM_FILE.length - 30),
  ],
  ['osm/roads.osm.pbf', 'contains no roads', encodeOsmFile(NODES, [])],
])('names %s in the error: %s', async (fileName, message, content) => {
  await expect(readFiles({ [fileName]: content })).rejects.toThrow(`${fileName}: ${message}`);
});

test('data:import needs only the OpenStreetMap file, and lists the rows that it cannot snap', async () => {
  const { databaseUrl, drop } = await createTestDatabase();
  onTestFinished(drop);
  const runImport = async (files) =>
    execaNode(
      path.join(import.meta.dirname, '../../src/commands/import-data.ts'),
      ['--reference-dir', await writeDirectory(files)],
      {
        env: { DATABASE_URL: databaseUrl },
        nodeOptions: [],
        reject: false,
      },
    );
  const { stdout } = await runImport({
    'osm/roads.osm.pbf': OSM_FILE,
    'speed-cameras/list.csv': `${CAMERA_HEADER}\n${CAMERA_ROW}`,
  });
  expect(stdout).toContain(
    'Not snapped: camera row 2 (中山路1號, 北向南): no road at 24.2, 120.65',
  );
  expect(stdout).toMatch(/Dataset \d+ is in service: 3 ways/);
});

test('names the missing OpenStreetMap file', async () => {
  await expect(readReferenceDirectory(await writeDirectory({}), () => {})).rejects.toThrow(
    'taiwan-latest.osm.pbf',
  );
});
