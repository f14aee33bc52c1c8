/** Returns a rejection handler for work whose failure must not interrupt the alerts. */
export function logFailure(operation: string): (error: unknown) => void {
  return (error) => console.warn(`Failed to ${operation}:`, error);
}
