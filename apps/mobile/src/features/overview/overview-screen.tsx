import type { RouteDirection } from '@traffic/core/api/incident';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorState, LoadingState } from '../../ui/states';
import { RouteList } from './route-list';
import { RouteView } from './route-view';
import { translations } from './translations';
import { useVehicleMilepost } from './use-carriageway';

function MissingRoutes(): ReactNode {
  const t = useTranslations(translations);
  const { conditions } = useApplication();
  const { status } = useStore(conditions.downloadStore);
  if (status === 'loading') return <LoadingState />;
  if (status === 'failed') return <ErrorState onRetry={() => void conditions.refresh()} />;
  return <EmptyState icon={Route} title={t('noRoutes')} message={t('noRoutesMessage')} />;
}

/** Shows the vehicle's carriageway until the user chooses one, and else the list of routes. */
export function OverviewScreen(): ReactNode {
  const t = useTranslations(translations);
  const routes = useStore(useApplication().conditions.store, (state) => state.routes);
  const vehicle = useVehicleMilepost();
  const [choice, setChoice] = useState<{ roadName?: string; direction?: RouteDirection }>();
  // Stored once, so that the diagram stays when the vehicle leaves the route.
  if (!choice && vehicle) {
    setChoice({ roadName: vehicle.route.name.zh, direction: vehicle.carriageway.direction });
  }

  const route = routes.find(({ name }) => name.zh === choice?.roadName);
  const carriageway =
    route?.carriageways.find(({ direction }) => direction === choice?.direction) ??
    route?.carriageways[0];

  return (
    <Screen title={t('title')} isScrollable={!carriageway} testID="overview-screen">
      {routes.length === 0 && <MissingRoutes />}
      {route && carriageway ? (
        <RouteView
          route={route}
          carriageway={carriageway}
          onChangeRoute={() => setChoice({})}
          onSelectDirection={(direction) => setChoice({ ...choice, direction })}
        />
      ) : (
        <RouteList routes={routes} onSelect={({ name }) => setChoice({ roadName: name.zh })} />
      )}
    </Screen>
  );
}
