import { expect } from '@playwright/test';

/** The tappable part of a dog's card or row. */
export function dogButton(scope, name) {
  return scope.getByRole('button', { name: new RegExp(`^${name}, `) });
}

export function cards(page) {
  return page.getByTestId('nearby-list').getByRole('button', { name: /, [<~]\d+ km/ });
}

/** Waits until these dogs, and no others, have cards. For lists short enough to be mounted whole. */
export async function expectDogs(page, ...names) {
  const shown = () =>
    cards(page).evaluateAll((all) => all.map((card) => card.ariaLabel.split(',')[0]).sort());
  await expect.poll(shown).toEqual(names.toSorted());
}

/** Keeps scrolling while further pages load. */
export async function scrollListTo(page, top) {
  const scroll = () =>
    page.getByTestId('nearby-list').evaluate((list, wanted) => {
      list.scrollTop = wanted;
      return list.scrollTop;
    }, top);
  await expect.poll(scroll).toBe(top);
}

/** Gives `count` dogs, named "Dog 0" and up, to as few owners as may have them. */
export async function addPack(newUser, count, fields = async (_owner) => ({})) {
  for (let first = 0; first < count; first += 20) {
    const owner = await newUser(`Owner ${first / 20}`);
    for (let number = first; number < Math.min(count, first + 20); number++) {
      await owner.addDog({ name: `Dog ${number}`, ...(await fields(owner)) });
    }
  }
}

/** Holds back the requests that fit until the returned function is called. It waits for them. */
export async function holdRequests(page, fits) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const finished = [];
  await page.route(fits, async (route) => {
    finished.push(
      route
        .request()
        .response()
        .then((response) => response?.finished()),
    );
    await released;
    await route.continue();
  });
  return async () => {
    expect(finished).not.toEqual([]);
    release();
    await Promise.all(finished);
  };
}

/** Waits until the cards stand in this order. The list recycles them, so the page's order is none. */
export async function expectOrder(page, ...names) {
  const shown = () =>
    cards(page).evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((card) => card.ariaLabel.split(',')[0]),
    );
  await expect.poll(shown).toEqual(names);
}
