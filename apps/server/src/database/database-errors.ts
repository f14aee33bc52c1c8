import pg from 'pg';

/**
 * SQLSTATE codes: connection exception, insufficient resources, operator intervention (shutdown,
 * statement timeout), a read-only standby, an idle transaction's timeout and a lock timeout.
 */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006|25P03|55P03)/;
const NETWORK_ERROR_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** node-postgres gives its own connection errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* is not queryable)/;

/** Whether `error` reports a lost or overloaded backing service, so that a retry can succeed. */
export function isOutageError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(code);
  return NETWORK_ERROR_CODE_PATTERN.test(code) || DRIVER_MESSAGE_PATTERN.test(error.message);
}
