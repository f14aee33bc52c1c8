import type { CommunityAdapters } from '../../src/features/community/community-adapters';
import { createSingleInstanceStorage } from '../../src/platform/storage/atomic-storage';
import { createMemoryStorage } from '../support/memory-storage';

/** The content of a saved photo is its source URI. */
function createFakePhotoFiles() {
  const contents = new Map<string, string>();
  return {
    contents,
    save: async (id: string, uri: string) => void contents.set(id, btoa(uri)),
    readBase64: async (id: string) => contents.get(id) ?? null,
    remove: async (id: string) => void contents.delete(id),
    listIds: async () => [...contents.keys()],
  };
}

export function createFakeCommunityAdapters(storage = createMemoryStorage()) {
  let uuidCount = 0;
  return {
    secureStorage: createMemoryStorage(),
    atomicStorage: createSingleInstanceStorage(storage),
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
    camera: {
      isPermissionDenied: async () => false,
      takePhoto: async () => ({ uri: 'file:///cache/camera.jpg', width: 4032, height: 3024 }),
    },
    photoCompressor: { compressPhoto: async () => 'file:///cache/compressed.jpg' },
    photoFiles: createFakePhotoFiles(),
    shareSheet: { shareText: jest.fn(async () => 'presented' as const) },
    appleSignIn: null,
    ads: null,
    push: null,
  } satisfies CommunityAdapters;
}
