/**
 * Whether every lane of the carriageway is shut. 封閉 mostly describes one lane or a ramp, and a
 * false closure is announced as critical, so any sign that traffic passes outweighs it.
 */
import { compileTerms, removeAdvice } from './compact-text.ts';
import { parseLanes } from './lanes.ts';

const EXPLICIT_CLOSURE = compileTerms([
  '(?:全線|全面|全車道|主線|雙向|道路|全橋|[南北東西][下上向行]線)(?:車道|交通|全日|施工|實施|暫時?){0,2}(?:封閉|阻斷|中斷|無法通行)',
  '(?:封閉|占用)(?:[南北東西雙][下上向行]|[\\d.]{1,6}K)?(?:全線|全部車道|全車道|所有車道)',
  '封閉[^,。;]{0,24}主線(?![內外中])',
  '封閉(?:(?![內外][側線車])[^,。;]){0,10}(?<!往)[南北東西][下上向行]車道',
  '封閉台\\d\\d?線[\\dK+~.東西南北上下向行、]{4,30}路段(?![內外中路])',
  '全線(?:車道)?占用',
  '預警性(?:道路)?封[閉路]',
  '封閉國[^,。;]{1,14}交流道[至到~]',
  '交通中斷',
]);
const PLAIN_CLOSURE = /封閉|(?<!開)封路|封橋|無法通[行過]|禁止通行/;

/** Within a clause: the closure is hypothetical, or covers only a part of the road. */
const QUALIFIER =
  /或|是否|可能|即封|如遇|必要時|不封|非全|機動|輪流|交替|(?<!進行|辦理)局部|部[分份]|短時|單[線側邊]|[一1]線|[一1]車道|[快慢機]車道|人行|專用道|側車道|平面|噸|大[客貨型]?車|解除|撤除|已恢復/;
/** The cause of the reported event, last night's closure, or one that is only forecast. */
const OTHER_CLOSURE = /因[^,。]{0,8}封閉,?(?:導致|造成|影響)|昨[^,。]{0,16}封[閉路]|不排除[^。]*/g;
/** Ramps that close together with the carriageway: 全線及萬丹入口匝道, (含觀音山匝道). */
const INCLUDED_RAMPS =
  /\(含[^()]{0,60}\)(?:及[^,。.]{1,14}匝道)?|(?<=全線|全車道)(?:[及、][^,。.及、]{1,14}匝道){1,5}/g;
/** A notice may open with 封閉主線, and name the one closed lane only in its details. */
const LANE_CLOSURE = /封閉[^,。;]{0,36}[內外]側?車道/;
const PARTIAL_OBJECT = /車道|匝道|引道|交流道|服務區|休息站|地磅|停車場|園區|路口|中央路段/;

const ALTERNATING_TRAFFIC = /單線[^,。]{0,4}雙向|雙向單線|單線(?:機動)?管制|輪放|放行|單邊管制/;
const PASSING_TRAFFIC = compileTerms([
  ALTERNATING_TRAFFIC.source,
  '調撥|[撥採]對向|單孔雙向|單向雙行|(?:指引|監看)管制通行|半半|移動|臨時便道|改走[^,。]{0,6}便道',
  '(?:主線|[內中外][側線]|車道)(?:車道)?仍?(?:正常|維持|可|開放)通行',
  '開放[內中外單]|僅剩|非全路幅',
]);

/** Returns null when the text says nothing about it. */
function readClosure(wholeText: string): boolean | null {
  if (PASSING_TRAFFIC.test(wholeText)) return false;
  const text = removeAdvice(wholeText).replace(OTHER_CLOSURE, '.').replace(INCLUDED_RAMPS, '');
  if (LANE_CLOSURE.test(text) && !/全線|全車道/.test(text)) return false;
  const clauses = text.split(/[,。;\n]|\.(?!\d)/).filter((clause) => !QUALIFIER.test(clause));
  const lanes = parseLanes(text);
  const isOnRamp = /匝道|入口|出口|專用道|[迴回]轉道/.test(
    text.slice(0, text.search(PLAIN_CLOSURE) + 12),
  );
  if (clauses.some((clause) => EXPLICIT_CLOSURE.test(clause))) {
    return !isOnRamp || text.includes('主線');
  }
  if (lanes.length > 0 || isOnRamp) return null;
  return (
    clauses.some((clause) => PLAIN_CLOSURE.test(clause) && !PARTIAL_OBJECT.test(clause)) || null
  );
}

/** `texts` are ordered newest first. */
export function isClosure(texts: readonly string[]): boolean {
  return texts.map(readClosure).find((result) => result !== null) ?? false;
}

export function hasAlternatingTraffic(texts: readonly string[]): boolean {
  return texts.some((text) => ALTERNATING_TRAFFIC.test(text));
}
