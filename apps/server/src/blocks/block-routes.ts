import { blockEndpoints, type Block } from '@traffic/core/api/blocks';
import type { CommunityContext } from '../community/community-context.ts';
import type { AddEndpoints } from '../community/endpoint-router.ts';
import { listBlocks, type BlockRow } from './block-repository.ts';
import { blockUser, unblockUser } from './block-service.ts';

function toPublicBlock({ id, reportKind, reportCreatedAt, createdAt }: BlockRow): Block {
  return {
    id,
    reportKind,
    reportCreatedAt: reportCreatedAt.getTime(),
    createdAt: createdAt.getTime(),
  };
}

export function addBlockRoutes(addEndpoints: AddEndpoints, context: CommunityContext): void {
  addEndpoints(blockEndpoints, {
    block: async ({ caller, params }) => toPublicBlock(await blockUser(context, caller, params.id)),
    listBlocks: async ({ caller }) => ({
      blocks: (await listBlocks(context.database, caller.id)).map(toPublicBlock),
    }),
    unblock: ({ caller, params }) => unblockUser(context, caller, params.id),
  });
}
