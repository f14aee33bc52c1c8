/** Which lanes an incident blocks. */
import type { Lane } from '@traffic/core/api/incident';
import { compileTerms } from './compact-text.ts';

const OPEN_LANE = compileTerms(
  [
    '[內中外][^,.。;占封]{0,8}(?:正常|可|維持|開放|車道)通行',
    '(?:開放|剩|調撥|切入)[^,.。;]{0,10}',
    '[內中外]線回堵',
  ],
  'g',
);

const TWO_LANES = /([內外])側?[2二兩](?:線|車道)/g;
const LANE_LIST = '[內中外](?:[側線間]?(?:車道)?[+/、及和與~]?[內中外]){0,2}';
/** Characters that form a word with a following 內, 中 or 外: 台中, 處理中, 隧道內, 意外. */
const WORD_PREFIXES = '台理往吊解制行業區圍此另以意除其集國高建大鼎惠興工閉化道隊溝掃駛走動修';
/** How the description of an event starts when a lane is given as a single character. */
const EVENT_STARTS =
  '[.,\\d有一兩多輪掉散動鐵木狗貓帆紙塑鋁棧石]|$|自小|[大小][客貨鐵木型塊]|[機貨汽轎]車|故障|拋錨|事故|交通事故|施工';

const TRAVEL_LANES = compileTerms(
  [
    '(?<![台理])(?:中[內外](?![壢湖埔環])|內[中外](?!路肩|央))',
    '(?<!台)[內中外](?:[+/、][內中外](?!路肩)){1,2}|[內中外](?=\\+外?路肩)',
    `${LANE_LIST}(?=側(?!路肩)|線|間(?!段)|\\d?[快慢]?車道)`,
    `(?:(?<![${WORD_PREFIXES}])|(?<=交流道|匝道))${LANE_LIST}(?=${EVENT_STARTS})`,
  ],
  'g',
);

const LANE_BY_CHARACTER: [Lane, string][] = [
  ['inner', '內'],
  ['middle', '中'],
  ['outer', '外'],
];

const OTHER_LANES: [Lane, RegExp][] = [
  ['shoulder', /路肩|避車[彎灣]/],
  ['entrance_ramp', /(?<!(?:隧道|[過近往][^.,]{0,8}))(?:入口|上匝道)(?!匝道前|前)/],
  ['exit_ramp', /(?<!(?:隧道|[過近][^.,]{0,8}))(?:出口|下匝道|出\+?入口)(?!匝道前|前|下來)/],
];

export function parseLanes(text: string): Lane[] {
  const blockedText = text.replace(OPEN_LANE, '.').replace(TWO_LANES, '.$1+中.');
  const laneCharacters = blockedText.match(TRAVEL_LANES)?.join('') ?? '';
  return [
    ...LANE_BY_CHARACTER.filter(([, character]) => laneCharacters.includes(character)),
    ...OTHER_LANES.filter(([, pattern]) => pattern.test(blockedText)),
  ].map(([lane]) => lane);
}
