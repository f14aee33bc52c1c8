import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from './photo-files';

/** Stores the data URLs that the browser's photo compressor returns. */
export function createIndexedDbPhotoFiles(): PhotoFiles {
  const store = createStore('unsent-photos', 'photos');
  return {
    save: (id, dataUrl) => set(id, dataUrl, store),
    readBase64: async (id) => (await get<string>(id, store))?.split(',')[1] ?? null,
    remove: (id) => del(id, store),
    listIds: () => keys<string>(store),
  };
}
