/** One user's device: a browser context of its own, with a controllable GPS and network. */
import type { Browser, BrowserContextOptions, WebSocketRoute } from '@playwright/test';
import type { Settings } from '@traffic/core/settings/settings';

export interface PhoneFix {
  lat: number;
  lon: number;
  heading?: number;
  speedKmh?: number;
  accuracyM?: number;
}

export interface PhoneOptions {
  path?: string;
  /** Added to English with the disclaimer accepted. Null is a fresh install. */
  settings?: Partial<Settings> | null;
  token?: string;
  /** Also grants the location permission. */
  fix?: PhoneFix;
  contextOptions?: BrowserContextOptions;
  /** Runs before the first navigation, to add init scripts or routes. */
  beforeLoad?: (page) => Promise<unknown>;
}

export async function createPhone(browser: Browser, serverUrl: string, options: PhoneOptions) {
  const { path = '/', settings = {}, token, fix } = options;
  const context = await browser.newContext({
    baseURL: process.env.WEB_APP_URL,
    viewport: { width: 375, height: 667 },
    timezoneId: 'Asia/Taipei',
    reducedMotion: 'reduce',
    permissions: fix ? ['geolocation'] : [],
    ...options.contextOptions,
  });
  context.setDefaultTimeout(30_000);
  const storedValues = {
    ...(token && { token }),
    ...(settings && {
      settings: JSON.stringify({
        version: 1,
        state: { disclaimerAccepted: true, language: 'en', ...settings },
      }),
    }),
  };
  const styleUrl = `${serverUrl}/v1/base-map/style.json?theme=`;
  const configuration = {
    serverUrl,
    baseMapStyleUrls: { light: `${styleUrl}light`, dark: `${styleUrl}dark` },
    contactEmail: 'support@example.com',
  };
  await context.addInitScript(
    ({ storedValues, configuration }) => {
      if (!location.protocol.startsWith('http')) return;
      window.devConfiguration = configuration;
      if (localStorage.getItem('isSeeded')) return;
      Object.assign(localStorage, storedValues, { isSeeded: 'true' });
    },
    { storedValues, configuration },
  );

  // `setOffline` alone leaves WebSockets open.
  let isOffline = false;
  const sockets = new Set<WebSocketRoute>();
  await context.routeWebSocket(/\/v1\//, (socket) => {
    if (isOffline) return socket.close();
    sockets.add(socket).add(socket.connectToServer());
  });

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const cdpSession = await context.newCDPSession(page);

  async function setFix({ lat, lon, heading, speedKmh = 0, accuracyM = 5 }: PhoneFix) {
    await cdpSession.send('Emulation.setGeolocationOverride', {
      latitude: lat,
      longitude: lon,
      heading,
      speed: speedKmh / 3.6,
      accuracy: accuracyM,
    });
  }
  if (fix) await setFix(fix);
  await options.beforeLoad?.(page);
  await page.goto(path);

  return {
    page,
    context,
    cdpSession,
    pageErrors,
    setFix,
    async setOffline(value: boolean) {
      isOffline = value;
      await context.setOffline(value);
      if (!value) return;
      await Promise.all([...sockets].map((socket) => socket.close()));
      sockets.clear();
    },
    setBackground: (isHidden: boolean) =>
      page.evaluate((isHidden) => {
        Object.defineProperties(document, {
          hidden: { value: isHidden, configurable: true },
          visibilityState: { value: isHidden ? 'hidden' : 'visible', configurable: true },
        });
        document.dispatchEvent(new Event('visibilitychange'));
      }, isHidden),
    getTranscript: (): Promise<string[]> =>
      page.evaluate(() => window.deviceOutputs.getState().transcript.map(({ text }) => text)),
    getLiveActivity: () => page.evaluate(() => window.deviceOutputs.getState().liveActivity),
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
