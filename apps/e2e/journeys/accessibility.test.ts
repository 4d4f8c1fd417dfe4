import axe from 'axe-core';
import { expect, test } from '../support/fixtures';
import { textFaults } from '../support/text-faults';
import { doubleText, followTextSize, redrawn } from '../support/text-size';
import { tourOf, visit } from '../support/tour';

test.use({ server: 'demo' });

async function seriousProblems(page, options) {
  const { violations } = await page.evaluate(
    (options) => window.axe.run({ resultTypes: ['violations'], ...options }),
    options,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

async function inspect(page, stop) {
  const [name] = stop;
  await page.emulateMedia({ colorScheme: 'light' });
  await visit(page, stop);
  await page.evaluate(axe.source);
  expect.soft(await seriousProblems(page), name).toEqual([]);
  expect.soft(await textFaults(page), name).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await redrawn(page);
  const colourRules = { runOnly: ['color-contrast', 'link-in-text-block'] };
  expect.soft(await seriousProblems(page, colourRules), `${name} in dark`).toEqual([]);

  await doubleText(page);
  expect.soft(await textFaults(page), `${name} in large text`).toEqual([]);
}

/** A visit is mostly waiting for the page to settle, so several phones share the stops. */
const STOPS_PER_PHONE = 25;

test('every screen is accessible at 320 wide, in light, in dark and in large text', async ({
  backend,
  openApp,
}) => {
  test.setTimeout(600_000);
  for (const [user, stops] of await tourOf(backend)) {
    const visitUntilNoneLeft = async () => {
      const page = await openApp(user, '', { viewport: { width: 320, height: 844 } });
      await followTextSize(page);
      while (stops.length > 0) await inspect(page, stops.shift());
    };
    await Promise.all(
      Array.from({ length: Math.ceil(stops.length / STOPS_PER_PHONE) }, visitUntilNoneLeft),
    );
  }
});
