import { mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { placeLabel } from '@dos/core/api/places';
import { approximate, cellCentre, cellOf } from '@dos/core/places/grid';
import { TILE_SQUARES, toWorld } from '@dos/core/places/mercator';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { gazetteer } from './gazetteer';
import { loadTables } from './load-tables';

describe('search', () => {
  it.each([
    ['Munich', 'Munich, Bavaria, Germany'],
    ['München', 'Munich, Bavaria, Germany'],
    ['Mu\u0308nchen', 'Munich, Bavaria, Germany'],
    ['  MUENCHEN ', 'Munich, Bavaria, Germany'],
    ['80331 München', 'Munich, Bavaria, Germany'],
    ['munchen deutschland', 'Munich, Bavaria, Germany'],
    ['Springfield, IL', 'Springfield, Illinois, United States'],
    ['springfield illinois usa', 'Springfield, Illinois, United States'],
    ['oxford uk', 'Oxford, England, United Kingdom'],
    ['oxford, missi', 'Oxford, Mississippi, United States'],
    ['london', 'London, England, United Kingdom'],
    ['London, ON', 'London, Ontario, Canada'],
    ['bath', 'Bath, England, United Kingdom'],
    ['saint louis', 'St. Louis, Missouri, United States'],
    ['stu', 'Stuttgart, Baden-Wurttemberg, Germany'],
    ['san fr', 'San Francisco, California, United States'],
    ['nyc', 'New York City, New York, United States'],
    ['lodz', 'Łódź, Łódź Voivodeship, Poland'],
    ['Москва', 'Moscow, Russia'],
    ['東京', 'Tokyo, Japan'],
  ])('puts the right place first for %j', async (query, label) => {
    const [first] = await gazetteer.search(query);
    expect(placeLabel(first)).toBe(label);
  });

  it.each(['', ' , ', 'qqzzxx', 'oxford japan', '\t=\n'])('finds nothing for %j', async (query) => {
    expect(await gazetteer.search(query)).toEqual([]);
  });

  it('lists each place once, whatever is typed', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 4 }), async (query) => {
        const found = (await gazetteer.search(query)).map((place) => JSON.stringify(place));
        expect(new Set(found).size).toBe(found.length);
      }),
      { seed: 1 },
    );
  });
});

describe('nearest', () => {
  it.each(['Berlin', 'London', 'Oxford', 'Unterföhring', 'Hoboken', 'Kreuzberg', 'Suva'])(
    'gives %s back after it was chosen by name',
    async (name) => {
      const [town] = await gazetteer.search(name);
      const stored = approximate(town, { lat: 0.002, lng: -0.0015 });
      expect((await gazetteer.nearest(stored)).name).toBe(name);
    },
  );

  it('names the wilderness after its own town, not a far-off city', async () => {
    expect((await gazetteer.nearest({ lat: 79, lng: 14 })).name).toBe('Longyearbyen');
  });

  it('is the same everywhere in a cell', async () => {
    const around = (centre) => fc.double({ min: centre - 0.3, max: centre + 0.3, noNaN: true });
    await fc.assert(
      fc.asyncProperty(fc.record({ lat: around(51.5), lng: around(-0.12) }), async (position) => {
        const centre = cellCentre(cellOf(position));
        expect(await gazetteer.nearest(position)).toEqual(await gazetteer.nearest(centre));
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('tile', () => {
  it('holds the main towns within its bounds and marks their squares as settled', async () => {
    const tile = { zoom: 6, x: 31, y: 21 };
    const { towns, settled } = await gazetteer.tile(tile);
    expect(towns[0].name).toBe('London');
    expect(towns.map(({ name }) => name)).toContain('Bristol');
    for (const town of towns) {
      const { x, y } = toWorld(town);
      const column = Math.floor((x * 64 - tile.x) * TILE_SQUARES);
      const row = Math.floor((y * 64 - tile.y) * TILE_SQUARES);
      const covers = ([runRow, first, length]) =>
        runRow === row && column >= first && column < first + length;
      expect(settled.some(covers)).toBe(true);
    }
  });

  it('is empty at sea', async () => {
    expect(await gazetteer.tile({ zoom: 8, x: 100, y: 110 })).toEqual({ towns: [], settled: [] });
  });
});

describe('the cache on disk', () => {
  it('is whole after two builds at once, and is rebuilt when damaged', async () => {
    const dir = await mkdtemp(join(tmpdir(), 'gazetteer-'));
    onTestFinished(() => rm(dir, { recursive: true }));

    const [built] = await Promise.all([loadTables(dir), loadTables(dir)]);
    const files = await readdir(dir);
    expect(files).toHaveLength(1);
    expect((await loadTables(dir)).names.equals(built.names)).toBe(true);

    const path = join(dir, files[0]);
    const whole = await readFile(path);
    await writeFile(path, whole.subarray(0, whole.length / 2));
    expect((await loadTables(dir)).names.equals(built.names)).toBe(true);
    expect((await readFile(path)).length).toBeGreaterThan(whole.length * 0.9);
  });
});
