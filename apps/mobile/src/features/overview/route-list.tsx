import type { RouteFacility, RouteOverview } from '@traffic/core/api/conditions';
import { localizeName } from '@traffic/core/incidents/vocabulary';
import type { ReactNode } from 'react';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { RouteShield } from '../../ui/route-shield';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { translations } from './translations';

const ROUTE_CLASSES = ['freeway', 'expressway'] as const;

interface RouteListProps {
  routes: readonly RouteOverview[];
  onSelect: (route: RouteOverview) => void;
}

export function RouteList({ routes, onSelect }: RouteListProps): ReactNode {
  const t = useTranslations(translations);
  const language = useLanguage();

  function formatTermini({ carriageways }: RouteOverview): string | undefined {
    const [first, ...others] = carriageways[0]?.facilities ?? [];
    const last = others.at(-1);
    if (!first || !last) return undefined;
    const getShortName = ({ name }: RouteFacility) =>
      localizeName(name, language).replace(/交流道$| Interchange$/, '');
    return t('termini', { first: getShortName(first), last: getShortName(last) });
  }

  return ROUTE_CLASSES.map((routeClass) => {
    const classRoutes = routes.filter((route) => route.routeClass === routeClass);
    if (classRoutes.length === 0) return null;
    return (
      <Section key={routeClass} title={t(routeClass)}>
        {classRoutes.map((route) => (
          <Row
            key={route.name.zh}
            leading={<RouteShield roadName={route.name.zh} size={40} />}
            title={localizeName(route.name, language)}
            description={formatTermini(route)}
            onPress={() => onSelect(route)}
          />
        ))}
      </Section>
    );
  });
}
