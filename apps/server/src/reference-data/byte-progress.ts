import type { ProgressReporter } from './reference-data.ts';

const BYTES_PER_MEGABYTE = 1e6;
const PROGRESS_INTERVAL_BYTES = 10 * BYTES_PER_MEGABYTE;

/** Returns a `pipeline` stage that passes chunks through and reports their total size. */
export function createByteProgress(
  totalBytes: number | null,
  reportProgress: ProgressReporter,
): (chunks: AsyncIterable<Uint8Array>) => AsyncGenerator<Uint8Array> {
  const formatSize = (sizeBytes: number): string => (sizeBytes / BYTES_PER_MEGABYTE).toFixed(0);
  return async function* countBytes(chunks) {
    let byteCount = 0;
    let reportedByteCount = 0;
    for await (const chunk of chunks) {
      yield chunk;
      byteCount += chunk.length;
      if (byteCount - reportedByteCount < PROGRESS_INTERVAL_BYTES) continue;
      reportedByteCount = byteCount;
      reportProgress(
        `${formatSize(byteCount)}${totalBytes ? ` of ${formatSize(totalBytes)}` : ''} MB`,
      );
    }
  };
}
