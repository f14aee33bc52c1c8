/** The iOS Live Activity; Android has its own file. */
import { createLiveActivity, type LiveActivity } from 'expo-widgets';
import { THEMES } from '../../ui/theme';
import { renderLiveActivity, type LiveActivityProps } from './live-activity-layout';
import type { LiveActivityPresenter, LiveActivityView } from './live-activity-presenter';

function toProps(view: LiveActivityView): LiveActivityProps {
  const { panel, amber, panelText, panelSecondaryText } = THEMES.dark.colors;
  return { ...view, colors: { panel, amber, panelText, panelSecondaryText } };
}

async function endActivities(activities: LiveActivity<LiveActivityProps>[]): Promise<void> {
  await Promise.all(activities.map((activity) => activity.end('immediate')));
}

export function createNativeLiveActivity(): LiveActivityPresenter {
  // ActivityKit holds the instances, which outlive this process and which the user can dismiss.
  const factory = createLiveActivity('DrivingActivity', renderLiveActivity);
  return {
    async start(view, staleAt) {
      const [adoptedActivity, ...extraActivities] = factory.getInstances();
      await endActivities(extraActivities);
      if (adoptedActivity) await adoptedActivity.update(toProps(view), new Date(staleAt));
      else factory.start(toProps(view), undefined, new Date(staleAt));
    },
    async update(view, staleAt) {
      await factory.getInstances()[0]?.update(toProps(view), new Date(staleAt));
    },
    end: () => endActivities(factory.getInstances()),
  };
}
