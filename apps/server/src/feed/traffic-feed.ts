/** The source of official incidents. */
import type { Incident, IncidentKind } from '@traffic/core/api/incident';
import type { Position } from '@traffic/core/geo/geometry';

/** Free text from the police radio. Its position, time and meaning are parsed from `comment`. */
export interface PoliceRadioRecord {
  format: 'police_radio';
  officialRef: string;
  /** 事故, 道路施工, 阻塞 and so on. */
  category: string;
  /** A route or a district, or empty. */
  areaName: string;
  road: string;
  direction: string;
  /** Has no markup, licence plates or phone numbers. */
  comment: string;
  /** Often a default point, such as kilometre 0 of the route. */
  position: Position | null;
  occurredAt: number;
  modifiedAt: number;
}

/** An item whose fields are reliable: it keeps its position, and lasts until `endsAt` if given. */
export interface StructuredRecord {
  format: 'structured';
  officialRef: string;
  kind: IncidentKind;
  road: string;
  direction: Incident['direction'];
  text: string;
  position: Position | null;
  occurredAt: number;
  endsAt: number | null;
}

export type FeedRecord = PoliceRadioRecord | StructuredRecord;

export interface MalformedRecord {
  /** When readable, it prevents the stored version of the record from counting as absent. */
  officialRef: string | null;
  reason: string;
}

export interface FeedResponse<Item extends FeedRecord = FeedRecord> {
  records: Item[];
  malformedRecords: MalformedRecord[];
  /** The publisher always lists about the same number of records, so a short response is a fault. */
  hasConstantSize: boolean;
}

export interface TrafficFeed {
  /** Rejects when the poll fails. */
  fetchResponse(): Promise<FeedResponse>;
}
