import { expect, it } from 'vitest';
import { BURST, createPacer } from './pacer';

it('serves one burst at once and spaces the rest, however long the caller has rested', () => {
  const msToWait = createPacer();
  const waitsAt = (nowMs, count) =>
    Array.from({ length: count }, () => msToWait('busy', 10, nowMs));
  const burstThenSpaced = [...Array(BURST).fill(0), 10, 20];

  expect(waitsAt(0, BURST + 2)).toEqual(burstThenSpaced);
  expect(msToWait('another', 10, 0)).toBe(0);
  expect(waitsAt(40, 3)).toEqual([0, 0, 10]);
  expect(waitsAt(9000, BURST + 2)).toEqual(burstThenSpaced);
});
