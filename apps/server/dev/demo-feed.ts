/** Invented records in the police radio's format, which go through the real parser and geocoder. */
import { MINUTE_MS, type Clock } from '@traffic/core/time/clock';
import { DateTime } from 'luxon';
import { decodePoliceRadioResponse } from '../src/feed/police-radio/decode-response.ts';
import type { TrafficFeed } from '../src/feed/traffic-feed.ts';

const FREEWAY_1 = '中山高速公路-國道１號';
const FREEWAY_5 = '蔣渭水高速公路-國道５號';
const MOUNTAIN_ROAD = '(台北楓港)-台９線';

const DEMO_RECORDS: [roadtype: string, areaNm: string, direction: string, comment: string][] = [
  ['事故', FREEWAY_1, '南下', '南下在24.4公里.內側.2自小追撞事故'],
  ['事故', FREEWAY_1, '北上', '北上在25.5公里.外側.自小+小貨事故'],
  ['事故', FREEWAY_1, '南下', '南下在26公里(已排除).中線.2自小事故'],
  ['交通障礙', FREEWAY_1, '南下', '南下在27.5公里 中線 掉落一個鋁梯'],
  ['道路施工', FREEWAY_1, '南下', '南下在38公里到40公里之間 外側車道 路面整修施工'],
  ['事故', FREEWAY_1, '南下', '南下在67公里 聯結車翻覆 全線封閉'],
  ['事故', FREEWAY_1, '北上', '北上在100公里.內側.3自小事故.回堵3K'],
  ['其他', FREEWAY_1, '雙向', '雙向在140公里到146公里之間 濃霧 能見度低'],
  ['阻塞', FREEWAY_1, '南下', '南下 台中至彰化 車多壅塞'],
  ['交通障礙', FREEWAY_1, '北上', '北上在250公里 路肩 大貨車故障'],
  ['交通障礙', FREEWAY_1, '南下', '南下在330公里 內側 有小客車逆向行駛'],
  ['交通障礙', FREEWAY_5, '南下', '南下在22公里 雪山隧道 外側 故障車'],
  ['事故', '(八里新店)-台64線', '東向', '東向在2公里.內側.2自小事故'],
  ['道路施工', '(竹圍石門)-台４線', '東向', '東向在3.2公里 外側 管線施工'],
  ['災變', MOUNTAIN_ROAD, '雙向', '雙向在14公里 邊坡落石 單線雙向通行'],
  ['號誌故障', '臺北市', '', '忠孝路和建國路口 號誌不亮'],
  ['交通管制', '臺北市', '', '河濱公園周邊道路 路跑活動 交通管制'],
];

/** A record that is never edited expires, so each one gets a new operator note at this interval. */
const EDIT_INTERVAL_MS = 20 * MINUTE_MS;

function formatTime(timeMs: number, format: string): string {
  return DateTime.fromMillis(timeMs, { zone: 'Asia/Taipei' }).toFormat(format);
}

export function generateDemoResponse(occurredAt: number, editedAt: number): Buffer {
  const result = DEMO_RECORDS.map(([roadtype, areaNm, direction, comment], index) => ({
    // A new key on each run, so that votes of an earlier run do not remove the demo's incidents.
    UID: `${occurredAt}-${index}`,
    roadtype,
    areaNm,
    direction,
    comment: `${comment}*${formatTime(editedAt, 'HHmm')}示範資料*`,
    x1: '',
    y1: '',
    happendate: formatTime(occurredAt, 'yyyy-MM-dd'),
    happentime: formatTime(occurredAt, 'HH:mm:ss'),
    modDttm: formatTime(editedAt, 'yyyy-MM-dd HH:mm:ss.SSS'),
  }));
  return Buffer.from(JSON.stringify({ result }));
}

export function createDemoFeed(clock: Clock): TrafficFeed {
  const occurredAt = clock.now() - 5 * MINUTE_MS;
  return {
    fetchResponse() {
      const editedAt = clock.now() - ((clock.now() - occurredAt) % EDIT_INTERVAL_MS);
      return Promise.resolve(decodePoliceRadioResponse(generateDemoResponse(occurredAt, editedAt)));
    },
  };
}
