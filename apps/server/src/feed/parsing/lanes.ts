/** Which lanes an incident blocks. */
import type { Lane } from '@traffic/core/api/incident';
import { compileTerms } from './compact-text.ts';

/** Lanes that are open, or that a second event blocks. */
const UNAFFECTED_LANE = compileTerms(
  [
    '[內中外左右][^,.。;占封剩僅]{0,8}(?:(?:正常|可|維持|開放|車道)通行|可[通過])',
    '(?:開放|剩|調撥|切入|利用)[^,.。;]{0,10}',
    '[內中外]線回堵',
    '(?<=[,.。])另.{0,30}',
  ],
  'g',
);

const LANE_SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/左側(?=車道)/g, '內側'],
  [/右側(?=車道)/g, '外側'],
  [/([內外])側?(?:[2-4二兩](?:線|車道)|X2)/g, '.$1+中.'],
  [/([內外])\(([內外])\)/g, '$1+$2'],
];

const LANE_LIST = '[內中外](?:[側線間]?(?:車道)?[+/、&及和與~]?[內中外]){0,2}';
/** Characters that form a word with a following 內, 中 or 外: 台中, 處理中, 隧道內, 意外. */
const WORD_PREFIXES =
  '台理往吊解制行業區圍此另以意除其集國高建大鼎惠興工閉化道隊溝掃駛走動修箱滯市場';
/** The end of a position, after which a single character is a lane: 岡山交流道 中 紙箱. */
const POSITION_ENDS =
  '^|交流道|匝道|接道|備道|大道|服務區|路段|系統|附近|公[里尺]|[出入]口|[前磅站端橋.,]';
/** Words and names that start with 內, 中 or 外, and a list that ends in the shoulder. */
const WORD_STARTS = compileTerms([
  '內[湖壢溝埔環坑江定城政厝山部地新門灣容]|外[環圍埔國籍洩牆語勞澳飾露送喬便道]',
  '中[和壢正山段華寮央興清交港投埔學科崙油彰鋼型工研分橫沙豐仁心午斷控區部途間度南北]',
  '^中|中.{0,2}[路街橋巷](?!面)',
  '[內中外+/、&及和與~側線]{1,5}路肩',
]);
/** How the description of an event starts when a lane is given as a single character. */
const EVENT_STARTS =
  '[.,\\d有一兩多輪掉散動鐵木狗貓帆紙塑鋁棧石]|$|自小|[大小][客貨鐵木型塊]|[機貨汽轎]車|故障|拋錨|事故|交通事故|施工';

const TRAVEL_LANES = compileTerms(
  [
    '(?<![台理])(?:中[內外](?![壢湖埔環])|內[中外](?!路肩|央))',
    '(?<!台)[內中外](?:[+/、&][內中外](?!路肩)){1,2}|[內中外](?=\\+外?路肩)',
    `${LANE_LIST}(?=側(?!路肩)|線|間(?!段)|\\d線|[\\d三四]?[快慢]?車道)`,
    `(?<![${WORD_PREFIXES}])${LANE_LIST}(?=${EVENT_STARTS})`,
    `(?<=${POSITION_ENDS})(?!${WORD_STARTS.source})[內中外]`,
    `(?<![${WORD_PREFIXES}聯委額戶堤紅郊號撞])(?!${WORD_STARTS.source})外`,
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
  ['entrance_ramp', /(?<!(?:隧道|[過近往][^.,]{0,8}))(?:入口|上匝道)(?!匝道前|前|一?上來|[~至])/],
  ['exit_ramp', /(?<!(?:隧道|[過近][^.,]{0,8}))(?:出口|下匝道|出\+?入口)(?!匝道前|前|下來|[~至])/],
];

export function parseLanes(text: string): Lane[] {
  const blockedText = LANE_SPELLINGS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(UNAFFECTED_LANE, '.'),
  );
  const laneCharacters = blockedText.match(TRAVEL_LANES)?.join('') ?? '';
  return [
    ...LANE_BY_CHARACTER.filter(([, character]) => laneCharacters.includes(character)),
    ...OTHER_LANES.filter(([, pattern]) => pattern.test(blockedText)),
  ].map(([lane]) => lane);
}
