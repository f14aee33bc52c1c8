/** Values that are fixed when the app is built. */
export interface BuildConfiguration {
  /** The API's origin, with no trailing slash. */
  serverUrl: string;
  baseMapStyleUrls: { light: string; dark: string };
  /** The operator's email address; null when the build sets none. */
  contactEmail: string | null;
  /** The server's roads and incidents are generated, which the map must label. */
  isDemoData: boolean;
}

const HOSTED_STYLES_URL = 'https://tiles.openfreemap.org/styles';

/** Expo inlines each `process.env.EXPO_PUBLIC_…` expression, so none can be read dynamically. */
export function readBuildConfiguration(defaultServerUrl: string): BuildConfiguration {
  const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL || defaultServerUrl).replace(/\/+$/, '');
  const resolveUrl = (url: string) => new URL(url, serverUrl).href;
  return {
    serverUrl,
    baseMapStyleUrls: {
      light: resolveUrl(process.env.EXPO_PUBLIC_MAP_STYLE_LIGHT || `${HOSTED_STYLES_URL}/positron`),
      dark: resolveUrl(process.env.EXPO_PUBLIC_MAP_STYLE_DARK || `${HOSTED_STYLES_URL}/dark`),
    },
    contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL || null,
    isDemoData: false,
  };
}
