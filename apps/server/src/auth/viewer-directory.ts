/** `NOTIFY` channel. The payload is the id of a user whose profile, blocks or authentication sessions changed. */
export const VIEWER_CHANGES_CHANNEL = 'viewer_changes';

/** A signed-in reader of incidents. */
export interface Viewer {
  userId: string;
  sessionId: string;
  blockedUserIds: readonly string[];
}

export interface ViewerDirectory {
  /** Returns null for a forged, expired or revoked token. */
  findViewerByToken(token: string): Promise<Viewer | null>;
  /** Omits authentication sessions that have ended. */
  listViewers(sessionIds: readonly string[]): Promise<Viewer[]>;
}
