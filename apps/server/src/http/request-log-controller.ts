import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Writes one line per request, and replaces each of Fastify's own lines that contains the URL. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override routeNotFound(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, durationMs: Math.round(reply.elapsedTime) };
    if (error) reply.log.error({ ...fields, err: error }, 'response failed');
    else reply.log.info(fields, 'request completed');
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({ req: request }, 'reply was already sent');
  }

  override replyAlreadySent(error: unknown, request: FastifyRequest): void {
    this.headersAlreadySent(error, request);
  }
}
