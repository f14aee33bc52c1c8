/** What has been announced. It is persisted, so that a relaunch repeats nothing. */
import { z } from 'zod';
import { HOUR_MS } from '../time/clock.ts';

export const announcedLogSchema = z.array(
  z.object({
    /** Also the id of a camera, a section or a shared announcement. */
    incidentId: z.string(),
    /** 0 once the vehicle has entered or passed the incident. */
    distanceStepM: z.int(),
    announcedAt: z.number(),
  }),
);
export type AnnouncedLog = z.infer<typeof announcedLogSchema>;

const RETENTION_MS = 2 * HOUR_MS;

/** Returns `log` itself when its first entry, the oldest, is retained. */
export function purgeAnnouncedLog(log: AnnouncedLog, nowMs: number): AnnouncedLog {
  const isRetained = (entry: AnnouncedLog[number]): boolean =>
    Math.abs(nowMs - entry.announcedAt) < RETENTION_MS;
  return log[0] === undefined || isRetained(log[0]) ? log : log.filter(isRetained);
}

/** Whether the log has an entry at `distanceStepM` or a nearer step; by default, at any step. */
export function isAnnounced(log: AnnouncedLog, id: string, distanceStepM = Infinity): boolean {
  return log.some((entry) => entry.incidentId === id && entry.distanceStepM <= distanceStepM);
}

export function appendToAnnouncedLog(
  log: AnnouncedLog,
  ids: readonly string[],
  distanceStepM: number,
  announcedAt: number,
): AnnouncedLog {
  if (ids.length === 0) return log;
  return [...log, ...ids.map((incidentId) => ({ incidentId, distanceStepM, announcedAt }))];
}
