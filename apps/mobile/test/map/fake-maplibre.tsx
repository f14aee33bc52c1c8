/** Replaces MapLibre Native's views, which exist only on a phone, with plain views. */
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const Map = (props) => <View {...props} />;
export const Marker = (props) => <View {...props} />;
export const Layer = (props) => <View testID={`layer-${props.id}`} />;
export const GeoJSONSource = (props) => <View {...props} testID={`source-${props.id}`} />;

/** Exposes the latest camera position as the `stop` prop of the view `map-camera`. */
export function Camera({ ref, initialViewState }) {
  const [stop, setStop] = useState(initialViewState);
  useImperativeHandle(ref, () => ({ setStop: async (nextStop) => setStop(nextStop) }));
  return <View testID="map-camera" {...{ stop }} />;
}
