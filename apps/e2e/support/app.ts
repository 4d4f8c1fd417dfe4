const PHONE_SCREEN = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
};

/** Opens the app on a phone of its own, signed in as `user` if there is one. */
export async function openPhone(browser, backend, user, options = {}) {
  const session = user && JSON.stringify({ token: user.token, userId: user.id });
  const context = await browser.newContext({
    ...PHONE_SCREEN,
    // Routes do not see what a worker fetches, and each phone would download the whole app.
    serviceWorkers: 'block',
    baseURL: `${backend.url}/app/`,
    storageState: {
      cookies: [],
      origins: session
        ? [{ origin: backend.url, localStorage: [{ name: 'session', value: session }] }]
        : [],
    },
    ...options,
  });
  return context.newPage();
}

export async function signInOnScreen(page, backend, phone) {
  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(backend.codeFor(phone));
}

export function openTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/**
 * Cuts the page off from the API while the app's own files still load, as they do on a phone, so
 * it can be restarted offline. Returns the function that reconnects it. To drop a socket that is
 * already open, use `page.context().setOffline` or `page.routeWebSocket`.
 */
export async function cutOffApi(page) {
  const isApi = ({ protocol, pathname }) =>
    protocol === 'http:' && !/^\/(app\/|media\/.)/.test(pathname);
  await page.route(isApi, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(isApi);
}

/** The server gets the next POST to `path`, and then the connection goes. Resolves to `reconnect`. */
export async function loseReplyTo(page, path, submit) {
  let reconnect;
  await page.route(`**/${path}`, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    reconnect = await cutOffApi(page);
    await route.abort('connectionreset');
  });
  await submit.click();
  await page.getByText(/^No answer came/).waitFor();
  return () => page.unroute(`**/${path}`).then(reconnect);
}
