import { z } from 'zod';

export interface HttpOptions {
  /** Addresses and CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  /** Origins of web apps, other than the server's own, that may call the API. */
  corsOrigins: string[];
  maxRequestsPerAddressPerMinute: number;
}

export const DEFAULT_HTTP_OPTIONS: HttpOptions = {
  trustedProxies: [],
  corsOrigins: [],
  // A carrier NAT can put 2,000 phones behind one address; this allows each a request every 2 s.
  maxRequestsPerAddressPerMinute: 60_000,
};

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

const originsSchema = createListSchema(
  z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
);

export const httpEnvironmentSchema = z.object({
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('`info` logs one line per request'),
  TRUSTED_PROXIES: createListSchema(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))
    .prefault('')
    .describe('Comma-separated addresses or CIDR ranges of proxies that set X-Forwarded-For'),
  CORS_ORIGINS: originsSchema
    .prefault('')
    .describe('Comma-separated origins of a web build that another host serves'),
  BASE_MAP_ORIGINS: originsSchema
    .prefault('https://tiles.openfreemap.org')
    .describe('Comma-separated origins from which the web build may load a hosted base map'),
  MAX_REQUESTS_PER_ADDRESS_PER_MINUTE: z.coerce
    .number()
    .int()
    .positive()
    .default(DEFAULT_HTTP_OPTIONS.maxRequestsPerAddressPerMinute)
    .describe('HTTP requests that a node accepts from one IPv4 address or IPv6 /64'),
});

export function toHttpOptions(environment: z.infer<typeof httpEnvironmentSchema>): HttpOptions {
  return {
    trustedProxies: environment.TRUSTED_PROXIES,
    corsOrigins: environment.CORS_ORIGINS,
    maxRequestsPerAddressPerMinute: environment.MAX_REQUESTS_PER_ADDRESS_PER_MINUTE,
  };
}
