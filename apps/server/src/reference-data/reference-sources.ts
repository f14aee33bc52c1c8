/** The subdirectories of a reference directory, and the publishers of their files. */

export type ReferenceSource =
  /** A data.gov.tw catalogue entry, which lists the current download URLs. */
  { catalogUrl: string } | { fileUrls: string[] };

const CATALOG_URL = 'https://data.gov.tw/api/v2/rest/dataset';
const FREEWAY_BUREAU_URL = 'https://tisvcloud.freeway.gov.tw/history/motc20';

export const REFERENCE_SOURCES = {
  'freeway-markers': { catalogUrl: `${CATALOG_URL}/95016` },
  'freeway-interchanges': { catalogUrl: `${CATALOG_URL}/166496` },
  'freeway-service-areas': { catalogUrl: `${CATALOG_URL}/8161` },
  'freeway-sections': {
    fileUrls: [`${FREEWAY_BUREAU_URL}/Section.xml`, `${FREEWAY_BUREAU_URL}/SectionShape.xml`],
  },
  'provincial-mileposts': { catalogUrl: `${CATALOG_URL}/7040` },
  'expressway-interchanges': { catalogUrl: `${CATALOG_URL}/159945` },
  'speed-cameras': { catalogUrl: `${CATALOG_URL}/7320` },
  osm: { fileUrls: ['https://download.geofabrik.de/asia/taiwan-latest.osm.pbf'] },
} satisfies Record<string, ReferenceSource>;

export type SourceName = keyof typeof REFERENCE_SOURCES;
