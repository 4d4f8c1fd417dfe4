import { z } from 'zod';
import { readState } from './stored-state';

const shape = {
  schema: z.object({
    version: z.literal(3),
    notes: z.array(z.object({ text: z.string(), colour: z.string().optional() })),
    sort: z.enum(['old', 'new']),
  }),
  initial: { version: 3, notes: [], sort: 'new' },
  migrations: {
    1: ({ note }) => ({ notes: [note] }),
    2: ({ notes }) => ({ notes: notes.map((text) => ({ text })) }),
  },
};
const read = (stored) => readState(shape, JSON.stringify(stored));

it.each([
  { version: 1, note: 'Hi' },
  { version: 2, notes: ['Hi'] },
  { version: 3, notes: [{ text: 'Hi' }] },
])('brings version $version up to date', (stored) => {
  const state = { version: 3, notes: [{ text: 'Hi' }], sort: 'new' };
  expect(read(stored)).toEqual({ state, isWhole: true });
});

it('leaves out only the parts that are damaged', () => {
  const notes = [{ text: 'A' }, { text: 7 }, null, { text: 'B', colour: 7 }];
  expect(read({ version: 3, notes, sort: 'sideways' })).toEqual({
    state: { version: 3, notes: [{ text: 'A' }, { text: 'B' }], sort: 'new' },
    isWhole: false,
  });
});

it.each(['', '{"version":3,"no', 'null', '7', '[]', '{"version":4}', '{"version":2,"notes":7}'])(
  'starts afresh from %j',
  (json) => expect(readState(shape, json)).toEqual({ state: shape.initial, isWhole: false }),
);
