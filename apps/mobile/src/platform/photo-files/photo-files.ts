/**
 * Keeps the photos of unsent reports across restarts. They are addressed by id, because iOS changes
 * the path of the app's directories on each update.
 */
export interface PhotoFiles {
  /** Copies the temporary file at `uri`. */
  save: (id: string, uri: string) => Promise<void>;
  readBase64: (id: string) => Promise<string | null>;
  remove: (id: string) => Promise<void>;
  listIds: () => Promise<string[]>;
}
