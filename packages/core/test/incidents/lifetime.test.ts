import { expect, test } from 'vitest';
import { getExpiryAfterThanks } from '../../src/incidents/lifetime.ts';
import { MINUTE_MS } from '../../src/time/clock.ts';

test.each([
  ['community', 720, 0, 1, 735],
  ['community', 1440, 48, 49, 1440],
  ['community', 1440, 49, 48, 1440],
  ['community', 1440, 48, 47, 1425],
  ['official', 60, 0, 1, 75],
  ['official', 75, 1, 0, 60],
  ['official', 110, 0, 1, 120],
  ['official', 720, 0, 1, 720],
  ['official', 720, 1, 0, 720],
] as const)(
  '%s roadworks that last %i minutes, going from %i to %i thanks, last %i minutes',
  (source, lifetimeMinutes, thankCount, newThankCount, expectedMinutes) => {
    const expiresAt = lifetimeMinutes * MINUTE_MS;
    const incident = { source, kind: 'roadworks', createdAt: 0, expiresAt, thankCount } as const;
    expect(getExpiryAfterThanks(incident, newThankCount)).toBe(expectedMinutes * MINUTE_MS);
  },
);
