import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { createDiskPhotoStore } from '../../src/photos/disk-photo-store.ts';
import { createThreadPoolLimit } from '../../src/photos/thread-pool-limit.ts';
import { createTemporaryDirectory } from '../community/temporary-directory.ts';
import { testPhotoStoreContract } from './photo-store-contract.ts';

const directory = await createTemporaryDirectory();

testPhotoStoreContract(await createDiskPhotoStore(path.join(directory, 'new', 'photos')));

test('hanging file operations occupy two threads, and a full backlog is refused at once', async () => {
  const runLimited = createThreadPoolLimit('operations');
  const hangForever = vi.fn(() => new Promise(() => {}));
  for (let index = 0; index < 202; index++) void runLimited(hangForever);
  await expect(runLimited(hangForever)).rejects.toMatchObject({ code: 'service_unavailable' });
  await vi.waitFor(() => expect(hangForever).toHaveBeenCalledTimes(2));
});
