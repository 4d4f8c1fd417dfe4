import { profileApi } from '@dos/core/api/account/profile';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { z } from 'zod';
import { forgetAccount } from '@/hooks/account/forget-account';
import { cacheReply, keyOf } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';
import { createAccountStore } from '@/lib/storage/account-store';
import { account, server, signIn } from '@/test/phone';
import { expireSession, resumeSession } from './session-lifecycle';

const useNote = createAccountStore({
  name: 'note',
  schema: z.object({ version: z.literal(1), text: z.string() }),
  initial: { version: 1, text: '' },
});
/** Outside the contract, so that any reply may be stored for it. */
const readDog = { path: '/any-dog/:id' };
const dogInput = (id) => ({ params: { id } });
const cachedDog = (id) => queryClient.getQueryData(keyOf(readDog, dogInput(id)));

it('brings back cached replies and stores after a restart', async () => {
  await signIn();
  cacheReply(readDog, dogInput('rex'), { name: 'Rex' });
  useNote.setState({ text: 'draft' });
  await resumeSession();

  expect(cachedDog('rex')).toEqual({ name: 'Rex' });
  expect(useNote.getState().text).toBe('draft');
});

it("keeps an account's work through a 401, and from the next account", async () => {
  await signIn();
  cacheReply(readDog, dogInput('rex'), { name: 'Rex' });
  useNote.setState({ text: 'draft' });
  await expireSession();

  await signIn({ id: 'someone-else' });
  expect(cachedDog('rex')).toBeUndefined();
  expect(useNote.getState().text).toBe('');

  await expireSession();
  await signIn();
  expect(useNote.getState().text).toBe('draft');
});

it('leaves nothing on the phone after sign-out', async () => {
  await signIn();
  useNote.setState({ text: 'draft' });
  const clearPhotos = jest.spyOn(Image, 'clearDiskCache');
  await forgetAccount(account.id);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(clearPhotos).toHaveBeenCalled();
});

it('evicts the oldest replies when the cache is full', async () => {
  await signIn();
  for (const id of ['a', 'b', 'c']) cacheReply(readDog, dogInput(id), 'x'.repeat(900_000));
  await resumeSession();

  expect(['a', 'b', 'c'].filter(cachedDog)).toEqual(['b', 'c']);
});

it('never evicts the account that sign-in cached, once a screen has pinned it', async () => {
  await signIn();
  const queryKey = keyOf(profileApi.read);
  await queryClient.fetchQuery({ queryKey, queryFn: () => account, meta: { retention: 'always' } });
  for (const id of ['a', 'b', 'c']) cacheReply(readDog, dogInput(id), 'x'.repeat(900_000));
  await resumeSession();

  expect(queryClient.getQueryData(queryKey)).toEqual(account);
});

it('stores no reply that Android could not read back', async () => {
  await signIn();
  cacheReply(readDog, dogInput('huge'), '犬'.repeat(700_000));
  await resumeSession();

  expect(cachedDog('huge')).toBeUndefined();
});

it('sets aside a store that it cannot read', async () => {
  const key = `account/${account.id}/store/note`;
  await AsyncStorage.setItem(key, '{"version":2}');
  await signIn();
  useNote.setState({ text: 'new' });

  expect(await AsyncStorage.getItem(`${key}.unreadable`)).toBe('{"version":2}');
});

it('drops a reply that arrives after the account has changed', async () => {
  await signIn();
  server.on(profileApi.read, async () => {
    await signIn({ id: 'someone-else' });
    return account;
  });

  await expect(request(profileApi.read, {})).rejects.toMatchObject({ code: 'unauthenticated' });
});
