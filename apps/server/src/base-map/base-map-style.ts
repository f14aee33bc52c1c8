/** A MapLibre style in neutral colours, so that incidents and speeds stand out. */
import { TAIWAN_BOX } from '@traffic/core/geo/geometry';
import { MAX_BASE_MAP_ZOOM } from './base-map-repository.ts';

const PALETTES = {
  light: {
    sea: '#C9D8E0',
    land: '#ECEDE9',
    boundary: '#BFC4C2',
    casing: '#CFD2CE',
    road: '#FFFFFF',
    highway: '#B9C0C7',
    highwayCasing: '#8E979F',
    label: '#4B5154',
  },
  dark: {
    sea: '#0D151B',
    land: '#202326',
    boundary: '#3B4145',
    casing: '#191B1D',
    road: '#3A3F44',
    highway: '#626B74',
    highwayCasing: '#15171A',
    label: '#B4BABD',
  },
};

type Expression = unknown[];

function selectByRoadClass<Value>(highway: Value, arterial: Value, local: Value): Expression {
  const roadClass = ['get', 'road_class'];
  const arterialClasses = ['primary', 'secondary', 'tertiary'];
  return ['match', roadClass, ['motorway', 'trunk'], highway, arterialClasses, arterial, local];
}

function createRoadLayer(id: string, color: string, isHighway: boolean, outlinePx: number): object {
  const getWidth = (highwayPx: number, arterialPx: number, localPx: number): Expression => [
    '+',
    outlinePx,
    ['case', ['get', 'is_link'], localPx, selectByRoadClass(highwayPx, arterialPx, localPx)],
  ];
  const widthStops = [6, getWidth(0.4, 0.2, 0), 12, getWidth(3, 2.5, 1), 17, getWidth(16, 18, 8)];
  return {
    id,
    type: 'line',
    source: 'base',
    'source-layer': 'roads',
    filter: selectByRoadClass(isHighway, !isHighway, !isHighway),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-opacity': ['case', ['get', 'is_tunnel'], 0.35, 1],
      'line-width': ['interpolate', ['exponential', 1.4], ['zoom'], ...widthStops],
    },
  };
}

/** The style has no `glyphs`: MapLibre GL JS draws labels with the device's own fonts. */
export function createBaseMapStyle(theme: keyof typeof PALETTES, tileUrlTemplate: string): object {
  const palette = PALETTES[theme];
  const { west, south, east, north } = TAIWAN_BOX;
  const counties = { source: 'base', 'source-layer': 'counties' };
  const labelLayout = { 'text-field': ['get', 'name'], 'text-font': ['sans-serif'] };
  const labelPaint = {
    'text-color': palette.label,
    'text-halo-color': palette.land,
    'text-halo-width': 1.5,
  };
  return {
    version: 8,
    sources: {
      base: {
        type: 'vector',
        tiles: [tileUrlTemplate],
        maxzoom: MAX_BASE_MAP_ZOOM,
        bounds: [west, south, east, north],
      },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': palette.sea } },
      { id: 'land', type: 'fill', ...counties, paint: { 'fill-color': palette.land } },
      { id: 'boundary', type: 'line', ...counties, paint: { 'line-color': palette.boundary } },
      createRoadLayer('road-casing', palette.casing, false, 1.5),
      createRoadLayer('road', palette.road, false, 0),
      createRoadLayer('highway-casing', palette.highwayCasing, true, 1.5),
      createRoadLayer('highway', palette.highway, true, 0),
      {
        id: 'road-label',
        type: 'symbol',
        source: 'base',
        'source-layer': 'roads',
        minzoom: 10,
        filter: ['!', ['get', 'is_link']],
        layout: { ...labelLayout, 'text-size': 12, 'symbol-placement': 'line' },
        paint: labelPaint,
      },
      {
        id: 'locality-label',
        type: 'symbol',
        source: 'base',
        'source-layer': 'localities',
        maxzoom: 15,
        layout: { ...labelLayout, 'text-size': 14, 'text-letter-spacing': 0.1 },
        paint: labelPaint,
      },
    ],
  };
}
