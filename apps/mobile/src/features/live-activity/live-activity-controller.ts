/** Maps the alert engine's Live Activity content onto the start, updates and end of one activity. */
import type { LiveActivityContent } from '@traffic/core/alerts/alert-view';
import type { Language } from '@traffic/core/settings/settings';
import type { BaseServices } from '../../application/base-services';
import { createSerialExecutor } from '../../application/serial-executor';
import type {
  LiveActivityPresenter,
  LiveActivityView,
} from '../../platform/live-activity/live-activity-presenter';
import type { DrivingSession } from '../driving/driving-session';
import { translations } from './translations';

export interface LiveActivityController {
  /** Null ends the activity. */
  setContent: (content: LiveActivityContent | null) => void;
}

export function toLiveActivityView(
  content: LiveActivityContent,
  language: Language,
): LiveActivityView {
  const { status, kind, title, distance, roadLine, detail } = content;
  const subtitle = [roadLine, detail].filter(Boolean).join(' · ');
  return { status, kind, title, distance, subtitle, ...translations[language] };
}

function createPausedView(language: Language): LiveActivityView {
  const texts = translations[language];
  const { expiredTitle: title, expiredSubtitle: subtitle } = texts;
  return { status: 'stale', kind: null, distance: null, title, subtitle, ...texts };
}

export function createLiveActivityController(
  presenter: LiveActivityPresenter,
  session: DrivingSession,
  { settings, device }: Pick<BaseServices, 'settings' | 'device'>,
): LiveActivityController {
  const runSerially = createSerialExecutor();
  let content: LiveActivityContent | null = null;
  let status: 'ended' | 'started' | 'refused' = 'ended';

  async function presentContent(newContent: LiveActivityContent | null): Promise<void> {
    if (!newContent) {
      status = 'ended';
      return presenter.end();
    }
    const { language } = settings.getState();
    const view = session.store.getState().isPaused
      ? createPausedView(language)
      : toLiveActivityView(newContent, language);
    if (status === 'started') return presenter.update(view, newContent.staleAt);
    if (status === 'refused') return;
    // iOS refuses in the background, and when the user has turned Live Activities off.
    status = await presenter.start(view, newContent.staleAt).then(
      () => 'started' as const,
      () => 'refused' as const,
    );
  }

  function setContent(newContent: LiveActivityContent | null): void {
    content = newContent;
    void runSerially('present the Live Activity', () => presentContent(newContent));
  }

  device.subscribe(({ isForeground }, previous) => {
    if (status !== 'refused' || !isForeground || previous.isForeground) return;
    status = 'ended';
    setContent(content);
  });
  // The system is about to suspend a paused app, which would freeze the last distance.
  session.store.subscribe(({ isPaused }, previous) => {
    if (isPaused !== previous.isPaused) setContent(content);
  });
  // An activity outlives a crash. A resumed driving session adopts it instead.
  if (session.store.getState().startedAt === null) setContent(null);

  return { setContent };
}
