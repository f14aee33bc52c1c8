import type { LiveActivityContent } from '@traffic/core/alerts/alert-view';

/** Translated and formatted, because the widget extension runs none of the app's modules. */
export interface LiveActivityView extends Pick<
  LiveActivityContent,
  'status' | 'kind' | 'title' | 'distance'
> {
  /** The road and direction, or the reason for a stale state. */
  subtitle: string;
  /** What the system shows instead once the app has stopped sending updates. */
  expiredTitle: string;
  expiredSubtitle: string;
}

/** The iOS Live Activity, or Android's ongoing notification. */
export interface LiveActivityPresenter {
  /** Adopts an activity that an earlier process left, or starts one. Leaves exactly one. */
  start(view: LiveActivityView, staleAt: number): Promise<void>;
  /** Does nothing if the user has dismissed the activity. */
  update(view: LiveActivityView, staleAt: number): Promise<void>;
  /** Ends every activity of the app, including those of an earlier process. */
  end(): Promise<void>;
}
