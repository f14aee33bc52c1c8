import { expect, test } from 'vitest';
import { extendExpiry } from '../../src/incidents/lifetime.ts';
import { MINUTE_MS } from '../../src/time/clock.ts';

test.each([
  ['community', 720, 1, 735],
  ['community', 720, 47, 1425],
  ['community', 720, 49, 1440],
  ['community', 1440, 1, 1440],
  ['official', 60, 0, 60],
  ['official', 60, 1, 75],
  ['official', 110, 1, 120],
  ['official', 720, 1, 720],
] as const)(
  '%s roadworks that last %i minutes, after %i more thanks, last %i minutes',
  (source, lifetimeMinutes, thankCount, expectedMinutes) => {
    const expiresAt = lifetimeMinutes * MINUTE_MS;
    const incident = { source, kind: 'roadworks', createdAt: 0, expiresAt } as const;
    expect(extendExpiry(incident, thankCount)).toBe(expectedMinutes * MINUTE_MS);
  },
);
