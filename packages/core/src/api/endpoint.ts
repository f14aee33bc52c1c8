/** One declaration of an HTTP operation, from which the server routes it and the app calls it. */
import { z } from 'zod';

/**
 * - `public`: the token is ignored.
 * - `optional`: a valid token personalizes the response; an invalid one is refused.
 * - `user`: any signed-in account, even a suspended one.
 * - `contributor`: a signed-in account that is not suspended.
 * - `moderator`: a contributor with the moderator role.
 */
export type Access = 'public' | 'optional' | 'user' | 'contributor' | 'moderator';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` segment is a key of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Replaces the server's default limit on the size of the JSON body. */
  bodyLimitBytes?: number;
  /** The JSON body of status 200. */
  response: z.ZodType;
}

export const idParamsSchema = z.object({ id: z.uuid().toLowerCase() });

export const emptyResponseSchema = z.object({});

/** `cursor` is the `nextCursor` of the previous page. */
export const pageQuerySchema = z.object({ cursor: z.uuid().optional() });
