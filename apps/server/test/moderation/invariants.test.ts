import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { runInParallel } from '../community/api-client.ts';
import { createTestCommunity } from '../community/test-community.ts';

const community = await createTestCommunity();
const moderator = await community.createModerator();
const USER_COUNT = 7;

const voteAsGroup =
  (type) =>
  ({ users, id }) =>
    users.map((user) => user.vote(id, { type, reason: 'false' }));
const OPERATIONS = {
  thank: voteAsGroup('thank'),
  clear: voteAsGroup('cleared'),
  flag: voteAsGroup('flag'),
  report: ({ users, position }) => users.map((user) => user.submitReport(position)),
  deleteReport: ({ users, id }) => users.map((user) => user.deleteIncident(id)),
  deleteAccount: ({ users }) => users[0].deleteAccount(),
  suspend: ({ users }) => moderator.suspendUser(users[0].id),
  reinstate: ({ users }) => moderator.reinstateUser(users[0].id),
  restore: ({ id }) => moderator.restoreIncident(id),
};

const countVotes = (type) =>
  `(SELECT count(*) FROM votes WHERE incident_id = incidents.id AND type = '${type}' AND NOT is_dismissed)`;
const INVARIANTS = [
  `thank_count = ${countVotes('thank')}`,
  `cleared_vote_count = ${countVotes('cleared')}`,
  `flag_count = ${countVotes('flag')}`,
  `expires_at = created_at + least(60 + 15 * thank_count, 120) * interval '1 minute'`,
  `status = 'removed' OR (status = 'cleared') = (cleared_vote_count >= 3)`,
  `status = 'removed' OR (status = 'hidden') = (flag_count >= 5)`,
  `(status = 'merged') = (merged_into_id IS NOT NULL)`,
  `NOT EXISTS (SELECT FROM votes WHERE incident_id = incidents.id AND user_id = author_id)`,
  `NOT EXISTS (SELECT FROM users WHERE id = author_id
    AND (deleted_at IS NOT NULL OR suspended_at IS NOT NULL AND status <> 'removed'))`,
];

test('counters, status and expiry follow from the vote rows after any parallel operations', async () => {
  const operation = fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    firstUserIndex: fc.nat(USER_COUNT - 1),
    reportIndex: fc.nat(2),
  });
  const rounds = fc.array(fc.array(operation, { minLength: 1, maxLength: 3 }), {
    minLength: 5,
    maxLength: 6,
  });
  const property = fc.property(rounds, async (operationRounds) => {
    const users = await runInParallel(USER_COUNT, () => community.createUser());
    const position = community.createPosition();
    const incidentIds = new Set([await users.at(-1).postReport(position)]);
    for (const operations of operationRounds) {
      const responses = await Promise.all(
        operations.flatMap(({ name, firstUserIndex, reportIndex }) => {
          const id = [...incidentIds][reportIndex % incidentIds.size];
          return OPERATIONS[name]({ users: users.slice(firstUserIndex), id, position });
        }),
      );
      expect(responses.filter(({ statusCode }) => statusCode >= 500)).toEqual([]);
      for (const { incident } of responses) if (incident) incidentIds.add(incident.id);
      for (const invariant of INVARIANTS) {
        expect(await community.countRows(`incidents WHERE NOT (${invariant})`), invariant).toBe(0);
      }
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 10 });
  // The invariants would also hold if every operation were refused.
  expect(await community.countRows(`votes WHERE type = 'flag'`)).toBeGreaterThan(0);
  expect(await community.countRows(`incidents WHERE status = 'merged'`)).toBeGreaterThan(0);
});
