import { describe, expect, test } from 'vitest';
import { splitListRecord } from '../../src/feed/parsing/list-record.ts';
import { buildRecord, parseComment } from './police-records.ts';

describe('clearance', () => {
  test.each([
    '南下在30公里*0804北控:排除*.內.2自小事故',
    '南下在30公里(已排除)外車道 散落物 處理中',
    '南下在30公里(0810後續:排除，回堵1K) 2車事故 處理中',
    '**0812 中交控:已排除**往霧峰 外側 事故',
    '排除，車流紓解中*南向 30K 內車道事故',
    '南下在30公里 木板 *排除',
    '南下在30公里 2車追撞,事故排除,無人受傷',
    '*0820北控:排除**0805北控:待排除*.內.床墊',
    '*0805北控:處理中**0820北控:排除*.內.床墊',
    '*0830聽眾:車多**0820北控:排除*.內.事故',
    '*0820北控:CCTV未見*.外.輪胎皮',
    '*0820交工處:已修復*號誌不亮',
    '*0820北控:施工撤收,開放通車*外側施工',
    '*0820交控:車流恢復正常*車多',
    '*0820分局:解除管制*活動',
    '昨夜預警性封閉，於今(2)日7時解除管制恢復通行【管制路段仍視現況調整】',
    '*0820工務所:因雨取消*封閉施工',
    '2輛小貨車擦撞，事故車已拖離，恢復正常通行',
    '外 木箱，工務段已於08:10，處理完畢。',
    '護欄更換，施工撤收，恢復通車',
    '內 床墊 -排除-',
    '*已搶通*坍方處理中',
  ])('is cleared: %s', (comment) => {
    expect(parseComment(comment).isCleared).toBe(true);
  });

  test.each([
    '南下在30公里 3車追撞 預計14:20排除',
    '*0804北控:排除中*.內.事故',
    '*0804北控:待排除*.內.事故',
    '*0804北控:尚未排除*.內.事故',
    '*0804北控:內側車道已排除*.內+外.事故',
    '*0804北控:事故排除.散落物清掃中*.內.事故',
    '*0820北控更正:員警處理中**0804北控:未見*.路肩.機車誤闖',
    '*0820北控:需1小時後才可排除*聯結車拋錨',
    '桃園~林口.受先前40.5K事故(已排除)影響.車多',
    '將視天候不排除封閉',
    '*0820聽眾:另故障車未見*.外.掉落物',
    '災害修復工程，每日施工離場撤除交維',
    '移動性施工 預計1630撤除',
    '時間:13時~活動結束',
    '*0804北控:國警前往攔截中*機車誤闖',
    '*0804聽眾:機車已停下*機車誤闖',
    '桃園~林口.受先前事故影響(已排除).車多',
    '機動管制，持續追蹤至施工排除。',
    '每小時放行1次，17:00封閉管制結束',
  ])('is open: %s', (comment) => {
    expect(parseComment(comment).isCleared).toBe(false);
  });
});

test.each([
  ['*0804北控:排除.回堵3K*.內.事故', { lengthM: 3000 }],
  ['*0820北控:回堵1.5K**0804北控:回堵4K*.內.事故', { lengthM: 1500 }],
  ['事故 回堵約500公尺', { lengthM: 500 }],
  ['事故 後方回堵至27公里', { tailKm: 27 }],
  ['事故.車流尾端約在仁愛路', { tailPhrase: '仁愛路' }],
  ['*0820北控:排除**0804北控:回堵4K*.內.事故', null],
  ['*0820北控:無回堵*事故 回堵2K', null],
])('traffic queue: %s', (comment, expected) => {
  expect(parseComment(comment).trafficQueue).toEqual(expected);
});

test.each([
  ['過內壢.中外.2自小事故', ['middle', 'outer']],
  ['台中前 內 2自小', ['inner']],
  ['過台中 2自小 處理中', undefined],
  ['中線施工 剩內+外線可通', ['middle']],
  ['隧道 中內 設備維護', ['inner', 'middle']],
  ['封閉外+外路肩', ['outer', 'shoulder']],
  ['內+中 路面整修', ['inner', 'middle']],
  ['.外側2線.事故', ['middle', 'outer']],
  ['外路肩 故障車', ['shoulder']],
  ['占用外側車道，內側車道正常通行', ['outer']],
  ['內壢出口.2自小事故', ['exit_ramp']],
  ['內壢出口前.2自小事故', undefined],
  ['*0810北控更正:佔用外線*.內.事故', ['outer']],
  ['內側事故 請改走外側', ['inner']],
  ['過桃園交流道 中 棉被', ['middle']],
  ['湖口路段 內 路面刨鋪', ['inner']],
  ['桃園交流道 中正路 事故', undefined],
  ['近桃園 外 隔音牆工程', ['outer']],
  ['*中市交控:處理中*聯外道路 內側 事故', ['inner']],
  ['桃園前 內&中 紙箱', ['inner', 'middle']],
  ['占用左側車道，右側車道尚可通行', ['inner']],
  ['.內.紙箱.另路肩有故障車', ['inner']],
  ['桃園入口一上來.外.事故', ['outer']],
])('lanes: %s', (comment, expected) => {
  expect(parseComment(comment).summary.lanes).toEqual(expected);
});

test.each([
  ['3車事故 占用全線', true],
  ['封閉主線車道進行刨鋪，請於清水匝道匯出', true],
  ['忠孝路.林森路~新生路.封閉施工', true],
  ['今晚 封閉國1南下桃園至內壢路段', true],
  ['桃園~內壢(含桃園入口匝道).施工封閉', true],
  ['封閉全車道及桃園入口匝道進行吊裝', true],
  ['封閉主線車道進行局部修補', true],
  ['封閉桃園--內壢南下車道', true],
  ['開封路和中正路 事故', false],
  ['封閉主線30K~31K路段，期間封閉30K~31K外側車道', false],
  ['不排除於3月3日實施管制，夜間亦雙向封閉', false],
  ['封閉施工.撥對向車道通行', false],
  ['.內.施工封閉', false],
  ['封閉主線外側車道', false],
  ['封閉路肩', false],
  ['如遇天候不佳，即封閉道路', false],
  ['昨(1)夜實施預警性封閉，今日起限加掛雪鏈', false],
  ['桃園入口匝道.全線封閉', false],
  ['依施作位置現況管制或封閉車道', false],
  ['封閉北上車道，調撥南下內側車道', false],
  ['採雙向封閉管制每30分鐘放行一次', false],
  ['*0830分局:單線雙向通行**0810聽眾:全線封閉*落石', false],
])('closure: %s', (comment, expected) => {
  expect(parseComment(comment).summary.isClosure ?? false).toBe(expected);
});

test.each([
  ['事故', '聯結車翻覆', 'accident', 'overturned_vehicle'],
  ['事故', '外 小貨車起火', 'accident', 'vehicle_fire'],
  ['其他', '內側 有小客車逆向行駛', 'safety', 'wrong_way_vehicle'],
  ['其他', '路肩 小狗逆向跑', 'safety', 'animal'],
  ['其他', '路肩 2行人逆向行走', 'safety', 'pedestrian'],
  ['其他', '三義路段濃霧', 'safety', 'fog'],
  ['其他', '邊坡起火', 'safety', 'fire'],
  ['其他', '鳳山路段車多', 'congestion', undefined],
  ['其他', '公園地下停車場.已滿場', null, undefined],
  ['其他', '花蓮縣發生4級地震，山區易落石', null, undefined],
  ['事故', '(演練)2輛小客車追撞', null, undefined],
  ['正常', '正常通行', null, undefined],
  ['交通障礙', '內.棉被', 'safety', 'obstacle'],
  ['道路施工', '割草，採移動性施工', 'roadworks', 'mobile_roadworks'],
  ['道路施工', '落石防護網工程', 'roadworks', undefined],
  ['事故', '<演練>2輛小客車追撞', null, undefined],
  ['其他', '小貨車 後車門未關', 'safety', 'dangerous_vehicle'],
  ['其他', '匝道上 老人誤闖', 'safety', 'pedestrian'],
  ['其他', '平交道欄杆故障', 'safety', undefined],
  ['交通障礙', '外線 大雨傘', 'safety', 'obstacle'],
  ['交通障礙', '有車爆胎掉落輪胎皮', 'safety', 'obstacle'],
  ['交通障礙', '路肩 貨車更換輪胎', 'safety', 'broken_down_vehicle'],
  ['交通障礙', '外側 施工', 'roadworks', undefined],
  ['交通障礙', '外.2車事故', 'accident', undefined],
  ['交通障礙', '*0810北控:係拋錨車*.外.2車事故', 'safety', 'broken_down_vehicle'],
  ['阻塞', '17時實施道路預警性封閉', 'temporary', undefined],
  ['其他', '邊坡修復工程，每日放行三次。如遇豪雨或緊急事故，另行公告', 'roadworks', undefined],
  ['新類別', '2車追撞', 'accident', undefined],
])('%s: %s', (roadtype, comment, expectedKind, expectedSubject) => {
  const { kind, summary } = parseComment(comment, { roadtype });
  expect([kind, summary.subject]).toEqual([expectedKind, expectedSubject]);
});

test.each(['\n', ' / '])('splits a record with one carriageway per line at %j', (separator) => {
  const lines = ['北上 雪山隧道 內 施工', '南下 雪山隧道 外 施工'];
  const record = buildRecord(lines.join(separator), { roadtype: '道路施工', direction: '北上' });
  expect(splitListRecord(record)).toMatchObject(
    lines.map((comment) => ({ comment, direction: '' })),
  );
});

test.each([
  ['東向在5公里台64線西行5K+000發生事故', 'west'],
  ['雙向在5公里台64線東向5K+000施工', 'east'],
  ['雙向在5公里路面刨鋪，封閉西行主線及雙向匝道', 'west'],
  ['雙向在5公里台64線東向5K及西行6K施工', 'both'],
])('direction: %s', (comment, expected) => {
  expect(parseComment(comment, { areaNm: '台64線' }).location.direction).toBe(expected);
});

test('keeps an accident and the line about its traffic queue together', () => {
  expect(splitListRecord(buildRecord('南下 過桃園 事故 /南下 林口至桃園 車多'))).toHaveLength(1);
});

test('splits a list of congested roads into lines that share its notes', () => {
  const record = buildRecord(
    '*0900交控:車流恢復正常*<車多路況>\n忠孝路往西.全線\n建國路往北.信義路~南京路',
    { roadtype: '阻塞' },
  );
  expect(splitListRecord(record)).toMatchObject([
    { officialRef: '11503020001-0', comment: '*0900交控:車流恢復正常*忠孝路往西.全線' },
    { officialRef: '11503020001-0#2', comment: '*0900交控:車流恢復正常*建國路往北.信義路~南京路' },
  ]);
});
