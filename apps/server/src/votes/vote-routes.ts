import { voteEndpoints } from '@traffic/core/api/votes';
import type { AddEndpoints } from '../community/endpoint-router.ts';
import type { VoteService } from './vote-service.ts';

export function addVoteRoutes(addEndpoints: AddEndpoints, votes: VoteService): void {
  addEndpoints(voteEndpoints, {
    vote: ({ caller, params, body }) => votes.castVote(caller, params.id, body),
  });
}
