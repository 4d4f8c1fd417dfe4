import { dogsApi } from '@dos/core/api/dogs';
import { healthApi } from '@dos/core/api/health';
import { toggleTemperament } from '@dos/core/dogs/temperament';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ConflictSheet } from '@/components/saving/ConflictSheet';
import { useDogEditor } from '@/hooks/dogs/use-dog-editor';
import { useDogProfile } from '@/hooks/dogs/use-dogs';
import { useHealthRecord } from '@/hooks/health/use-health-record';
import { useHealthUpkeep } from '@/hooks/health/use-health-upkeep';
import { refresh } from '@/lib/api/cache';
import { noteReachability } from '@/lib/api/connection';
import { writeSecret } from '@/lib/storage/secrets';
import { HealthEntryScreen } from '@/screens/health/HealthEntryScreen';
import { resumeSession } from '@/stores/account/session-lifecycle';
import { useHealthQueue } from '@/stores/health/queue';
import { useSaves } from '@/stores/saving/saves';
import { FakeRefusal, LostReply, patch } from '@/test/fake-server';
import { entryOf, rex, serveRecord } from '@/test/health';
import { renderScreen, server } from '@/test/phone';
import { useSavingUpkeep } from './use-saving-upkeep';

// Two carers edit one dog and one health entry at random. The phones take turns in one process, each
// on its own stored rows, so every change of phone is also a restart.

const SEEDS = [1, 2, 3, 4];
const STEPS = 40;
const TAGS = ['calm', 'energetic', 'fetch', 'swim'];
const ENTRY_LABELS = { vet: 'Vet', product: 'Product' };
const FATES = ['arrives', 'arrives', 'reply lost', 'request lost', 'cut by a restart'];

function play(seed) {
  let state = seed * 7919;
  const any = (items) => items[(state = (state * 48271) % 2147483647) % items.length];
  const dog = { ...rex, temperament: [] };
  const entry = entryOf('jab');
  const { answers } = serveRecord(entry);
  const phones = ['a', 'b'].map((id) => ({ id, seen: new Set(['Rex', '', null]), typed: {} }));
  const [everSaved, faults, spentEdits, hanging] = [new Set(), [], new Set(), []];
  const app = { editor: undefined, record: undefined, reopenEntry: undefined };
  let [phone, isRough, count] = [phones[0], true, 0];

  const valuesOnServer = () => [dog.name, dog.notes, ...dog.temperament, entry.vet, entry.product];

  /** Applies a write, or not, and notes any value that it replaced unseen. */
  function overNetwork(write) {
    const fate = isRough ? any(FATES) : 'arrives';
    if (fate === 'request lost') throw new TypeError('Network request failed');
    const before = valuesOnServer();
    const reply = write();
    const after = valuesOnServer();
    faults.push(...before.filter((value) => !after.includes(value) && !phone.seen.has(value)));
    after.forEach((value) => everSaved.add(value));
    const loss = reply instanceof FakeRefusal ? new TypeError() : new LostReply();
    if (fate === 'reply lost') throw loss;
    if (fate === 'arrives') return reply;
    return new Promise((_, reject) => hanging.push(() => reject(loss)));
  }
  server.on(dogsApi.read, () => dog);
  server.on(dogsApi.mine, () => ({ items: [dog], nextCursor: null }));
  server.on(dogsApi.update, ({ body }) =>
    overNetwork(() => patch(dog, body, undefined, dogsApi.update.body)),
  );
  server.on(healthApi.update, (request) =>
    overNetwork(() => {
      const { editId } = request.body;
      const reply = answers.update(spentEdits.has(editId) ? { ...request, body: {} } : request);
      if (!(reply instanceof FakeRefusal)) spentEdits.add(editId);
      return reply;
    }),
  );

  function Editor({ dog: shown }) {
    const editor = useDogEditor({ id: rex.id, dog: shown, onSaved() {} });
    Object.assign(app, { editor });
    return editor.choice ? <ConflictSheet {...editor.choice} /> : null;
  }
  function Phone(props) {
    useSavingUpkeep();
    useHealthUpkeep();
    const { data } = useDogProfile(rex.id);
    const [visit, setVisit] = useState(0);
    Object.assign(app, { record: useHealthRecord(rex.id), reopenEntry: () => setVisit(visit + 1) });
    return (
      <>
        {data && <Editor dog={data} />}
        <HealthEntryScreen key={visit} {...props} />
      </>
    );
  }

  const settle = () => act(() => jest.advanceTimersByTimeAsync(50));
  const entryField = (field) => screen.getByLabelText(ENTRY_LABELS[field]);
  const onScreen = () => [
    ...[app.editor.values.name, app.editor.values.notes, ...app.editor.values.temperament],
    ...Object.keys(ENTRY_LABELS).map((field) => entryField(field).props.value),
  ];

  async function pickUp(next) {
    if (app.editor) screen.unmount();
    for (const { id } of [phones.find((other) => other !== next), next]) {
      await writeSecret('session', JSON.stringify({ token: id, userId: id }));
      await resumeSession();
      if (id !== phone.id) hanging.splice(0).forEach((cut) => cut());
      await settle();
    }
    phone = next;
    noteReachability(true);
    renderScreen(Phone, { dogId: rex.id, type: entry.type, entryId: entry.id });
    await settle();
  }

  /** Answers the chooser, if it is open. Giving way is knowing that one's own value goes. */
  async function choose() {
    const [mine, theirs] = ['Yours', 'Saved now'].map((side) =>
      screen.queryAllByRole('radio', { name: new RegExp(`^${side}, `) }),
    );
    if (mine.length === 0) return false;
    const words = (option) => option.props.accessibilityLabel.replace(/^[^,]*, /, '');
    for (const [index, option] of theirs.entries()) {
      const isAboutTags = !/^(Nothing|Rex|[ab]\d+)$/.test(words(option));
      (isAboutTags ? TAGS : [words(option)]).forEach((value) => phone.seen.add(value));
      const givesWay = any([true, false]);
      for (const [field, value] of Object.entries(phone.typed)) {
        const isOffered = isAboutTags ? TAGS.includes(field) : value === words(mine[index]);
        if (givesWay && isOffered) delete phone.typed[field];
      }
      fireEvent.press(givesWay ? option : mine[index]);
      await settle();
    }
    fireEvent.press(screen.getByRole('button', { name: /^Save (this|these) choices?$/ }));
    await settle();
    return true;
  }

  async function saveDog() {
    act(() => app.editor.save());
    await settle();
    while (await choose());
  }

  async function saveEntry() {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await settle();
    while (await choose());
    act(() => app.reopenEntry());
  }

  const moves = [
    function typeInDog() {
      const field = any(['name', 'notes']);
      act(() => app.editor.edit({ [field]: (phone.typed[field] = phone.id + ++count) }));
    },
    function toggleTag() {
      const [tag, was] = [any(TAGS), app.editor.values.temperament];
      const temperament = toggleTemperament(was, tag);
      for (const off of was.filter((it) => !temperament.includes(it))) delete phone.typed[off];
      if (temperament.includes(tag)) phone.typed[tag] = tag;
      act(() => app.editor.edit({ temperament }));
    },
    async function editEntry() {
      const field = any(Object.keys(ENTRY_LABELS));
      fireEvent.changeText(entryField(field), (phone.typed[field] = phone.id + ++count));
      await saveEntry();
    },
    saveDog,
    saveDog,
    () => act(async () => noteReachability(true)),
    () => act(async () => void refresh(dogsApi.read, healthApi.list)),
    () => pickUp(any(phones)),
    () => pickUp(any(phones)),
  ];

  function expectNothingLost() {
    const shown = onScreen();
    shown.forEach((value) => phone.seen.add(value));
    const lost = Object.values(phone.typed).filter(
      (it) => !shown.includes(it) && !everSaved.has(it),
    );
    expect({ lost, replacedUnseen: faults }).toEqual({ lost: [], replacedUnseen: [] });
  }

  return (async () => {
    await pickUp(phones[0]);
    for (let step = 0; step < STEPS; step++) {
      expectNothingLost();
      await any(moves)();
      await settle();
    }

    isRough = false;
    for (const each of phones) {
      await pickUp(each);
      expectNothingLost();
      await saveDog();
      await saveEntry();
      await settle();
      expectNothingLost();
    }
    for (const each of phones) {
      await pickUp(each);
      await act(async () => void refresh(dogsApi.read, healthApi.list));
      await settle();
      expect(onScreen()).toEqual(valuesOnServer().map((value) => value ?? ''));
      expect([useSaves.getState().saves, useHealthQueue.getState().edits]).toEqual([[], []]);
      expect(app.editor.hasDraft).toBe(false);
    }
    expect(dog.temperament).not.toEqual(expect.arrayContaining(['calm', 'energetic']));
  })();
}

beforeEach(() => void jest.useFakeTimers({ advanceTimers: false }));
afterEach(() => void jest.useRealTimers());

it.each(SEEDS)('loses no value and ends with both phones equal to the server (seed %i)', play);
