import { NO_SECTION_SPEEDS } from '../../src/api/conditions.ts';

/** A WebSocket whose server side the test controls. */
export function createFakeSocket() {
  const listenerByType = {};
  const socket = {
    sentMessages: [],
    isClosed: false,
    addEventListener: (type, listener) => void (listenerByType[type] = listener),
    send: (text) => void socket.sentMessages.push(JSON.parse(text)),
    close: () => void (socket.isClosed = true),
    emitEvent: (type: 'open' | 'close' | 'error') => listenerByType[type](),
    emitMessage: (message) => listenerByType.message({ data: JSON.stringify(message) }),
    acceptSubscription(snapshotOverrides = {}) {
      socket.emitEvent('open');
      socket.emitMessage({ type: 'snapshot', ...buildSnapshot(snapshotOverrides) });
    },
  };
  return socket;
}

export function buildSnapshot({ status = {}, ...overrides } = {}) {
  return {
    version: 1,
    status: { sentAt: 0, feedUpdatedAt: null, isStale: false, ...status },
    incidents: [],
    unchangedIds: [],
    sectionSpeeds: NO_SECTION_SPEEDS,
    ...overrides,
  };
}
