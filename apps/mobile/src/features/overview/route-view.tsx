import type { RouteOverview } from '@traffic/core/api/conditions';
import type { RouteDirection } from '@traffic/core/api/incident';
import { TAIWAN_BOX, type BoundingBox } from '@traffic/core/geo/geometry';
import { DIRECTION_LABELS, localizeName } from '@traffic/core/incidents/vocabulary';
import { useFocusEffect } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { DrivingFontScaleLimit, useLimitedFontScale } from '../../ui/font-scale-limit';
import { Icon } from '../../ui/icon';
import { RouteShield } from '../../ui/route-shield';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { CONTROL_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useHeightClass } from '../../ui/use-height-class';
import { DataNotice } from '../map/data-notice';
import { RouteDiagram } from './route-diagram';
import { translations } from './translations';
import type { RouteSelection } from './use-carriageway';

/** Covers the bends between exits and the road beyond the last one. */
const ROUTE_BOX_MARGIN_DEGREES = 0.15;
const INLINE_DIRECTION_WIDTH = 240;

function getRouteBox({ carriageways }: RouteOverview): BoundingBox {
  const exits = carriageways.flatMap(({ facilities }) =>
    facilities.flatMap(({ exit }) => exit ?? []),
  );
  if (exits.length < 2) return TAIWAN_BOX;
  const lons = exits.map(({ lon }) => lon);
  const lats = exits.map(({ lat }) => lat);
  return {
    west: Math.min(...lons) - ROUTE_BOX_MARGIN_DEGREES,
    south: Math.min(...lats) - ROUTE_BOX_MARGIN_DEGREES,
    east: Math.max(...lons) + ROUTE_BOX_MARGIN_DEGREES,
    north: Math.max(...lats) + ROUTE_BOX_MARGIN_DEGREES,
  };
}

interface RouteViewProps extends RouteSelection {
  onChangeRoute: () => void;
  onSelectDirection: (direction: RouteDirection) => void;
}

function RouteControls({
  route,
  carriageway,
  onChangeRoute,
  onSelectDirection,
}: RouteViewProps): ReactNode {
  const t = useTranslations(translations);
  const language = useLanguage();
  const isCompact = useHeightClass() === 'compact';
  const fontScale = useLimitedFontScale();
  return (
    <View style={[styles.controls, isCompact && styles.inlineControls]}>
      <Touchable
        accessibilityHint={isCompact ? t('changeRoute') : undefined}
        onPress={onChangeRoute}
        style={styles.route}
        testID="change-route"
      >
        <RouteShield roadName={route.name.zh} size={40} />
        <Text variant="heading" style={styles.name}>
          {localizeName(route.name, language)}
        </Text>
        {!isCompact && (
          <Text variant="captionStrong" color="link">
            {t('changeRoute')}
          </Text>
        )}
        <Icon glyph={ChevronDown} size={18} color="link" />
      </Touchable>
      <View style={isCompact && { width: INLINE_DIRECTION_WIDTH * fontScale }}>
        <SegmentedControl
          label={t('direction')}
          options={route.carriageways.map(({ direction }) => {
            const label = localizeName(DIRECTION_LABELS[direction], language);
            return { value: direction, label: label.charAt(0).toUpperCase() + label.slice(1) };
          })}
          value={carriageway.direction}
          onChange={onSelectDirection}
          testID="direction"
        />
      </View>
    </View>
  );
}

/** The chosen route, its direction switch and its diagram. It subscribes to the route's area. */
export function RouteView(props: RouteViewProps): ReactNode {
  const { route, carriageway } = props;
  const { incidentSync } = useApplication();
  useFocusEffect(
    useCallback(() => incidentSync.setBrowsedBox(getRouteBox(route)), [incidentSync, route]),
  );

  return (
    <View style={styles.view}>
      <DrivingFontScaleLimit>
        <RouteControls {...props} />
        <DataNotice />
      </DrivingFontScaleLimit>
      <RouteDiagram key={carriageway.direction} route={route} carriageway={carriageway} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, gap: SPACING.sm, marginTop: -SPACING.sm, marginBottom: -SPACING.lg },
  controls: { gap: SPACING.sm },
  inlineControls: { flexDirection: 'row' },
  route: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: CONTROL_SIZE.regular,
  },
  name: { flex: 1, marginLeft: SPACING.xs },
});
