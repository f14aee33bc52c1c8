/** `MapView` on MapLibre GL JS. */
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { logFailure } from '../../../application/log-failure';
import { useTranslations } from '../../../i18n/language-context';
import { EmptyState } from '../../../ui/states';
import { translations } from '../translations';
import { createBrowserMap, type BrowserMap } from './browser-map';
import { BrowserMarker } from './browser-marker';
import type { MapViewport, MapViewProps } from './map-view-props';
import { useMapStyle } from './use-map-style';

/** MapLibre's own stylesheet is 70 kB, nearly all for controls that the app does not use. */
const STYLESHEET = `
  .maplibregl-map { position: absolute; inset: 0; overflow: hidden; isolation: isolate; }
  .maplibregl-canvas, .maplibregl-marker { position: absolute; top: 0; left: 0; }
  .maplibregl-marker { will-change: transform; }
  .maplibregl-interactive { cursor: grab; user-select: none; touch-action: none; }
`;

export function MapView(props: MapViewProps): ReactNode {
  const { camera, overlays, markers } = props;
  const t = useTranslations(translations);
  const { mapStyle, handleLoadFailure } = useMapStyle();
  const containerRef = useRef<HTMLDivElement>(null);
  const [browserMap, setBrowserMap] = useState<BrowserMap | null>();

  const onGesture = useEffectEvent(() => props.onGesture?.());
  const onLoadFailure = useEffectEvent(handleLoadFailure);
  const onViewportChange = useEffectEvent((viewport: MapViewport) =>
    props.onViewportChange?.(viewport),
  );
  const createMap = useEffectEvent((container: HTMLElement) => {
    try {
      return createBrowserMap({
        container,
        label: t('map'),
        isInteractive: props.onGesture !== undefined,
        onGesture: () => onGesture(),
        onLoadFailure: () => onLoadFailure(),
        onViewportChange: (viewport) => onViewportChange(viewport),
      });
    } catch (error) {
      logFailure('create the map')(error);
      return null;
    }
  });

  useEffect(() => {
    const createdMap = containerRef.current && createMap(containerRef.current);
    setBrowserMap(createdMap);
    return () => createdMap?.map.remove();
  }, []);
  useEffect(() => browserMap?.setStyle(mapStyle), [browserMap, mapStyle]);
  useEffect(() => browserMap?.setOverlays(overlays), [browserMap, overlays]);
  useEffect(() => {
    if (camera) browserMap?.moveCamera(camera);
  }, [browserMap, camera]);

  if (browserMap === null) {
    return <EmptyState icon={MapIcon} title={t('mapUnavailable')} message={t('enableWebGl')} />;
  }
  return (
    <>
      <style href="maplibre" precedence="default">
        {STYLESHEET}
      </style>
      <div ref={containerRef} data-testid="map" />
      {browserMap &&
        markers.map((marker) => <BrowserMarker key={marker.id} map={browserMap.map} {...marker} />)}
    </>
  );
}
