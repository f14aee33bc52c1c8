import { expect, test } from 'vitest';
import { pronounceName } from '../../src/alerts/pronunciation.ts';
import { UNKNOWN_ROAD_NAME, type LocatedIncident } from '../../src/api/incident.ts';
import { formatDistance, formatSpokenDistance } from '../../src/incidents/distance-text.ts';
import { formatRoadLine, formatSummaryLine } from '../../src/incidents/incident-text.ts';
import { buildIncidentOnWay, buildWay, FREEWAY } from '../support/road-map.ts';
import { startDrive } from '../support/test-drive.ts';

const road = buildWay(1, '0,0 0,2000', FREEWAY);
const freeway = {
  roadName: '國道1號',
  roadNameEn: 'Freeway 1',
  direction: 'south',
  milepostKm: 45.2,
} as const;

test.each<[Partial<LocatedIncident>, string, string]>([
  [
    { ...freeway, summary: { lanes: ['inner'] } },
    '前方事故，1公里，國道1號南下，內側車道',
    'Accident ahead, 1 kilometre, Freeway 1 southbound, left lane',
  ],
  [
    { ...freeway, roadName: '台61線', roadNameEn: 'Highway 61', kind: 'roadworks' },
    '前方施工，1公里，台六十一線南下45.2公里處',
    'Roadworks ahead, 1 kilometre, Highway 61 southbound',
  ],
  [
    { kind: 'safety', summary: { subject: 'obstacle' }, accuracyM: 500, direction: 'both' },
    '前方散落物，約1公里，中山路',
    'Debris ahead, about 1 kilometre, Zhongshan Road',
  ],
  [
    { kind: 'safety', text: '這段備註不會念出來', roadName: UNKNOWN_ROAD_NAME },
    '前方有狀況，1公里，國道1號北上',
    'Hazard ahead, 1 kilometre, Freeway 1 northbound',
  ],
])('speaks %j', async (overrides, expectedChinese, expectedEnglish) => {
  const incidents = [buildIncidentOnWay('a', road, 1020, overrides)];
  for (const [language, expected] of [
    ['zh-TW', expectedChinese],
    ['en', expectedEnglish],
  ] as const) {
    const drive = await startDrive([road], { incidents, settings: { language } });
    await drive.followLine('0,0 0,50', 72);
    expect(drive.listUtterances()).toMatchObject([{ text: expected, language }]);
  }
});

test.each([
  ['台2線', '台二線'],
  ['台10線', '台十線'],
  ['台14甲線', '台十四甲線'],
  ['台20線', '台二十線'],
  ['縣道106', '縣道一零六'],
  ['台灣大道', '台灣大道'],
])('pronounces %s as %s', (zh, expected) => {
  expect(pronounceName({ zh, en: '' }, 'zh-TW')).toBe(expected);
});

test('expands English abbreviations and drops Chinese characters', () => {
  const name = { zh: '', en: 'Sec. 4, Zhongxiao E. Rd (忠孝)' };
  expect(pronounceName(name, 'en')).toBe('Section 4 Zhongxiao East Road');
});

test.each([
  [14, 'metric', '10 m', '10 metres'],
  [174, 'metric', '170 m', '150 metres'],
  [340, 'metric', '340 m', '300 metres'],
  [996, 'metric', '1.0 km', '1 kilometre'],
  [1540, 'metric', '1.5 km', '1.5 kilometres'],
  [12_400, 'metric', '12 km', '12 kilometres'],
  [150, 'imperial', '490 ft', '500 feet'],
  [1000, 'imperial', '0.6 mi', '0.6 miles'],
  [1609, 'imperial', '1.0 mi', '1 mile'],
] as const)('formats %i m in %s units', (distanceM, units, displayed, spoken) => {
  expect(formatDistance(distanceM, { language: 'en', units }).text).toBe(displayed);
  expect(formatSpokenDistance(distanceM, { language: 'en', units })).toBe(spoken);
});

test('formats the road line and the summary line', () => {
  const summary = { lanes: ['inner' as const], trafficQueueLengthM: 2000 };
  expect(formatRoadLine({ ...freeway, endMilepostKm: 47 }, 'zh-TW')).toBe('國道1號 南下 45.2K–47K');
  expect(formatSummaryLine({ summary }, { language: 'en', units: 'metric' })).toBe(
    'Left lane · 2.0 km queue',
  );
});
