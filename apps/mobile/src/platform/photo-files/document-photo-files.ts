import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './photo-files';

const EXTENSION = '.jpg';

/** Uses the document directory, because the system may empty the cache directory at any time. */
export function createDocumentPhotoFiles(): PhotoFiles {
  const directory = new Directory(Paths.document, 'unsent-photos');
  const getFile = (id: string) => new File(directory, id + EXTENSION);

  return {
    async save(id, uri) {
      directory.create({ idempotent: true });
      await new File(uri).copy(getFile(id));
    },
    async readBase64(id) {
      const file = getFile(id);
      return file.exists ? await file.base64() : null;
    },
    remove(id) {
      const file = getFile(id);
      if (file.exists) file.delete();
      return Promise.resolve();
    },
    listIds() {
      const entries = directory.exists ? directory.list() : [];
      return Promise.resolve(entries.map(({ name }) => name.slice(0, -EXTENSION.length)));
    },
  };
}
