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
