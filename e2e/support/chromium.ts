import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Ends the process with one line when Chromium is not installed. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    console.error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  // No name but localhost resolves, so neither a test nor the browser contacts an outside host.
  const resolverRules = 'MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';
  return { executablePath, args: ['--disable-quic', `--host-resolver-rules=${resolverRules}`] };
}
