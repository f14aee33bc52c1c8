/** Bounds the incidents that one address can download, over any number of connections and queries. */
import { ApiError } from '@traffic/core/api/errors';
import type { RealtimeLimits } from './realtime-limits.ts';

export interface AddressQuota {
  consumeBytes(address: string, byteCount: number): void;
  /** Returns undefined while `address` has quota left. */
  findRefusal(address: string): ApiError | undefined;
  startNextWindow(): void;
}

export function createAddressQuota(limits: RealtimeLimits): AddressQuota {
  const maxByteCount = limits.maxConnectionsPerAddress * limits.addressQuotaBytesPerConnection;
  const windowS = Math.ceil(limits.windowMs / 1000);
  const byteCountByAddress = new Map<string, number>();
  const getByteCount = (address: string): number => byteCountByAddress.get(address) ?? 0;
  return {
    consumeBytes(address, byteCount) {
      byteCountByAddress.set(address, getByteCount(address) + byteCount);
    },
    findRefusal(address) {
      if (getByteCount(address) <= maxByteCount) return undefined;
      const message = `This address requested more than ${maxByteCount} bytes in ${windowS} s`;
      return new ApiError('rate_limited', message, windowS);
    },
    startNextWindow: () => byteCountByAddress.clear(),
  };
}
