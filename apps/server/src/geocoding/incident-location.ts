import type { BilingualName, Incident, RoadPlacement } from '@traffic/core/api/incident';

export type LocationType =
  | 'km'
  | 'km_range'
  | 'facility'
  | 'facility_range'
  | 'intersection'
  | 'street'
  | 'coordinates'
  | 'none';

/** The result of geocoding. With a null `placement`, the incident is text-only. */
export interface IncidentLocation extends Pick<
  Incident,
  'roadName' | 'roadNameEn' | 'direction' | 'milepostKm' | 'endMilepostKm' | 'county'
> {
  /** How the text gives its position, whether or not that position was found. */
  type: LocationType;
  placement: RoadPlacement | null;
  oppositePlacement: RoadPlacement | null;
  accuracyM: number;
  landmark?: BilingualName;
  endLandmark?: BilingualName;
  /** From the tail of the traffic queue to the event. */
  trafficQueue: { placement: RoadPlacement; tailKm: number | null } | null;
}

/** What one geocoding method found; the geocoder fills in the rest. */
export type LocationMatch = Partial<IncidentLocation> &
  Pick<IncidentLocation, 'type'> & { route?: string };
