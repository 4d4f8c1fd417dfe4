import { button } from '../../support/dog-editor';
import { expect, test } from '../../support/fixtures';
import { colourAt, plainPhoto } from '../../support/photos';

/** Moves fingers in straight lines, each given as its first and last x at mid-height. */
async function touch(page, ...fingers) {
  const browser = await page.context().newCDPSession(page);
  const y = page.viewportSize().height / 2;
  for (let step = 0; step <= 10; step++) {
    await browser.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        y,
        x: from + ((to - from) * step) / 10,
      })),
    });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the viewer swipes and pinches, and the profile opens on a new cover', async ({
  openApp,
  newUser,
}) => {
  const owner = await newUser('Owner A');
  const photoUrls = [];
  for (const colour of ['red', 'green', 'blue']) {
    photoUrls.push(await owner.uploadPhoto((await plainPhoto(colour)).buffer));
  }
  const dog = await owner.addDog({ photoUrls });
  const page = await openApp(owner, `dogs/${dog.id}`, { hasTouch: true });
  const colourAtHeight = (y) => expect.poll(async () => colourAt(await page.screenshot(), 0.5, y));

  await button(page, /^Photo 1 of 3/).click();
  const viewer = page.getByRole('dialog', { name: 'Photos of Rex' });
  await viewer.getByTestId('child-1').waitFor({ state: 'attached' });
  await colourAtHeight(0.5).toBe('red');
  await touch(page, [360, 20]);
  await expect(viewer).toContainText('Photo 2 of 3');
  await colourAtHeight(0.5).toBe('green');
  await colourAtHeight(0.2).not.toBe('green');
  await touch(page, [175, 20], [215, 370]);
  await colourAtHeight(0.2).toBe('green');
  await button(page, 'Close').click();

  await button(page, 'Edit').click();
  await button(page, 'Photo 3 of 3').click();
  await button(page, 'Make this the cover').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await colourAtHeight(0.2).toBe('blue');
});
