/** Response bodies that are compressed once and sent many times. */
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';

export async function compressBody(body: Uint8Array | string): Promise<Uint8Array> {
  // The copy releases zlib's 16 KB output buffer.
  return new Uint8Array(await promisify(gzip)(body));
}

export async function sendCompressedBody(reply: FastifyReply, body: Uint8Array): Promise<never> {
  reply.header('vary', [reply.getHeader('vary') ?? [], 'accept-encoding'].flat().join(', '));
  if (reply.request.headers['accept-encoding']?.includes('gzip')) {
    return reply.header('content-encoding', 'gzip').send(body);
  }
  return reply.send(await promisify(gunzip)(body));
}
