export interface SectionSpeedReading {
  sectionId: string;
  speedKmh: number;
  measuredAt: number;
}

export interface SectionSpeedFeed {
  /** Omits sections with no valid measurement. Rejects when the source fails or is malformed. */
  fetchReadings(): Promise<SectionSpeedReading[]>;
}
