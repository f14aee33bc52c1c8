export interface FetchLimits {
  /** Covers the connection and the whole body. */
  timeoutMs: number;
  /** After decompression. */
  maxSizeBytes: number;
}

/** Downloads a publisher's response. Errors name `settingName`, since a URL may hold a secret. */
export async function fetchBody(
  url: string,
  settingName: string,
  { timeoutMs, maxSizeBytes }: FetchLimits,
): Promise<Buffer> {
  const response = await fetch(url, {
    headers: { accept: '*/*' },
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok || response.body === null) {
    await response.body?.cancel();
    throw new Error(`${settingName} returned HTTP ${response.status}`);
  }
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
    sizeBytes += chunk.length;
    if (sizeBytes > maxSizeBytes)
      throw new Error(`${settingName} returned more than ${maxSizeBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
