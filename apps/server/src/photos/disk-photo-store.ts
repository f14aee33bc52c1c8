import fs from 'node:fs/promises';
import path from 'node:path';
import { getPhotoFileName, type PhotoStore } from './photo-store.ts';
import { createThreadPoolLimit } from './thread-pool-limit.ts';

/** Creates `directory` if needed, and rejects unless it is writable. */
export async function createDiskPhotoStore(directory: string): Promise<PhotoStore> {
  await fs.mkdir(directory, { recursive: true, mode: 0o700 });
  await fs.access(directory, fs.constants.W_OK);
  const runLimited = createThreadPoolLimit('photo file operations');

  function accessFile<Result>(
    storageId: string,
    signal: AbortSignal | undefined,
    operation: (filePath: string) => Promise<Result>,
  ): Promise<Result> {
    return runLimited(() => {
      signal?.throwIfAborted();
      return operation(path.join(directory, getPhotoFileName(storageId)));
    });
  }

  return {
    // No temporary file is needed: nothing refers to a photo until this has resolved.
    putPhoto: (storageId, jpeg, signal) =>
      accessFile(storageId, signal, (filePath) =>
        fs.writeFile(filePath, jpeg, { flush: true, mode: 0o600 }),
      ),
    getPhoto: (storageId, signal) =>
      accessFile(storageId, signal, (filePath) => fs.readFile(filePath)).catch(
        (error: NodeJS.ErrnoException) => {
          if (error.code === 'ENOENT') return null;
          throw error;
        },
      ),
    deletePhoto: (storageId, signal) =>
      accessFile(storageId, signal, (filePath) => fs.rm(filePath, { force: true })),
  };
}
