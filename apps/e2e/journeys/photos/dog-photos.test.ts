import sharp from 'sharp';
import {
  button,
  coloursOnScreen,
  download,
  fillBasics,
  photoColours,
  photoTiles,
  pickPhotos,
  saveDog,
  textbox,
  uploadsSettled,
} from '../../support/dog-editor';
import { expect, test } from '../../support/fixtures';
import {
  busyPhoto,
  colourAt,
  heicPhoto,
  jpegFile,
  plainPhoto,
  sidewaysPhoto,
  transparentPhoto,
  wideGamutPhoto,
} from '../../support/photos';

const threePhotos = () => [plainPhoto('blue'), plainPhoto('red'), plainPhoto('green')];

/** The same JPEG, with other dimensions written into its frame header. */
function claimingSize(jpeg, width, height) {
  const copy = Buffer.from(jpeg);
  const frame = copy.indexOf(Buffer.from([0xff, 0xc0]));
  copy.writeUInt16BE(height, frame + 5);
  copy.writeUInt16BE(width, frame + 7);
  return copy;
}

/** Returns a function that gives the files that the page has sent since. */
async function recordUploads(page) {
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    globalThis.sentFiles = [];
    XMLHttpRequest.prototype.send = function (form) {
      globalThis.sentFiles.push(form.get('file'));
      send.call(this, form);
    };
  });
  const readAll = () =>
    Promise.all(globalThis.sentFiles.map(async (file) => new Uint8Array(await file.arrayBuffer())));
  return async () => (await page.evaluate(readAll)).map((bytes) => Buffer.from(bytes));
}

test('awkward photos leave the device upright, small, in sRGB and without metadata', async ({
  openApp,
  newUser,
  backend,
}) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'dog-editor');
  const sentFiles = await recordUploads(page);
  const sideways = await sidewaysPhoto();
  expect(await sharp(sideways.buffer).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.anything(),
  });

  await pickPhotos(page, [sideways, transparentPhoto(), wideGamutPhoto(), heicPhoto()]);
  await fillBasics(page);
  const [dog] = await saveDog(page, owner);
  const served = await Promise.all(dog.photoUrls.map((url) => download(backend, url)));

  for (const [upright, transparent, wideGamut, heic] of [await sentFiles(), served]) {
    const { width, height, exif } = await sharp(upright).metadata();
    expect({ width, height, exif }).toEqual({ width: 1067, height: 1600, exif: undefined });
    expect([await colourAt(upright, 0.5, 0.2), await colourAt(upright, 0.5, 0.8)]).toEqual([
      'red',
      'blue',
    ]);
    expect(await sharp(transparent).metadata()).toMatchObject({ width: 400, height: 400 });
    expect(await colourAt(transparent, 0.02, 0.02)).toBe('white');
    expect(await colourAt(wideGamut)).toBe('green');
    expect(await sharp(heic).metadata()).toMatchObject({ width: 320, height: 240 });
    expect(await colourAt(heic)).toBe('green');
  }
});

test('each unusable file is named with its cause and never sent, while a very large one is resized', async ({
  openApp,
  newUser,
}) => {
  const page = await openApp(await newUser('Owner A'), 'dog-editor');
  const sentFiles = await recordUploads(page);
  await textbox(page, 'Name').fill('Rex');
  const { buffer: whole } = await busyPhoto(800, 600);
  const { buffer: large } = await plainPhoto('green', 8160, 6144);
  const svg = '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  await pickPhotos(page, [
    jpegFile('notes.jpg', Buffer.from('Feed at six.')),
    { name: 'logo.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(svg) },
    jpegFile('half.jpg', whole.subarray(0, whole.length / 2)),
    jpegFile('vast.jpg', claimingSize(whole, 20_000, 11_000)),
    {
      name: 'IMG_1.HEIC',
      mimeType: 'image/heic',
      buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
    },
    jpegFile('heavy.jpg', Buffer.concat([large, Buffer.alloc(15 * 2 ** 20)])),
  ]);

  for (const message of [
    /notes\.jpg: That is not an image/,
    /logo\.svg: That is an SVG/,
    /half\.jpg: That photo is cut off/,
    /vast\.jpg: .* 210 megapixels/,
    /IMG_1\.HEIC: This device cannot convert HEIC/,
  ]) {
    await expect(page.getByText(message)).toBeVisible();
  }
  await uploadsSettled(page, 1);
  const sent = await sentFiles();
  expect(await Promise.all(sent.map((file) => colourAt(file)))).toEqual(['green']);
  expect(await sharp(sent[0]).metadata()).toMatchObject({ width: 1600, height: 1205 });
  await expect(textbox(page, 'Name')).toHaveValue('Rex');
});

test('photos keep the order picked when the first uploads slowest, and Save waits for it', async ({
  openApp,
  newUser,
  backend,
}) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'dog-editor');
  const held = [];
  await page.route('**/media', (route) =>
    held.length === 0 ? held.push(route) : route.continue(),
  );

  await pickPhotos(page, threePhotos());
  await expect.poll(() => coloursOnScreen(photoTiles(page))).toEqual(['blue', 'red', 'green']);
  await expect(page.getByRole('progressbar')).toHaveCount(1);
  await expect(page.getByRole('progressbar')).toHaveAccessibleName('Uploading photo 1');
  await fillBasics(page);
  await button(page, 'Save').click();
  await textbox(page, 'Notes (visible to others)').fill('Typed while waiting');
  expect((await owner.call('GET', '/me/dogs')).items).toEqual([]);

  await held[0].continue();
  await expect(page.getByRole('heading', { name: 'Rex', exact: true })).toBeVisible();
  const [dog] = (await owner.call('GET', '/me/dogs')).items;
  expect(await photoColours(backend, dog)).toEqual(['blue', 'red', 'green']);
  expect(dog.notes).toBe('Typed while waiting');
});

test('a failed upload stays with Retry, and Save will not go without it', async ({
  openApp,
  newUser,
  backend,
}) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'dog-editor');
  let uploads = 0;
  await page.route('**/media', (route) =>
    [1, 3].includes(++uploads) ? route.continue() : route.fulfill({ status: 502 }),
  );

  await pickPhotos(page, threePhotos());
  await expect(button(page, 'Retry photo 2')).toBeVisible();
  await fillBasics(page);
  await button(page, 'Save').click();
  await expect(page.getByText(/Not every photo has uploaded/)).toBeInViewport();
  expect((await owner.call('GET', '/me/dogs')).items).toEqual([]);

  await page.unroute('**/media');
  await button(page, 'Retry photo 2').click();
  await uploadsSettled(page, 3);
  await expect(page.getByText(/Not every photo has uploaded/)).toBeHidden();
  const [dog] = await saveDog(page, owner);
  expect(await photoColours(backend, dog)).toEqual(['blue', 'red', 'green']);
});

test('of twelve photos ten are kept, and a message says why', async ({
  openApp,
  newUser,
  backend,
}) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'dog-editor');
  const colours = [...Array(10).fill('green'), 'red', 'red'];
  await pickPhotos(
    page,
    colours.map((colour) => plainPhoto(colour)),
  );
  await expect(
    page.getByText('The limit is 10 photos, so the last 2 you picked were left out.'),
  ).toBeVisible();
  await expect(button(page, 'Add photos')).toBeHidden();

  await fillBasics(page);
  const [dog] = await saveDog(page, owner);
  expect(await photoColours(backend, dog)).toEqual(colours.slice(0, 10));
});

test('photos are reordered by dragging and by buttons, and a removal can be undone', async ({
  openApp,
  newUser,
  backend,
}) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'dog-editor');
  await fillBasics(page);
  await pickPhotos(page, threePhotos());
  await uploadsSettled(page, 3);
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('gestures-')),
  );
  const expectOrder = (colours) =>
    expect
      .poll(async () => {
        const tiles = ['Photo 1 of 3, cover', 'Photo 2 of 3', 'Photo 3 of 3'];
        const seen = [];
        for (const name of tiles) seen.push(...(await coloursOnScreen(button(page, name))));
        return seen;
      })
      .toEqual(colours);

  const dragged = button(page, 'Photo 3 of 3');
  await dragged.hover();
  const [from, to] = [await dragged.boundingBox(), await button(page, /cover$/).boundingBox()];
  await page.mouse.down();
  // The tile grows once the hold has lifted it.
  await expect.poll(async () => (await dragged.boundingBox()).width).toBeGreaterThan(from.width);
  await page.mouse.move(to.x + to.width / 3, to.y + to.height / 2, { steps: 30 });
  await page.mouse.up();
  await expectOrder(['green', 'blue', 'red']);

  await button(page, 'Photo 2 of 3').click();
  await button(page, 'Move later').click();
  await button(page, 'Done').click();
  await expectOrder(['green', 'red', 'blue']);

  await button(page, 'Remove photo 2').click();
  await expect(photoTiles(page)).toHaveCount(2);
  await button(page, 'Undo').click();
  const [dog] = await saveDog(page, owner);
  expect(await photoColours(backend, dog)).toEqual(['green', 'red', 'blue']);
});

test('the cover’s focal point decides what cards show', async ({ openApp, newUser }) => {
  const owner = await newUser('Owner A');
  const page = await openApp(owner, 'dog-editor');
  await pickPhotos(page, [plainPhoto('green'), sidewaysPhoto()]);
  await uploadsSettled(page, 2);
  await button(page, 'Photo 2 of 2').click();
  await button(page, 'Make this the cover').click();

  const area = page.getByRole('img', { name: 'Focal point' });
  await expect.poll(async () => (await area.boundingBox()).width).toBeLessThan(200);
  const { width, height } = await area.boundingBox();
  await area.click({ position: { x: width / 2, y: height * 0.1 } });
  await button(page, 'Move the focal point down').click();
  await button(page, 'Done').click();
  await fillBasics(page);
  const [dog] = await saveDog(page, owner);
  expect(dog.coverFocus).toEqual({ x: expect.closeTo(0.5, 1), y: expect.closeTo(0.2, 1) });

  const card = button(await openApp(await newUser('Owner B')), /^Rex, Beagle/);
  await expect.poll(async () => colourAt(await card.screenshot(), 0.8, 0.65)).toBe('red');
});
