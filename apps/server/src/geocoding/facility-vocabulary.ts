/** How broadcasters name interchanges, service areas and tunnels. */

/** Derives other names from a facility's name. An earlier row wins when two facilities share one. */
export const FACILITY_NAME_VARIANTS: [pattern: RegExp, replacement: string][] = [
  [/$/, ''],
  [/交流道$/, ''],
  [/系統$/, '系統交流道'],
  [/服務區$/, '休息站'],
  [/(?:服務區|休息站)$/, '休息區'],
  [/出口匝道$/, ''],
  [/路出口匝道$/, ''],
  [/轉接道$/, '轉接'],
  [/^高架道路/, ''],
  [/^(.{2,3}?)第?([一二三123])號?隧道$/, '$1$2隧道'],
  [/一號隧道$/, '1隧道'],
  [/二號隧道$/, '2隧道'],
  [/(?<!I)I隧道$/, '一隧道'],
  [/II隧道$/, '二隧道'],
  [/(?<=..)大橋$/, '橋'],
  [/(?<!大)橋$/, '大橋'],
  [/[一二三]交流道$/, ''],
  [/(?:系統(?:交流道)?|端|服務區|轉接道)$/, ''],
];

/** The first name is the displayed one. */
type NamedMilepost = [km: number, name: string, ...otherNames: string[]];

/**
 * Landmarks that no published list has, by route. A street is where OpenStreetMap has it cross the
 * route, and a part of an interchange (林口A) is between its ramps there. The others are the median
 * kilometre of the feed records that name them.
 */
export const NAMED_MILEPOSTS: Record<string, NamedMilepost[]> = {
  國道1號: [
    [41, '林口A'],
    [42.2, '林口B'],
    [58.8, '中壢轉接一'],
    [60.3, '中壢轉接二'],
    [94, '新竹A'],
    [95.6, '新竹B'],
    [259.4, '民雄戰備道', '民雄戰備'],
    [280.6, '新營地磅'],
    [292.2, '急水溪橋'],
    [298, '麻豆戰備道', '麻豆戰備'],
    [309, '曾文溪橋'],
    [313.4, '新市地磅'],
    [332.3, '仁德戰備道', '仁德戰備'],
    [346.2, '岡山地磅'],
    [366.6, '九如路', '高雄九如路', '高雄九如', '九如'],
    [367.3, '建國路', '高雄建國路', '高雄建國', '建國'],
    [367.8, '中正路', '高雄中正路', '高雄中正', '中正'],
    [368.1, '三多路', '高雄三多路', '高雄三多', '三多'],
  ],
  國道1號高架: [
    [58.2, '中壢轉接一'],
    [60.5, '中壢轉接二'],
  ],
  國道3號: [
    [315.3, '白河地磅'],
    [342.3, '善化地磅'],
    [375, '田寮地磅'],
  ],
  國道10號: [
    [0.2, '自由路'],
    [0.7, '民族路'],
  ],
  台61線: [[161, '中彰大橋']],
  台64線: [[27.8, '新店端']],
  台65線: [[8.8, '浮洲']],
  台74線: [
    [7.2, '五權西路', '五權西'],
    [8.7, '市政路'],
    [9.6, '朝馬路', '朝馬'],
    [10.3, '青海路', '青海'],
    [13.7, '中清地下道'],
    [15, '大雅系統'],
    [20.1, '潭子系統'],
    [34.2, '草湖交流道', '草湖'],
  ],
};

/** Other names of a listed facility, on any route that has it. */
export const FACILITY_ALIASES: Record<string, string> = {
  雪隧: '雪山隧道',
  中清: '大雅交流道',
  五權西: '南屯交流道',
  五權西路: '南屯交流道',
  台灣大道: '台中交流道',
  鼎中路: '鼎金系統交流道',
  重慶北: '台北交流道',
  重慶北路: '台北交流道',
  新竹科學園區: '竹科交流道',
  高鐵: '高鐵台中交流道',
  通宵: '通霄交流道',
  後里: '后里交流道',
  重慶: '台北交流道',
  芎林: '竹林交流道',
  台南交流道: '仁德交流道',
  埔頂隧道: '埔頂一隧道',
  埔頂: '埔頂一隧道',
  斜張橋: '高屏溪斜張橋',
};
