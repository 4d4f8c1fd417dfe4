import axe from 'axe-core';
import { expect, test } from '../support/fixtures';
import { tourOf, visit } from '../support/tour';

test.use({ server: 'demo' });

async function seriousProblems(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

for (const [colorScheme, width] of [
  ['light', 320],
  ['dark', 390],
]) {
  test(`no screen has a serious accessibility problem in ${colorScheme} at ${width} wide`, async ({
    backend,
    openApp,
  }) => {
    test.setTimeout(600_000);
    for (const [user, stops] of await tourOf(backend)) {
      const page = await openApp(user, '', { colorScheme, viewport: { width, height: 844 } });
      for (const stop of stops) {
        await visit(page, stop);
        expect.soft(await seriousProblems(page), stop[0]).toEqual([]);
      }
    }
  });
}
