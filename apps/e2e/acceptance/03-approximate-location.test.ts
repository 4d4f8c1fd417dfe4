import { greatCircleKm } from '@dos/core/places/distance';
import { signInOnScreen } from '../support/app';
import { deviceAt, setUpProfile } from '../support/area';
import { expect, test } from '../support/fixtures';
import { newPhone } from '../support/people';

// The hardest case: either side of a grid corner. No approximate position comes within 0.0009° of
// these, so any number that close to one of them is a leak, however it was rounded.
const DEVICE_A = { lat: 48.113_51, lng: -1.686_49 };
const DEVICE_B = { lat: 48.116_49, lng: -1.683_51 };
const LEAK_DEGREES = 0.0008;

function leaksIn(texts) {
  const secrets = [DEVICE_A, DEVICE_B].flatMap(({ lat, lng }) => [lat, lng]);
  const isSecret = (number) => secrets.some((secret) => Math.abs(number - secret) < LEAK_DEGREES);
  // Seconds in a timestamp look like degrees.
  const numbersIn = (text) => text.replace(/T[\d:.]+Z/g, '').match(/-?\d+\.\d+/g) ?? [];
  return texts.filter((text) => numbersIn(text).map(Number).some(isSecret));
}

test('check 3: owners 400 m apart read "<1 km", and no position leaves either phone', async ({
  openApp,
  backend,
}) => {
  expect(greatCircleKm(DEVICE_A, DEVICE_B)).toBeCloseTo(0.4, 2);
  expect(leaksIn(['?lat=48.114', '{"lng":-1.68351}'])).toHaveLength(2);
  const sent = [];

  async function join(name, device) {
    const page = await openApp(null, '', deviceAt(device));
    page.on('request', (request) =>
      sent.push(`${request.url()} ${JSON.stringify(request.headers())} ${request.postData()}`),
    );
    page.on('websocket', (socket) => {
      sent.push(socket.url());
      socket.on('framesent', ({ payload }) => sent.push(String(payload)));
    });
    const verified = page.waitForResponse('**/auth/verify');
    await signInOnScreen(page, backend, newPhone());
    const { token } = await (await verified).json();
    await setUpProfile(page, name);
    return { page, token };
  }

  const a = await join('Owner A', DEVICE_A);
  const added = await a.page.request.post('/dogs', {
    headers: { authorization: `Bearer ${a.token}` },
    data: { name: 'Biscuit', breed: 'beagle', birthDate: '2020-07-22', sex: 'male', size: 'M' },
  });
  const { id } = await added.json();

  const { page } = await join('Owner B', DEVICE_B);
  await page.getByRole('button', { name: 'Show map' }).click();
  await expect(page.getByRole('button', { name: '1 dog, <1 km' })).toBeVisible();
  await page.getByRole('button', { name: 'Show list' }).click();

  const detail = page.waitForResponse(`**/dogs/${id}`);
  await page.getByRole('button', { name: /^Biscuit.*<1 km/ }).click();
  await expect(page.getByText('Owner A')).toBeVisible();
  await expect(page.getByText('<1 km').last()).toBeVisible();

  const dog = await (await detail).json();
  expect(dog.distanceKm).toBe(1);
  expect(greatCircleKm(DEVICE_A, { lat: dog.approxLat, lng: dog.approxLng })).toBeGreaterThan(0.1);

  const stored = await Promise.all(
    [a.page, page].map((phone) => phone.evaluate(() => Object.values(localStorage))),
  );
  expect(sent.filter((text) => text.includes('approxLat'))).toHaveLength(2);
  expect(sent.some((text) => text.includes('"type":"auth"'))).toBe(true);
  expect(leaksIn([...sent, ...stored.flat(), JSON.stringify(dog)])).toEqual([]);
});
