/** The demo's street grid, in Taipei. Its middle east-west street is the route 台4線. */
import { movePosition, type Position } from '@traffic/core/geo/geometry';
import type { DemoWay } from './demo-way.ts';

const CITY_CENTRE: Position = { lat: 25.035, lon: 121.54 };
const BLOCK_SIZE_M = 500;
export const GRID_HALF_WIDTH_M = 2500;

/** From south to north; null is 台4線. */
const STREET_NAMES = ['和平路', '信義路', '仁愛路', null, '忠孝路', '南京路', '民生路'];
/** From west to east. */
const AVENUE_NAMES = '中華 重慶 公園 林森 新生 建國 復興 敦化 光復 基隆 松仁'
  .split(' ')
  .map((name) => `${name}路`);

export function getCityPosition(eastM: number, northM: number): Position {
  return movePosition(movePosition(CITY_CENTRE, eastM, 90), northM, 0);
}

function listOffsetsM(count: number, spacingM: number): number[] {
  return Array.from({ length: count }, (_, index) => (index - (count - 1) / 2) * spacingM);
}

export function generateCityWays(): DemoWay[] {
  const northOffsetsM = listOffsetsM(STREET_NAMES.length, BLOCK_SIZE_M);
  const eastOffsetsM = listOffsetsM(AVENUE_NAMES.length, BLOCK_SIZE_M);
  const halfBlockOffsetsM = listOffsetsM(2 * AVENUE_NAMES.length - 1, BLOCK_SIZE_M / 2);
  const ways = AVENUE_NAMES.map((name, index): DemoWay => ({
    name,
    roadClass: index % 2 === 1 ? 'secondary' : 'tertiary',
    positions: northOffsetsM.map((northM) => getCityPosition(eastOffsetsM[index]!, northM)),
  }));
  STREET_NAMES.forEach((name, streetIndex) => {
    if (name === null) return;
    const northM = northOffsetsM[streetIndex]!;
    const positions = halfBlockOffsetsM.map((eastM) => getCityPosition(eastM, northM));
    ways.push({ name, roadClass: 'secondary', positions });
    eastOffsetsM.slice(1).forEach((avenueEastM, blockIndex) => {
      const eastM = avenueEastM - BLOCK_SIZE_M / 2;
      const laneName = `${name}${50 * (blockIndex + 1)}巷`;
      const laneEnd = getCityPosition(eastM, northM - (Math.sign(northM) * BLOCK_SIZE_M) / 2);
      ways.push(
        {
          name: laneName,
          roadClass: 'residential',
          positions: [getCityPosition(eastM, northM), laneEnd],
        },
        {
          name: `${laneName}2弄`,
          roadClass: 'service',
          positions: [laneEnd, movePosition(laneEnd, 180, 90)],
        },
      );
    });
  });
  return ways;
}
