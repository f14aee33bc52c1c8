/**
 * The logged form of an error. Libraries attach their input to errors (PostgreSQL's `detail` holds
 * the whole failing row), so only an allowlist of properties is copied, and messages are redacted.
 */
import pg from 'pg';

interface SerializedError {
  type: string;
  message: string;
  code?: string;
  stack?: string;
  cause?: SerializedError;
}

const MAX_MESSAGE_LENGTH = 1000;
const MAX_CAUSE_DEPTH = 3;

const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/(\w+:\/\/)(?:[^\s/]*@)?([^\s/?]*)\S*/g, '$1$2'],
  [/\/v\d+\/\S*/g, '[path]'],
  [/[^\s<>"'(]+@[^\s<>"')]+/g, '[email]'],
  [/[\w-]{10,}\.[\w-]{10,}\.[\w-]*|(?=[\w-]*\d)[\w:-]{40,}/g, '[token]'],
  [/\b\d{1,3}(?:\.\d{1,3}){3}\b|\b(?:[\da-f]{0,4}:){3,7}[\da-f]{1,4}\b/gi, '[address]'],
  [/\b\d{2,3}\.\d{2,}|\b\d{6}\b/g, '[number]'],
];

function redactMessage(message: string): string {
  return REDACTIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    message.slice(0, MAX_MESSAGE_LENGTH),
  );
}

export function serializeError(error: unknown, depth = 0): SerializedError {
  if (!(error instanceof Error))
    return { type: typeof error, message: redactMessage(String(error)) };
  // The message of a data exception (SQLSTATE class 22) quotes the rejected value.
  const isDataException = error instanceof pg.DatabaseError && error.code?.startsWith('22');
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return {
    type: error.constructor.name,
    message: redactMessage(
      isDataException ? error.message.replace(/".*"/s, '[value]') : error.message,
    ),
    code: 'code' in error ? String(error.code) : undefined,
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ +at .*/gm)
      ?.join('\n'),
    cause: cause && depth < MAX_CAUSE_DEPTH ? serializeError(cause, depth + 1) : undefined,
  };
}
