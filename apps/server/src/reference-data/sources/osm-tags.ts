/** Interprets the OpenStreetMap tags of a way. */
import { ROAD_CLASSES } from '@traffic/core/roads/road-attributes';
import type { ReferenceWay } from '../reference-data.ts';

const OTHER_NAME_KEYS = [
  'alt_name',
  'short_name',
  'official_name',
  'bridge:name',
  'tunnel:name',
] as const;

export const WAY_TAG_KEYS = [
  'highway',
  'service',
  'area',
  'ref',
  'name',
  'name:zh',
  'name:en',
  'oneway',
  'junction',
  'tunnel',
  'motorroad',
  'motorcycle',
  'moped',
  ...OTHER_NAME_KEYS,
] as const;
export type WayTags = Partial<Record<(typeof WAY_TAG_KEYS)[number], string>>;

export type WayAttributes = Omit<ReferenceWay, 'osmWayId' | 'path' | 'nodeIds'>;

function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

/** On an expressway, `motorcycle=yes` admits only heavy motorcycles, so it proves nothing. */
function parseScooterAccess({ motorroad, motorcycle, moped }: WayTags): boolean | undefined {
  if (moped === 'yes' || moped === 'designated') return true;
  if (motorroad === 'yes' || motorcycle === 'no') return false;
  return motorroad === 'no' ? true : undefined;
}

/** Returns null for anything but a road; unnamed driveways and parking aisles are not roads. */
export function parseWayTags(tags: WayTags): WayAttributes | null {
  const highway = tags.highway === 'road' ? 'unclassified' : tags.highway;
  if (highway === undefined || tags.area === 'yes') return null;
  const roadClass = ROAD_CLASSES.find((candidate) => candidate === highway.replace(/_link$/, ''));
  const name = tags.name ?? tags['name:zh'];
  if (roadClass === undefined) return null;
  if (roadClass === 'service' && name === undefined && tags.service !== 'alley') return null;
  const isRoundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
  return {
    roadClass,
    ref: tags.ref,
    name,
    nameEn: tags['name:en'],
    otherNames: OTHER_NAME_KEYS.flatMap((key) => tags[key] ?? []),
    isLink: highway.endsWith('_link'),
    isOneWay:
      tags.oneway === undefined
        ? isRoundabout || highway === 'motorway'
        : ['yes', 'true', '1', '-1'].includes(tags.oneway),
    isTunnel: isTagSet(tags.tunnel),
    isRoundabout,
    isScooterAllowed: parseScooterAccess(tags),
  };
}
