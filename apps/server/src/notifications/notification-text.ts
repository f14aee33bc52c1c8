/** The text passes through Apple or Google and shows on the lock screen, so it names no place. */
import { KIND_LABELS } from '@traffic/core/incidents/vocabulary';
import type { Language } from '@traffic/core/settings/settings';
import type { IncidentRow } from '../incidents/incident-table.ts';
import type { PushNotification } from './notifier.ts';

export type ReportEvent = 'thanked' | 'hidden';

type Template = (report: IncidentRow) => Pick<PushNotification, 'title' | 'body'>;

const TEMPLATES: Record<Language, Record<ReportEvent, Template>> = {
  'zh-TW': {
    thanked: ({ kind, thankCount }) => ({
      title: '有駕駛感謝你的回報',
      body: `你回報的「${KIND_LABELS[kind].zh}」已獲得 ${thankCount} 次感謝。`,
    }),
    hidden: ({ kind }) => ({
      title: '你的回報已暫時隱藏',
      body: `你回報的「${KIND_LABELS[kind].zh}」被多位駕駛檢舉，正在等待管理員審核。`,
    }),
  },
  en: {
    thanked: ({ kind, thankCount }) => ({
      title: 'A driver thanked you',
      body: `Your ${KIND_LABELS[kind].en.toLowerCase()} report has helped ${thankCount} ${thankCount === 1 ? 'driver' : 'drivers'}.`,
    }),
    hidden: ({ kind }) => ({
      title: 'Your report is hidden for now',
      body: `Several drivers flagged your ${KIND_LABELS[kind].en.toLowerCase()} report. A moderator will review it.`,
    }),
  },
};

export function composeNotification(
  event: ReportEvent,
  report: IncidentRow,
  language: Language,
): PushNotification {
  return { ...TEMPLATES[language][event](report), incidentId: report.id };
}
