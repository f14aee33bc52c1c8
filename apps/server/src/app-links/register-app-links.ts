/** The files with which iOS and Android verify that a link to this server may open the app. */
import { z } from 'zod';
import type { HttpServer } from '../http/http-server.ts';

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'expected 32 hexadecimal bytes with colons: 14:6D:E9:…');

export const appLinksEnvironmentSchema = z.object({
  ANDROID_PACKAGE: z.string().default('tw.trafficalert.app').describe('Package of the Android app'),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprintSchema))
    .optional()
    .describe('SHA-256 of its signing certificates, comma-separated. Lets referral links open it'),
});

interface AppLinksEnvironment extends z.infer<typeof appLinksEnvironmentSchema> {
  APPLE_TEAM_ID?: string;
  APPLE_BUNDLE_ID?: string;
}

/** A platform without its variables gets no file, and opens the links in the browser. */
export function registerAppLinks(http: HttpServer, environment: AppLinksEnvironment): void {
  const { APPLE_TEAM_ID, APPLE_BUNDLE_ID, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } =
    environment;

  function serveFile(fileName: string, content: object): void {
    http.get(`/.well-known/${fileName}`, { schema: { hide: true } }, () => content);
  }

  if (APPLE_TEAM_ID && APPLE_BUNDLE_ID) {
    const appIDs = [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`];
    serveFile('apple-app-site-association', {
      applinks: { details: [{ appIDs, components: [{ '/': '/redeem' }] }] },
    });
  }
  if (ANDROID_CERT_FINGERPRINTS) {
    serveFile('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
