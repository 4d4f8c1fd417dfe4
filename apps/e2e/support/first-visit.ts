import type { Browser } from '@playwright/test';

export interface FirstVisit {
  /** From the start of navigation to the first frame that shows the form in its own font. */
  ms: number;
  /** Bytes on the wire, headers included, by path. */
  files: Record<string, number>;
  bytes: number;
}

const SLOW_4G = {
  offline: false,
  latency: 150,
  downloadThroughput: 1_600_000 / 8,
  uploadThroughput: 750_000 / 8,
};
const CPU_SLOWDOWN = 4;

const WATCH_FOR_FORM = `window.usableAt = new Promise((resolve) => {
  const look = () =>
    document.querySelector('input[autocomplete=tel]') && document.fonts.status === 'loaded'
      ? resolve(performance.now())
      : requestAnimationFrame(look);
  look();
})`;

/** A headless browser skips the tab's icon and the manifest, so they are fetched and counted too. */
const COUNTED_URLS = `usableAt.then(async (at) => {
  const asked = performance.getEntriesByType('resource').filter(({ startTime }) => startTime <= at);
  const links = [...document.querySelectorAll('link[rel=icon], link[rel=manifest]')];
  await Promise.all(links.map(async ({ href }) => (await fetch(href)).blob()));
  return [location.href, ...asked.map(({ name }) => name), ...links.map(({ href }) => href)];
})`;

/** Opens the app in a new profile, and counts what it takes to reach sign-in. */
export async function firstVisit(
  browser: Browser,
  origin: string,
  { isThrottled = false } = {},
): Promise<FirstVisit> {
  const context = await browser.newContext({ viewport: { width: 390, height: 844 } });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  const requests = new Map<string, { url: string; size: Promise<number> }>();
  const finishers = new Map<string, (bytes: number) => void>();
  devTools.on('Network.requestWillBeSent', ({ requestId, request: { url } }) => {
    const size = new Promise<number>((resolve) => finishers.set(requestId, resolve));
    requests.set(requestId, { url, size });
  });
  devTools.on('Network.loadingFinished', ({ requestId, encodedDataLength }) =>
    finishers.get(requestId)?.(encodedDataLength),
  );
  await devTools.send('Network.enable');
  if (isThrottled) {
    await devTools.send('Network.emulateNetworkConditions', SLOW_4G);
    await devTools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
  }
  await page.addInitScript(WATCH_FOR_FORM);
  await page.goto(`${origin}/app/`);
  const ms = await page.evaluate<number>('usableAt');
  const counted = await page.evaluate<string[]>(COUNTED_URLS);

  const files: FirstVisit['files'] = {};
  for (const { url, size } of [...requests.values()].filter(({ url }) => counted.includes(url))) {
    const { pathname } = new URL(url);
    files[pathname] = (files[pathname] ?? 0) + (await size);
  }
  await context.close();
  return { ms, files, bytes: Object.values(files).reduce((sum, size) => sum + size, 0) };
}
