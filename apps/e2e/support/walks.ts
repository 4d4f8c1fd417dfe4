import { addDays, format } from 'date-fns';

export const dayFromNow = (days) => format(addDays(new Date(), days), 'yyyy-MM-dd');

/** A closed walk near its organiser, this time tomorrow. */
export function addWalk(organizer, fields = {}) {
  return organizer.call('POST', '/walks', {
    title: 'River loop',
    startAt: addDays(new Date(), 1).toISOString(),
    durationMin: 45,
    areaLat: organizer.at.lat + 0.001937,
    areaLng: organizer.at.lng + 0.003158,
    areaLabel: 'By the green gate',
    isOpen: false,
    ...fields,
  });
}

export async function fillNewWalk(page, { title, date }) {
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Date').fill(date);
  await page.getByLabel('Time').fill('10:30');
  await pickMeetingPlace(page);
}

export async function pickMeetingPlace(page) {
  await page.getByRole('button', { name: /^Meeting area/ }).click();
  await page.getByRole('dialog').getByRole('group').first().click();
  await page.getByRole('button', { name: 'Meet here' }).click();
  await page.getByLabel('Meeting point').fill('By the north gate');
}
