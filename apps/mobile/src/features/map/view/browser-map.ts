/** The imperative side of the browser's `MapView`. */
import { toLonLat } from '@traffic/core/geo/geometry';
import {
  Map as MapLibreMap,
  setWorkerUrl,
  type GeoJSONSource,
  type StyleSpecification,
} from 'maplibre-gl';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  type MapCamera,
  type MapOverlay,
  type MapViewport,
} from './map-view-props';

/** Metro does not bundle the worker, so it is served from `public/`. */
const WORKER_URL = '/maplibre-gl-worker.mjs';
const MAX_ANIMATED_ZOOM_CHANGE = 4.5;

interface BrowserMapOptions {
  container: HTMLElement;
  label: string;
  isInteractive: boolean;
  onGesture: () => void;
  onViewportChange: (viewport: MapViewport) => void;
  onLoadFailure: () => void;
}

export interface BrowserMap {
  map: MapLibreMap;
  setStyle(style: string | StyleSpecification): void;
  setOverlays(overlays: readonly MapOverlay[]): void;
  moveCamera(camera: MapCamera): void;
}

/** Throws when the browser has no WebGL 2. */
export function createBrowserMap(options: BrowserMapOptions): BrowserMap {
  let requestedStyle: string | StyleSpecification | null = null;
  let isHostUnreachable = false;

  setWorkerUrl(WORKER_URL);
  const map = new MapLibreMap({
    container: options.container,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    interactive: options.isInteractive,
    dragRotate: false,
    touchPitch: false,
    maxPitch: 0,
    renderWorldCopies: false,
    attributionControl: false,
    locale: { 'Map.Title': options.label },
    // Without the host, an expired response in the HTTP cache is better than none.
    transformRequest: (url) => ({
      url,
      cache: navigator.onLine && !isHostUnreachable ? 'default' : 'force-cache',
    }),
  });
  map.touchZoomRotate.disableRotation();

  let overlays: readonly MapOverlay[] = [];
  let isStyleLoaded = false;
  let hasFailedTile = false;
  let firstLabelLayerId: string | undefined;

  function setStyle(style: typeof requestedStyle): void {
    requestedStyle = style;
    isHostUnreachable = false;
    isStyleLoaded = false;
    hasFailedTile = false;
    map.setStyle(style, { diff: false });
  }

  function drawOverlay({ id, features, layers }: MapOverlay): void {
    const data = { type: 'FeatureCollection' as const, features };
    const source = map.getSource<GeoJSONSource>(id);
    if (source) {
      void source.setData(data);
      return;
    }
    map.addSource(id, { type: 'geojson', data });
    for (const layer of layers) {
      const isBelowLabels = layer.type === 'line' || layer.type === 'fill';
      map.addLayer({ ...layer, source: id }, isBelowLabels ? firstLabelLayerId : undefined);
    }
  }

  map.on('style.load', () => {
    isStyleLoaded = true;
    const layerIds = map.getLayersOrder();
    firstLabelLayerId =
      layerIds[layerIds.findLastIndex((id) => map.getLayer(id)?.type !== 'symbol') + 1];
    overlays.forEach(drawOverlay);
  });
  map.on('error', () => {
    if (isStyleLoaded) {
      hasFailedTile = true;
      return;
    }
    if (isHostUnreachable) return options.onLoadFailure();
    isHostUnreachable = true;
    map.setStyle(requestedStyle, { diff: false });
  });
  // MapLibre does not retry a failed tile that is in view, even after `refreshTiles(sourceId)`.
  function reloadFailedTiles(): void {
    if (hasFailedTile) setStyle(requestedStyle);
  }
  window.addEventListener('online', reloadFailedTiles);
  map.on('remove', () => window.removeEventListener('online', reloadFailedTiles));
  map.on('movestart', (event) => {
    if (event.originalEvent) options.onGesture();
  });
  if (options.isInteractive) map.on('wheel', options.onGesture);
  // A camera move cancels a drag that has not passed the click tolerance yet.
  let isPointerDown = false;
  for (const type of ['pointerdown', 'pointerup', 'pointercancel', 'pointerleave']) {
    options.container.addEventListener(type, () => (isPointerDown = type === 'pointerdown'));
  }
  map.on('moveend', () => {
    const [[west, south], [east, north]] = map.getBounds().toArray();
    const box = { west, south, east, north };
    options.onViewportChange({ box, zoom: map.getZoom(), bearing: map.getBearing() });
  });

  return {
    map,
    setStyle,
    setOverlays(nextOverlays) {
      const changedOverlays = nextOverlays.filter((overlay) => !overlays.includes(overlay));
      overlays = nextOverlays;
      if (isStyleLoaded) changedOverlays.forEach(drawOverlay);
    },
    moveCamera({ center, zoom, bearing, durationMs }) {
      if (isPointerDown) return;
      map.easeTo({
        center: toLonLat(center),
        zoom,
        bearing,
        // A long move would download the tiles of every zoom level and area on its way.
        animate:
          Math.abs(zoom - map.getZoom()) <= MAX_ANIMATED_ZOOM_CHANGE &&
          map.getBounds().contains(toLonLat(center)),
        duration: durationMs,
        easing: (progress) => progress,
      });
    },
  };
}
