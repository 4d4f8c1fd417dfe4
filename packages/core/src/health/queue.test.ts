import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BLANK_DETAILS } from '../api/health';
import { applyEdits, changesOf, withAccepted, withEdit, withRefused } from './queue';

const rabies = { ...BLANK_DETAILS, id: 'a', type: 'visit', date: '2026-03-01', title: 'Rabies' };

let serial = 0;
const edit = (kind, changes = {}, entry = rabies) => ({
  id: `edit-${serial++}`,
  kind,
  dogId: 'dog',
  entry: { ...entry, ...changes },
  fields: Object.keys(changes),
});

it("lays only the changed fields over another carer's newer copy", () => {
  const mine = edit('change', { notes: 'Mine' });
  expect(changesOf(mine)).toEqual({ notes: 'Mine' });
  expect(applyEdits([{ ...rabies, vet: 'Theirs' }], [mine])).toEqual([
    { ...rabies, vet: 'Theirs', notes: 'Mine', isPending: true },
  ]);
});

it('shows an add once when it has landed but is not yet acknowledged', () => {
  expect(applyEdits([rabies], [edit('add')])).toHaveLength(1);
});

it('leaves only the delete of an entry that was added, changed and deleted', () => {
  const other = edit('add', {}, { ...rabies, id: 'b' });
  const edits = [edit('add'), other, edit('change', { title: 'Lepto' }), edit('delete')];
  const queue = edits.reduce(withEdit, []);
  expect(queue).toEqual([other, edits[3]]);
  expect(applyEdits([rabies], queue).map(({ id }) => id)).toEqual(['b']);
});

it('keeps the text of a refused edit whose entry is gone', () => {
  const refused = edit('change', { notes: 'Mine' });
  expect(applyEdits([], withRefused([refused], refused.id, 'Gone'))).toEqual([
    { ...rabies, notes: 'Mine', problem: 'Gone' },
  ]);
});

it('lets an accepted edit overrule the same fields of an earlier refused one', () => {
  const refused = { ...edit('change', { date: '2030-01-01', notes: 'Mine' }), problem: 'No' };
  const [date, notes] = [edit('change', { date: '2026-04-01' }), edit('change', { notes: 'New' })];
  const queue = withAccepted([refused, date, notes], date);

  expect(queue.map(changesOf)).toEqual([{ notes: 'Mine' }, { notes: 'New' }]);
  expect(withAccepted(queue, notes)).toEqual([]);
});

it('shows the same entries however much of the queue has gone through', () => {
  const step = fc.tuple(
    fc.constantFrom('a', 'b', 'c'),
    fc.constantFrom('title', 'notes', 'delete'),
    fc.string(),
  );
  const content = (entries) =>
    Object.fromEntries(entries.map(({ id, title, notes }) => [id, { title, notes }]));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let [saved, queue] = [[rabies], []];
      for (const [id, field, value] of steps) {
        const entry = applyEdits(saved, queue).find((shown) => shown.id === id);
        const change = field === 'delete' ? ['delete', {}] : ['change', { [field]: value }];
        if (entry) queue = withEdit(queue, edit(...change, entry));
        else if (!queue.some((queued) => queued.entry.id === id)) {
          queue = withEdit(queue, edit('add', {}, { ...rabies, id }));
        }
      }
      const promised = content(applyEdits(saved, queue));
      for (const next of queue) {
        [saved, queue] = [applyEdits(saved, [next]), withAccepted(queue, next)];
        expect(content(applyEdits(saved, queue))).toEqual(promised);
      }
    }),
    { seed: 6 },
  );
});
