import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { Touchable } from '../../../ui/touchable';
import type { MapMarker } from './map-view-props';

export function BrowserMarker(props: MapMarker & { map: MapLibreMap }): ReactNode {
  const { map, lat, lon, anchor, offsetX = 0, zIndex = 0, label, testID, element, onPress } = props;
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div'), anchor, subpixelPositioning: true }),
  );

  useLayoutEffect(() => {
    marker.setLngLat([lon, lat]).setOffset([offsetX, 0]);
    marker.getElement().style.setProperty('z-index', String(zIndex));
  }, [marker, lat, lon, offsetX, zIndex]);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  const content = { 'aria-label': label, testID, children: element };
  return createPortal(
    onPress ? <Touchable onPress={onPress} {...content} /> : <View role="img" {...content} />,
    marker.getElement(),
  );
}
