/** Storage of JPEG files. A storage id is a lower-case UUID. */
export interface PhotoStore {
  /** The file is durable when the promise resolves. */
  putPhoto(storageId: string, jpeg: Buffer, signal?: AbortSignal): Promise<void>;
  /** Returns null for a missing file. */
  getPhoto(storageId: string, signal?: AbortSignal): Promise<Buffer | null>;
  /** Succeeds for a missing file. */
  deletePhoto(storageId: string, signal?: AbortSignal): Promise<void>;
  /** Skips files that the store did not name. */
  listStorageIds(signal?: AbortSignal): AsyncIterable<string>;
}

const FILE_NAME_PATTERN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.jpg$/;

export function parsePhotoFileName(fileName: string): string | undefined {
  return FILE_NAME_PATTERN.exec(fileName)?.[1];
}

export function getPhotoFileName(storageId: string): string {
  const fileName = `${storageId}.jpg`;
  if (!FILE_NAME_PATTERN.test(fileName)) throw new Error(`storageId ${storageId} is not a UUID`);
  return fileName;
}
