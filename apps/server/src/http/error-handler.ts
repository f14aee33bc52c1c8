/** Maps every failure of a request to an `ErrorResponse`. */
import { ApiError, HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@traffic/core/api/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isOutageError } from '../database/database-errors.ts';

const OUTAGE_RETRY_AFTER_S = 5;
const MAX_MESSAGE_LENGTH = 500;

const ERROR_CODE_BY_HTTP_STATUS: Partial<Record<number, ErrorCode>> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

/** The message of an unexpected error is never sent to the client. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Error && 'statusCode' in error) {
    const status = Number(error.statusCode);
    if (status >= 400 && status < 500) {
      const code = ERROR_CODE_BY_HTTP_STATUS[status] ?? 'invalid_request';
      return new ApiError(code, error.message.slice(0, MAX_MESSAGE_LENGTH));
    }
  }
  if (isOutageError(error)) {
    return new ApiError('service_unavailable', 'A backing service is down', OUTAGE_RETRY_AFTER_S);
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterS } = toApiError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  if (status >= 500) request.log.error({ req: request, err: error }, 'request failed');
  if (retryAfterS !== undefined) reply.header('retry-after', retryAfterS);
  // The route may already have set the headers of a cacheable success.
  reply.removeHeader('etag').removeHeader('content-encoding').header('cache-control', 'no-store');
  reply.status(status).send({ code, message, retryAfterS });
}
