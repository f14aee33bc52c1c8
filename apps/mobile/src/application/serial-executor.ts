import { logFailure } from './log-failure';

export type SerialExecutor = (
  operationName: string,
  operation: () => Promise<void>,
) => Promise<void>;

/**
 * Runs operations one at a time, in order, so that a native "stop" cannot overtake its "start".
 * A failure is logged and does not block the next operation.
 */
export function createSerialExecutor(): SerialExecutor {
  let lastOperation = Promise.resolve();
  return (operationName, operation) =>
    (lastOperation = lastOperation.then(operation).catch(logFailure(operationName)));
}
