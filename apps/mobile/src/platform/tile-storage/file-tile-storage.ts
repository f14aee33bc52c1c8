import { Directory, File, Paths } from 'expo-file-system';
import type { TileStorage } from './tile-storage';

export function createFileTileStorage(): TileStorage {
  const directory = new Directory(Paths.cache, 'road-tiles');
  return {
    listEntries() {
      const files = directory.exists ? directory.list().filter((item) => item instanceof File) : [];
      return Promise.resolve(
        files.map((file) => ({
          key: file.name,
          sizeBytes: file.size,
          writtenAt: file.lastModified ?? 0,
        })),
      );
    },
    async read(key) {
      const file = new File(directory, key);
      return file.exists ? file.bytes() : null;
    },
    async write(key, bytes) {
      // The system may delete the cache directory at any time.
      directory.create({ idempotent: true, intermediates: true });
      // A truncated tile may still decode, so only a complete file gets the key as its name.
      const file = new File(directory, `partial-${key}`);
      await file.write(bytes);
      await file.move(new File(directory, key), { overwrite: true });
    },
    remove(key) {
      const file = new File(directory, key);
      if (file.exists) file.delete();
      return Promise.resolve();
    },
  };
}
