/** Persistent binary values that the system may evict. Keys are valid file names. */
export interface TileStorage {
  listEntries(): Promise<StoredTile[]>;
  read(key: string): Promise<Uint8Array | null>;
  write(key: string, bytes: Uint8Array): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface StoredTile {
  key: string;
  sizeBytes: number;
  writtenAt: number;
}
