/** What a report is about. Patterns match compact text, and the first matching row wins. */
import type { IncidentKind, IncidentSubject } from '@traffic/core/api/incident';

/** The feed's `roadtype`. `by_text` leaves the decision to the tables below. */
export const KIND_BY_CATEGORY = new Map<string, IncidentKind | 'notice' | 'by_text'>([
  ['事故', 'accident'],
  ['道路施工', 'roadworks'],
  ['阻塞', 'congestion'],
  ['交通障礙', 'safety'],
  ['號誌故障', 'safety'],
  ['災變', 'safety'],
  ['交通管制', 'temporary'],
  ['正常', 'notice'],
  ['其他', 'by_text'],
]);

/**
 * Texts that contradict their category. A null `kind` is a notice: a report of no event on a road.
 * `categories` limits a row to those categories.
 */
export const KIND_OVERRIDES: {
  kind: IncidentKind | null;
  pattern: RegExp;
  categories?: string[];
}[] = [
  { kind: null, pattern: /[(<【[].{0,2}演練[)>】\]]|非路況|^\.?測試|^.{0,8}測試\W?$/ },
  { kind: null, pattern: /儀控|專用道已?開啟|開放路肩|通行路肩/, categories: ['交通管制', '其他'] },
  { kind: null, pattern: /停車場[^。]{0,16}滿|滿場|車位已滿|試辦/, categories: ['其他'] },
  {
    kind: null,
    pattern: /^(?!.*(?:預警性|道路)封).*(?:震度|級地震|發生規模|特報|警報|照明測試)/s,
    categories: ['其他'],
  },
  { kind: 'temporary', pattern: /實施(?:道路)?預警性封/, categories: ['阻塞'] },
  { kind: 'accident', pattern: /(?<!先前|稍早)事故(?=$|[,.。]|處理中)/, categories: ['交通障礙'] },
  { kind: 'roadworks', pattern: /施工(?=$|[,.。+]|封閉|占用)/, categories: ['交通障礙'] },
];

const VEHICLE = '(?:車輛?|自小|[大小][客貨]|重機)';

export const SUBJECTS: [IncidentSubject, RegExp][] = [
  [
    'wrong_way_vehicle',
    /(?:(?<!腳踏|自行|單|代步|牽機|牽)車輛?|自小|[大小][客貨]|重機)[^.,人狗]{0,4}逆向(?!停|行走|.{0,10}牽)|逆向(?:行駛|車|駕駛|開|騎)/,
  ],
  ['vehicle_fire', new RegExp(`火燒車|${VEHICLE}[^.,邊坡旁未無]{0,4}(?:起火|自燃|著火|燃燒)`)],
  ['overturned_vehicle', /翻覆|翻車|側翻|翻倒/],
  [
    'signal_fault',
    /(?:號誌|紅綠燈|燈號)[^,。]{0,8}(?:故障|不亮|未亮|異常|閃|連鎖|長紅|秒|太短|斷)/,
  ],
  ['landslide', /坍方|落石|土石|崩塌|山崩|走山|泥流|路基流失/],
  ['fallen_tree', /樹木?[^.,]{0,2}倒|倒[塌伏]?的?路?樹/],
  ['flooding', /積水|淹水|溢淹|淹沒/],
  ['ice', /結冰|積雪|雪鏈|雪鍊|下雪/],
  ['fog', /[濃大起有]霧|霧[氣很大]|能見度/],
  ['strong_wind', /強陣?風|[側陣]風|風很?[大強]/],
  ['heavy_rain', /[大豪下暴]雨(?![則傘衣]|順延|取消)|雨[勢很]|強降雨/],
  ['fire', /火警|火災|起火|失火/],
  [
    'road_damage',
    /坑洞|破洞|[塌下凹]陷|路面(?:不平|破損|隆起)|(?:伸縮縫|[孔溝]蓋)[^.,]{0,2}[損開翹凸]|伸縮縫.{0,3}大/,
  ],
  ['spill', /油漬|漏油|油污|泥[漿濘]/],
  [
    'broken_down_vehicle',
    new RegExp(`拋錨|故障[車小大自]|爆胎(?!的|.{0,2}[掉散]落)|換輪?胎|${VEHICLE}故障`),
  ],
  ['lighting_fault', /(?:路燈|照明)[^,。]{0,4}(?:不亮|沒亮|未亮|未開|故障)/],
  ['animal', /動物|[狗犬貓猴鴨鵝鴿鷹龜]|[隻頭小大山黃水][牛羊豬鳥]|鳥[類兒]|穿山甲|山羌/],
  [
    'prohibited_vehicle',
    /(?:機車|摩托車|重機|腳踏車|自行車|單車|電動車)[^.,]{0,5}(?:闖|騎|往[東西南北])|騎著?(?:機車|重機|腳踏車|自行車|單車|電動|車)/,
  ],
  [
    'pedestrian',
    /行人|有人走|(?:民眾|[男女]子|老[人先伯]|阿[伯婆]|小朋友|(?<!用)[路個國大]人)[^.,]{0,10}(?:走|誤闖)/,
  ],
  [
    'dangerous_vehicle',
    /[未沒]有?開[^.,]{0,2}燈|[車尾向]燈[^.,]{0,2}(?:不亮|沒開|沒亮|故障)|[遠霧]光?燈|蛇行|變換車道|(?:危險|疲勞)駕駛|沿[路途線]掉|[慢低龜]速行駛|忽快忽慢|搖搖晃晃|偏離車道|逼車/,
  ],
  ['dangerous_vehicle', /未保持安全|[超競]速|飆車|車速過快|[未沒]有?[綁綑]|超[出寬]/],
  [
    'dangerous_vehicle',
    /高速行駛|左右[飄偏]移|左搖右晃|偏來偏去|邊滑手機|瞌睡|倒車|(?<!路)燈[未沒][開亮]/,
  ],
  ['dangerous_vehicle', /車[門箱廂斗][未沒]關|貨物傾斜|拖地|沿[路途線]飄落/],
  [
    'obstacle',
    /掉落|散落|[輪胎]胎?皮|輪胎|障礙物|異物|[鐵木][片板棍條塊桶架頭箱]|棧板|紙箱|帆布|石[頭塊]|[鋁樓]梯|保桿|保險桿|零件|太空包|塑膠/,
  ],
  ['smoke', /[濃黑]煙|冒.?煙|煙霧|燃燒|燒稻草/],
  ['stopped_vehicle', /停放|停靠|違停|併排|停等|下乘客/],
];

/** Subjects that add to these kinds. Elsewhere the same words name the job: 落石防護工程. */
export const SUBJECTS_BY_KIND: Partial<Record<IncidentKind, IncidentSubject[]>> = {
  accident: ['wrong_way_vehicle', 'vehicle_fire', 'overturned_vehicle'],
  roadworks: [],
  congestion: ['fog'],
  temporary: ['ice', 'fire'],
};

/** The subject when the text names none. Too many kinds of objects fall off lorries to list. */
export const SUBJECT_BY_CATEGORY = new Map<string, IncidentSubject>([
  ['號誌故障', 'signal_fault'],
  ['交通障礙', 'obstacle'],
]);

export const MOBILE_ROADWORKS =
  /^(?!.*固定式).*(?:移動(?!式LED)|割草|除草|清掃|撿拾|撿垃圾|巡查|巡檢|綠美化|路容|修剪|澆水|公路設施維護)/s;

/** Sorts the category 其他 and unknown categories. A report that matches no row is a notice. */
export const KINDS_BY_TEXT: [IncidentKind, RegExp][] = [
  ['accident', /事故|追撞|車禍|自撞|撞上/],
  ['temporary', /[遶繞]境|路跑|馬拉松|遊行|活動|演練|預警性/],
  ['roadworks', /施工(?!封閉,導致)|工程(?!車|分局)/],
  ...SUBJECTS.map(([, pattern]): [IncidentKind, RegExp] => ['safety', pattern]),
  ['congestion', /車多|壅塞|回堵|塞車|排隊/],
  ['temporary', /封閉(?!園區)|管制|單線雙向|不開放通行|路段[^,。]{0,40}暫停開放/],
  ['safety', /路肩|車道|[內中外][線側]|危險|小心|影響|通知|垂落|傾倒|欲墜|逆向|減速/],
  ['safety', /誤闖|故障|作業|修剪|搖晃|傾斜|火星|卡在|停在路|路中間/],
];
