/** Context options for a phone that allows location and is at `position`. */
export function deviceAt({ lat, lng }) {
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}

/** In an open place picker. `result` is the start of the row's name, such as "Oxford, England". */
export async function searchPlace(page, typed, result) {
  await page.getByRole('textbox', { name: 'Town or city' }).fill(typed);
  await page.getByRole('button', { name: new RegExp(`^${result}`) }).click();
}

/** Finishes profile setup with the device's position. */
export async function setUpProfile(page, name) {
  await page.getByLabel('Display name').fill(name);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('group', { name: 'Map of your area' }).waitFor();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: /^Nearby/ }).waitFor();
}
