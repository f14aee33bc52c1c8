import { z } from 'zod';
import { emptyResponseSchema, idParamsSchema, type Endpoint } from './endpoint.ts';
import { incidentKindSchema } from './incident.ts';

/** Names the blocked report, never its poster. */
const blockSchema = z.object({
  id: z.string(),
  reportKind: incidentKindSchema,
  reportCreatedAt: z.int(),
  createdAt: z.int(),
});
export type Block = z.infer<typeof blockSchema>;

export const blockEndpoints = {
  block: {
    method: 'POST',
    path: '/v1/incidents/:id/block',
    summary: 'Block the poster of an incident. Repeating the request returns the same block',
    access: 'user',
    params: idParamsSchema,
    response: blockSchema,
  },
  listBlocks: {
    method: 'GET',
    path: '/v1/me/blocks',
    summary: "List the caller's blocks, newest first",
    access: 'user',
    response: z.object({ blocks: z.array(blockSchema) }),
  },
  unblock: {
    method: 'DELETE',
    path: '/v1/me/blocks/:id',
    summary: 'Delete a block. Repeating the request succeeds',
    access: 'user',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;
