import { getSectionSpeedKmh, type SectionSpeeds } from '@traffic/core/api/conditions';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useApplication } from '../../application/application-provider';
import { useForegroundSnapshot } from '../../application/use-foreground-snapshot';

/** Speeds in km/h by section id. A section with a missing or stale speed has no entry. */
export type KnownSpeeds = ReadonlyMap<string, number>;

/** The result keeps its identity until a speed changes or becomes stale. */
export function useKnownSpeeds(): KnownSpeeds {
  const { incidentSync, ticks } = useApplication();
  const sectionSpeeds = useStore(incidentSync.store, (state) => state.sectionSpeeds);
  const selectKnownSpeeds = useShallow((speeds: SectionSpeeds) => {
    const nowMs = incidentSync.serverClock.now();
    const knownSpeeds = new Map<string, number>();
    for (const sectionId of Object.keys(speeds.speedsKmh)) {
      const speedKmh = getSectionSpeedKmh(speeds, sectionId, nowMs);
      if (speedKmh !== null) knownSpeeds.set(sectionId, speedKmh);
    }
    return knownSpeeds;
  });
  return useForegroundSnapshot(ticks, () => selectKnownSpeeds(sectionSpeeds));
}
