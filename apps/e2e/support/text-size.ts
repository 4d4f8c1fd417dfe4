/** Doubles the size of all text on the page, as a phone's largest setting does. */
export function doubleText(page) {
  return page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    const texts = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')];
    for (const { style } of [...rules, ...texts]) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property].endsWith('px'))
          style[property] = `${parseFloat(style[property]) * 2}px`;
      }
    }
  });
}
