import { test as base, expect } from '@playwright/test';
import { openPhone } from './app';
import { startBackend } from './backend';
import { startDemo } from './demo';
import { signUp } from './people';

export { expect };

/** The browser logs these itself for every refused or offline request. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

let townsIssued = 0;
let remoteTownsIssued = 0;

export const test = base.extend({
  /** `test.use({ server: 'demo' })` serves the sample town instead of an empty one. */
  server: ['empty', { scope: 'worker', option: true }],

  backend: [
    async ({ server }, use) => {
      const backend = await (server === 'demo' ? startDemo() : startBackend());
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  /** A place in Europe that is over 30 km from every other test's, so tests never meet. */
  town: async ({}, use) => {
    const index = townsIssued++;
    await use({ lat: 47.8 + (index % 12) * 0.4, lng: 7.6 + Math.floor(index / 12) * 0.6 });
  },

  /** For a test that counts services: their list reaches 200 km, so it sees into other towns. */
  remoteTown: async ({}, use) => {
    await use({ lat: -31.95, lng: 115.86 + 3 * remoteTownsIssued++ });
  },

  /** `newUser('Owner A', { at, phone })` makes an account, by default in this test's town. */
  newUser: async ({ backend, town }, use) => {
    await use((name, options) => signUp(backend, { name, at: town, ...options }));
  },

  /**
   * `openApp(user, path, contextOptions)` gives a page on a separate phone; a null user is signed
   * out. Any error in its console fails the test.
   */
  openApp: async ({ browser, backend }, use) => {
    const pages = [];
    const errors = [];
    await use(async (user, path = '', options) => {
      const page = await openPhone(browser, backend, user, options);
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
          errors.push(message.text());
      });
      await page.goto(path);
      return page;
    });
    for (const page of pages) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().close();
    }
    expect(errors).toEqual([]);
  },
});
