import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../apps/server/test/support/test-server.ts';
import { createPhone, type Phone, type PhoneOptions } from './phone.ts';

interface Fixtures {
  server: Awaited<ReturnType<typeof startTestServer>>;
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

/** Each test has a server and a database of its own, and fails on an uncaught page error. */
export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, use) => {
    const server = await startTestServer({}, { http: { corsOrigins: [process.env.WEB_APP_URL!] } });
    await use(server);
    await server.close();
  },
  openPhone: async ({ browser, server }, use) => {
    const phones: Phone[] = [];
    await use(async (options = {}) => {
      const phone = await createPhone(browser, server.url, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.context.close()));
    expect(phones.flatMap((phone) => phone.pageErrors)).toEqual([]);
  },
});
