/* eslint-disable @typescript-eslint/no-require-imports -- Mock factories run before imports. */
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { App } from './App';
import { queryClient } from './lib/api/query-client';
import * as accountStore from './lib/storage/account-store';
import { navigationRef } from './lib/navigation-ref';
import { useSession } from './stores/account/session';
import { resumeSession } from './stores/account/session-lifecycle';
import { device, documentFiles } from './test/fake-photos';
import { server } from './test/phone';

jest.mock('expo-file-system', () => require('./test/fake-photos').fileSystem);
// The real stores, listed by name as they are made.
jest.mock('./lib/storage/account-store', () => {
  const actual = jest.requireActual('./lib/storage/account-store');
  const byName = {};
  const createAccountStore = (shape) => (byName[shape.name] = actual.createAccountStore(shape));
  return { ...actual, createAccountStore, byName };
});

const RELEASED = join(__dirname, 'test', 'released');
const FORMATS = readdirSync(RELEASED).filter((name) => name.startsWith('format-'));

const storeState = (name) => Reflect.get(accountStore, 'byName')[name]?.getState();

function valuesIn(state) {
  return typeof state === 'object' && state ? Object.values(state).flatMap(valuesIn) : [state];
}

describe.each(FORMATS)('%s', (format) => {
  const phone = JSON.parse(readFileSync(join(RELEASED, format, 'phone.json'), 'utf8'));
  const session = JSON.parse(phone.keychain.session);
  const rowsOn = (shelf) =>
    Object.entries(phone.rows)
      .filter(([key]) => key.split('/')[2] === shelf)
      .map(([key, json]) => ({ key, name: key.split('/')[3], json, stored: JSON.parse(json) }));
  const [stores, cache] = [rowsOn('store'), rowsOn('cache')];
  const storeNamed = (wanted) => stores.find(({ name }) => name === wanted);

  async function install(changedRows = {}, keychain = phone.keychain) {
    server.isOffline = true;
    await AsyncStorage.multiSet(Object.entries({ ...phone.rows, ...changedRows }));
    for (const [key, value] of Object.entries(keychain)) await SecureStore.setItemAsync(key, value);
    for (const uri of phone.files) device.disk.set(uri, { bytes: [] });
  }

  /** A migration may rearrange a store, but must keep each of its values. */
  function expectStoresWhole(rows) {
    for (const { name, stored } of rows) {
      const { version, ...content } = stored;
      const state = storeState(name);
      if (state?.version === version) expect({ [name]: state }).toMatchObject({ [name]: content });
      else expect(valuesIn(state)).toEqual(expect.arrayContaining(valuesIn(content)));
    }
  }

  /** If this fails after a reply gained a field, give that field a `.default()` in the contract. */
  function expectCacheWhole(rows) {
    for (const { key, stored } of rows) {
      const data = queryClient.getQueryData(stored.queryKey);
      expect({ [key]: data }).toMatchObject({ [key]: stored.data });
    }
  }

  it('opens the session, every store and every cached reply', async () => {
    await install();
    await resumeSession();

    expect(useSession.getState().session).toMatchObject(session);
    expect(stores).not.toEqual([]);
    expectStoresWhole(stores);
    expect(cache).not.toEqual([]);
    expectCacheWhole(cache);
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(
      expect.stringMatching(/unreadable$/),
    );
  });

  it('starts offline and shows unsaved work, with its photos kept', async () => {
    const { newDogId, drafts } = storeNamed('dog-drafts').stored;
    const [[conversationId, message]] = Object.entries(storeNamed('chat-drafts').stored.drafts);
    const added = storeNamed('health-queue').stored.edits.find(({ kind }) => kind === 'add');
    const open = (...route) => act(async () => navigationRef.navigate(...route));
    await install();
    render(<App />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));

    await open('Health', { dogId: added.dogId });
    expect(await screen.findAllByText(new RegExp(added.entry.title))).not.toEqual([]);
    await open('Thread', { conversationId });
    expect(await screen.findByDisplayValue(message.text)).toBeOnTheScreen();
    await open('DogEditor');
    expect(await screen.findByDisplayValue(drafts[newDogId].edits.name)).toBeOnTheScreen();
    expect(documentFiles()).toEqual(phone.files);
  });

  const DAMAGE = {
    'cut off': ({ json }) => json.slice(0, -9),
    null: () => 'null',
    'of the wrong shape': ({ stored }) => {
      const isKept = (field) => ['version', 'queryKey', 'updatedAt', 'isPinned'].includes(field);
      const fields = Object.entries(stored).map(([field, value]) => [
        field,
        isKept(field) ? value : [[7]],
      ]);
      return JSON.stringify(Object.fromEntries(fields));
    },
  };

  describe.each(Object.entries(DAMAGE))('with a row that is %s', (_, damage) => {
    it.each(stores)('keeps a copy of $name, and all the rest', async (row) => {
      await install({ [row.key]: damage(row) });
      await resumeSession();

      expect(useSession.getState().session).toMatchObject(session);
      expect(await AsyncStorage.getItem(`${row.key}.unreadable`)).toBe(damage(row));
      expectStoresWhole(stores.filter((other) => other !== row));
      expectCacheWhole(cache);
    });

    it('drops any one cached reply, and keeps all the rest', async () => {
      for (const row of cache) {
        await install({ [row.key]: damage(row) });
        await resumeSession();

        expect(queryClient.getQueryData(row.stored.queryKey)).toBeUndefined();
        expect(await AsyncStorage.getItem(row.key)).toBeNull();
        expectCacheWhole(cache.filter((other) => other !== row));
        expectStoresWhole(stores);
      }
    });
  });

  it.each(['{"token":', '{"token":7}'])(
    'signs out on the token %s, and keeps the work',
    async (json) => {
      await install({}, { session: json });
      await resumeSession();

      expect(useSession.getState()).toMatchObject({ session: null, isResuming: false });
      for (const row of stores) expect(await AsyncStorage.getItem(row.key)).toBe(row.json);
    },
  );
});
