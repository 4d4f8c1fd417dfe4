/** Lists and maps measure themselves again a frame or two after a change. */
export async function redrawn(page) {
  for (let frame = 0; frame < 3; frame++)
    await page.evaluate(() => new Promise(requestAnimationFrame));
}

/**
 * A browser ignores the limit that each text sets on its own growth, so that is read from its React
 * props. Icons keep their size.
 */
function scaleTexts(page) {
  return page.evaluate(() => {
    function scaleOf(element) {
      const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
      for (let fiber = element[key]?.return; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(2, maxFontSizeMultiplier);
      }
      return 2;
    }
    const sizes = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input')].map(
      (element) => {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        const scale = /ionicons/i.test(fontFamily) ? 1 : scaleOf(element);
        return { element, scale, fontSize, lineHeight };
      },
    );
    for (const { element, scale, ...lengths } of sizes)
      for (const [property, length] of Object.entries(lengths))
        if (length.endsWith('px')) element.style[property] = `${parseFloat(length) * scale}px`;
  });
}

/** From the next page load, `doubleText` also switches on the app's layouts for large text. */
export function followTextSize(page) {
  return page.addInitScript(() => {
    const ask = matchMedia.bind(window);
    window.matchMedia = (query) => {
      const answer = ask(query);
      addEventListener('doubletext', () => {
        const doubled = query.replace(/\d+(?=em)/, (ems) => ems * 2);
        if (doubled === query) return;
        Object.defineProperty(answer, 'matches', { value: ask(doubled).matches });
        answer.dispatchEvent(new Event('change'));
      });
      return answer;
    };
  });
}

/** Grows each text on the page as far as it would on a phone that is set to 200%. */
export async function doubleText(page) {
  await page.evaluate(() => dispatchEvent(new Event('doubletext')));
  await redrawn(page);
  await scaleTexts(page);
  await redrawn(page);
}
