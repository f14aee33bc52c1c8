/** Keeps the blocks of signed-in subscribers current, and detects revoked authentication sessions. */
import { ApiError } from '@traffic/core/api/errors';
import type { WebSocket } from 'ws';
import type { Viewer, ViewerDirectory } from '../auth/viewer-directory.ts';

/** `viewer` is undefined after a revocation. `isNotified` is false for a precautionary read. */
export type ViewerHandler = (
  socket: WebSocket,
  viewer: Viewer | undefined,
  isNotified: boolean,
) => void;

export interface ViewerMonitor {
  /** Verifies `token`, and calls `onAuthenticated` if `socket` is still open. */
  addSocket(
    socket: WebSocket,
    token: string,
    onAuthenticated: (viewer: Viewer) => void,
  ): Promise<void>;
  removeSocket(socket: WebSocket): void;
  invalidateUser(userId: string): void;
  invalidateAllUsers(): void;
  /** Reads the invalidated viewers again. */
  refreshViewers(onViewer: ViewerHandler): Promise<void>;
}

const QUERY_BATCH_SIZE = 1000;

export async function authenticateViewer(
  directory: ViewerDirectory,
  token: string,
): Promise<Viewer> {
  const viewer = await directory.findViewerByToken(token);
  if (viewer) return viewer;
  throw new ApiError('unauthenticated', 'The token is invalid, expired or revoked');
}

export function createViewerMonitor(directory: ViewerDirectory): ViewerMonitor {
  const sessionBySocket = new Map<WebSocket, Pick<Viewer, 'userId' | 'sessionId'>>();
  let invalidUserIds = new Set<string>();
  let notifiedUserIds = new Set<string>();
  let invalidationCount = 0;

  return {
    async addSocket(socket, token, onAuthenticated) {
      const previousInvalidationCount = invalidationCount;
      const viewer = await authenticateViewer(directory, token);
      if (socket.readyState !== socket.OPEN) return;
      sessionBySocket.set(socket, { userId: viewer.userId, sessionId: viewer.sessionId });
      // A notification that arrived during the query may have been about this user.
      if (invalidationCount !== previousInvalidationCount) invalidUserIds.add(viewer.userId);
      onAuthenticated(viewer);
    },
    removeSocket: (socket) => void sessionBySocket.delete(socket),
    invalidateUser(userId) {
      invalidationCount++;
      invalidUserIds.add(userId);
      notifiedUserIds.add(userId);
    },
    invalidateAllUsers() {
      invalidationCount++;
      for (const { userId } of sessionBySocket.values()) invalidUserIds.add(userId);
    },
    async refreshViewers(onViewer) {
      if (invalidUserIds.size === 0) return;
      const userIds = invalidUserIds;
      const notifiedIds = notifiedUserIds;
      invalidUserIds = new Set();
      notifiedUserIds = new Set();
      const entries = [...sessionBySocket].filter(([, session]) => userIds.has(session.userId));
      try {
        while (entries.length > 0) {
          const batch = entries.splice(0, QUERY_BATCH_SIZE);
          const viewers = await directory.listViewers(batch.map(([, { sessionId }]) => sessionId));
          const viewerBySessionId = new Map(viewers.map((viewer) => [viewer.sessionId, viewer]));
          for (const [socket, { userId, sessionId }] of batch) {
            onViewer(socket, viewerBySessionId.get(sessionId), notifiedIds.has(userId));
          }
        }
      } catch (error) {
        invalidUserIds = invalidUserIds.union(userIds);
        notifiedUserIds = notifiedUserIds.union(notifiedIds);
        throw error;
      }
    },
  };
}
