/** How broadcasters name interchanges, service areas and tunnels. */

/** Derives other names from a facility's name. An earlier row wins when two facilities share one. */
export const FACILITY_NAME_VARIANTS: [pattern: RegExp, replacement: string][] = [
  [/$/, ''],
  [/交流道$/, ''],
  [/系統$/, '系統交流道'],
  [/服務區$/, '休息站'],
  [/服務區$/, '休息區'],
  [/出口匝道$/, ''],
  [/路出口匝道$/, ''],
  [/轉接道$/, '轉接'],
  [/^高架道路/, ''],
  [/^(.{2,3}?)第?([一二三123])號?隧道$/, '$1$2隧道'],
  [/(?<!I)I隧道$/, '一隧道'],
  [/II隧道$/, '二隧道'],
  [/(?<=..)大橋$/, '橋'],
  [/(?<!大)橋$/, '大橋'],
  [/[一二三]交流道$/, ''],
  [/(?:系統(?:交流道)?|端|服務區|轉接道)$/, ''],
];

export interface NamedMilepost {
  route: string;
  /** The first is the displayed name. */
  names: [string, ...string[]];
  km: number;
}

/** Colloquial names, the ramps of long interchanges, and facilities that the published lists omit. */
export const NAMED_MILEPOSTS: NamedMilepost[] = [];

/** Other names of a listed facility, on any route that has it. */
export const FACILITY_ALIASES: Record<string, string> = {
  雪隧: '雪山隧道',
  中清: '大雅交流道',
  五權西: '南屯交流道',
  五權西路: '南屯交流道',
  台灣大道: '台中交流道',
  鼎中路: '鼎金系統交流道',
  重慶北路: '台北交流道',
  通宵: '通霄交流道',
};
