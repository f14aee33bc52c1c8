/** Maps the alert engine's Live Activity content onto the start, updates and end of one activity. */
import type { LiveActivityContent } from '@traffic/core/alerts/alert-view';
import type { Language } from '@traffic/core/settings/settings';
import type { BaseServices } from '../../application/base-services';
import { createSerialExecutor } from '../../application/serial-executor';
import type {
  LiveActivityPresenter,
  LiveActivityView,
} from '../../platform/live-activity/live-activity-presenter';
import { translations } from './translations';

export interface LiveActivityController {
  /** Null ends the activity, including one that an earlier process left. */
  setContent: (content: LiveActivityContent | null) => void;
}

function toView(content: LiveActivityContent, language: Language): LiveActivityView {
  const { status, kind, title, distance, roadLine, detail } = content;
  return { status, kind, title, distance, subtitle: roadLine || detail, ...translations[language] };
}

export function createLiveActivityController(
  presenter: LiveActivityPresenter,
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
    const view = toView(newContent, settings.getState().language);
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

  return { setContent };
}
