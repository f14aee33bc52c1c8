/** How far traffic is backed up behind an incident. */

export type TrafficQueueDescription =
  | { lengthM: number }
  | { tailKm: number }
  /** Starts with the name of an interchange or a cross street. */
  | { tailPhrase: string };

const MAX_LENGTH_M = 30_000;

const NO_TRAFFIC_QUEUE = /無回堵|未回堵|沒有回堵|車流(?:已|皆|亦)?(?:恢復)?(?:正常|順暢)/;
const NUMBER = '(\\d{1,4}(?:\\.\\d{1,3})?)';
const LENGTH = new RegExp(
  `(?:回堵|壅塞|後方(?=[\\d.]{1,5}K車多))(?:長度|車流|大?約|達|近|超過|:){0,3}${NUMBER}(K|公里|公尺|M)`,
);
const TAIL = new RegExp(
  `(?:回堵[至到]|尾端(?:車流)?約?(?:在|位於))(?:${NUMBER}(?:K|公里)|([^.,;。]{2,16}))`,
);

/** `texts` are ordered newest first; the newest statement counts. */
export function parseTrafficQueue(texts: readonly string[]): TrafficQueueDescription | null {
  for (const text of texts) {
    const length = LENGTH.exec(text);
    if (length !== null) {
      const lengthM = Math.round(Number(length[1]) * (/K|公里/.test(length[2] ?? '') ? 1000 : 1));
      return lengthM > 0 && lengthM <= MAX_LENGTH_M ? { lengthM } : null;
    }
    const [, tailKm, tailPhrase] = TAIL.exec(text) ?? [];
    if (tailKm !== undefined) return { tailKm: Number(tailKm) };
    if (tailPhrase !== undefined) return { tailPhrase };
    if (NO_TRAFFIC_QUEUE.test(text)) return null;
  }
  return null;
}
