/** Storage of JPEG files. A storage id is a lower-case UUID. */
export interface PhotoStore {
  /** The file is durable when the promise resolves. */
  putPhoto(storageId: string, jpeg: Buffer, signal?: AbortSignal): Promise<void>;
  /** Returns null for a missing file. */
  getPhoto(storageId: string, signal?: AbortSignal): Promise<Buffer | null>;
  /** Succeeds for a missing file. */
  deletePhoto(storageId: string, signal?: AbortSignal): Promise<void>;
}

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function getPhotoFileName(storageId: string): string {
  if (!UUID_PATTERN.test(storageId)) throw new Error(`storageId ${storageId} is not a UUID`);
  return `${storageId}.jpg`;
}
