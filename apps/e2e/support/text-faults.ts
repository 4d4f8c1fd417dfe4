/** Runs in the page. Text that is cut to a number of lines on purpose may end early. */
function findTextFaults() {
  const SLACK = 2;
  /** A longer word may not fit a narrow phone in large text, whatever the layout. */
  const LONGEST_WORD = 12;
  const top = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const ancestorsOf = (element) =>
    element ? [element, ...ancestorsOf(element.parentElement)] : [];
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis]);

  function boxesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  const texts = [...top.querySelectorAll('div[dir="auto"], h1[dir="auto"], h2[dir="auto"]')]
    .filter((element) =>
      element.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
    )
    .filter((element) => /[\p{L}\p{N}]/u.test(element.textContent))
    .map((element) => {
      const ancestors = ancestorsOf(element.parentElement);
      const layer = ancestors.find(
        (one) => scrolls(one, 'overflowY') || getComputedStyle(one).position === 'absolute',
      );
      return { element, ancestors, layer, box: element.getBoundingClientRect() };
    });

  function breaksAWord({ element }) {
    return [...element.childNodes]
      .filter((node) => node instanceof Text)
      .some((node) =>
        [...node.data.matchAll(/\p{L}+/gu)].some(
          ({ 0: word, index }) =>
            word.length <= LONGEST_WORD &&
            new Set(boxesOf(node, index, index + word.length).map(({ y }) => y)).size > 1,
        ),
      );
  }

  /** Up to the nearest box that scrolls that way, or is placed freely, as a map's labels are. */
  function leavesItsBox({ ancestors, box }, axis, start, end) {
    for (const ancestor of ancestors) {
      const { position, display } = getComputedStyle(ancestor);
      if (scrolls(ancestor, axis)) return false;
      if (display === 'contents') continue;
      const outer = ancestor.getBoundingClientRect();
      if (box[start] < outer[start] - SLACK || box[end] > outer[end] + SLACK) return true;
      if (position === 'absolute' || position === 'fixed') return false;
    }
    return false;
  }

  const overlaps = (one, other) =>
    one !== other &&
    one.layer === other.layer &&
    Math.min(one.box.right, other.box.right) - Math.max(one.box.left, other.box.left) > SLACK &&
    Math.min(one.box.bottom, other.box.bottom) - Math.max(one.box.top, other.box.top) > SLACK;

  const checks = {
    'breaks a word': breaksAWord,
    'is squeezed out': ({ element, box }) => box.width < Math.min(element.scrollWidth - SLACK, 48),
    'sticks out sideways': (text) => leavesItsBox(text, 'overflowX', 'left', 'right'),
    'is taller than its box': (text) => leavesItsBox(text, 'overflowY', 'top', 'bottom'),
    'overlaps other text': (text) => texts.some((other) => overlaps(text, other)),
  };
  const faults = Object.entries(checks).flatMap(([fault, check]) =>
    texts.filter(check).map(({ element }) => `"${element.textContent.slice(0, 40)}" ${fault}`),
  );
  if (document.documentElement.scrollWidth > innerWidth) faults.push('The page scrolls sideways');
  return [...new Set(faults)];
}

/** Says which text on the top screen or sheet is broken, clipped or overlapping. */
export function textFaults(page) {
  return page.evaluate(findTextFaults);
}
