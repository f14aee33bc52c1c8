import { z } from 'zod';
import { idParamsSchema, type Endpoint } from './endpoint.ts';
import { incidentDetailSchema } from './reports.ts';

export const flagReasonSchema = z.enum(['false', 'duplicate', 'offensive']);
export type FlagReason = z.infer<typeof flagReasonSchema>;

const voteRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal(['thank', 'cleared']) }),
  z.object({ type: z.literal('flag'), reason: flagReasonSchema }),
]);
export type VoteRequest = z.infer<typeof voteRequestSchema>;

export const voteEndpoints = {
  vote: {
    method: 'POST',
    path: '/v1/incidents/:id/votes',
    summary: 'Thank, mark cleared or flag. Repeating a vote succeeds and changes nothing',
    access: 'contributor',
    params: idParamsSchema,
    body: voteRequestSchema,
    response: incidentDetailSchema,
  },
} as const satisfies Record<string, Endpoint>;
