/** Turns a command's failure into one line that names the fix. */

/** A failure whose message is complete without a stack trace. */
export class CommandError extends Error {}

const CREDENTIALS_FIX = 'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/DATABASE.';
const POSTGIS_FIX = 'Install PostGIS on the PostgreSQL server (Debian: postgresql-15-postgis-3).';

/** Keys are Node.js error codes and PostgreSQL SQLSTATE codes. */
const FIX_BY_ERROR_CODE: Record<string, string> = {
  ECONNREFUSED: 'Start PostgreSQL, or set DATABASE_URL to a running server.',
  ENOTFOUND: 'Correct the host name in DATABASE_URL.',
  EADDRINUSE: 'Stop the process that uses this port, or set PORT to another one.',
  ENOENT: 'Check the path.',
  '28000': CREDENTIALS_FIX,
  '28P01': CREDENTIALS_FIX,
  '3D000': 'Create that database, or name an existing one in DATABASE_URL.',
  '42501': 'Use a role in DATABASE_URL that has the privileges listed in the README.',
};

export function describeFailure(error: unknown): string {
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  const code = 'code' in error ? String(error.code) : '';
  if (error instanceof CommandError || code.startsWith('ERR_PARSE_ARGS')) return error.message;
  let fix = FIX_BY_ERROR_CODE[code];
  if (/"postgis" is not available|postgis\.control/.test(error.message)) fix = POSTGIS_FIX;
  if (error.message.startsWith('SASL:')) fix = CREDENTIALS_FIX;
  return fix === undefined ? (error.stack ?? error.message) : `${error.message}. ${fix}`;
}

export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}
