import { parseStored } from './json';
import { joinRows, splitIntoRows } from './row-parts';

const read = (rows) => joinRows(new Map(rows)).map(({ json }) => parseStored(json));
const rowsOf = (text) => splitIntoRows('record', JSON.stringify(text));

it.each(['犬', '🐕'])('keeps each part of a text of %s whole and under 2 MB', (letter) => {
  const text = letter.repeat(700_000);
  const asBytes = rowsOf(text).map(([key, value]) => [key, Buffer.from(value)]);

  expect(asBytes.filter(([, bytes]) => bytes.length > 1_900_000)).toHaveLength(0);
  expect(read(asBytes.reverse().map(([key, bytes]) => [key, String(bytes)]))[0] === text).toBe(
    true,
  );
});

it('reads nothing from a write that was interrupted', () => {
  const [[, olderEnd], [newerStart]] = ['a', 'b'].map((letter) => rowsOf(letter.repeat(700_000)));
  for (const rows of [[newerStart, olderEnd], [newerStart], [olderEnd]]) {
    expect(read(rows)).toEqual([undefined]);
  }
});
