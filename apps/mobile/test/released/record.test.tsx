/* eslint-disable @typescript-eslint/no-require-imports -- Mock factories run before imports. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { queryClient } from '@/lib/api/query-client';
import { queueAdd, queueChange, queueDelete } from '@/hooks/health/edits';
import { photoFiles } from '@/lib/device/images/files';
import { newPhotoKey } from '@/stores/photos/keys';
import { beginSession } from '@/stores/account/session-lifecycle';
import { navigationRef } from '@/lib/navigation-ref';
import { beginAttempt, editDraft as editChatDraft } from '@/stores/chat/drafts';
import { editDraft as editDogDraft } from '@/stores/dogs/drafts';
import { updateHealthQueue } from '@/stores/health/queue';
import { setFilters, setRadius } from '@/stores/nearby/search';
import { noteUpload } from '@/stores/photos/uploads';
import { useReminderLog } from '@/stores/health/reminder-log';
import { device, documentFiles } from '../fake-photos';
import '../phone';

jest.mock('expo-file-system', () => require('../fake-photos').fileSystem);

// Writes a new format's folder, after the server's. On the commit that is released, run:
//   RECORD_FORMAT=format-2 npm run test:mobile -- released/record
const format = Platform.OS === 'ios' && process.env.RECORD_FORMAT;
const NEW_DOG = '00000000-0000-4000-8000-0000000000d0';

async function browse(replies) {
  globalThis.fetch = async (address, { method }) => {
    const reply = method === 'GET' ? replies[new URL(address).pathname] : undefined;
    if (!reply) throw new TypeError('Network request failed');
    return { status: 200, text: async () => JSON.stringify(reply) };
  };
  const firstOf = (url) => replies[url].items[0].id;
  const dogId = replies['/me/deletion'].items[0].id;
  const businessId = firstOf('/me/businesses');
  // Loaded here, so that a run which skips this test does not pay for the whole app.
  const { App } = require('@/App');
  const { unmount } = render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  for (const route of [
    ...['Walks', 'Businesses', 'Chats', 'Me'].map((screen) => ['Tabs', { screen }]),
    ...['Favourites', 'Friends', 'Inbox', 'BlockedUsers', 'BusinessConsole'].map((name) => [name]),
    ...['Dog', 'Health', 'Carers'].map((name) => [name, { dogId }]),
    ...['Listing', 'ListingConsole', 'Announcements'].map((name) => [name, { businessId }]),
    ['Thread', { conversationId: firstOf('/conversations') }],
    ['Walk', { walkId: firstOf('/walks') }],
  ]) {
    await act(async () => navigationRef.navigate(...route));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  }
  unmount();
  return replies[`/dogs/${dogId}`];
}

async function keepPhoto(userId) {
  const key = newPhotoKey(userId);
  device.disk.set('file:///cache/photo', { shows: key });
  await photoFiles.keep(key, 'file:///cache/photo');
  return key;
}

async function leaveWorkUnsaved(replies, dog) {
  const photoKeys = [await keepPhoto(dog.ownerId), await keepPhoto(dog.ownerId)];
  const uploadedUrl = replies['/me'].avatarUrl;
  noteUpload(photoKeys[0], uploadedUrl);
  editDogDraft(NEW_DOG, undefined, () => ({
    ...{ name: 'Zoë', breed: 'other', breedOther: 'Farm dog', isMix: true, isHidden: true },
    ...{ isBirthDateEstimated: true, exactBirthDate: '2025-1', sex: 'female', chosenSize: 'L' },
    estimate: { amount: '2', unit: 'years', birthDate: '2025-01-10' },
    ...{ temperament: ['playful'], notes: 'Says "woof"\n🐕', photoKeys },
    focalPoints: { [photoKeys[0]]: { x: 0.25, y: 0.75 } },
  }));
  const added = await keepPhoto(dog.ownerId);
  editDogDraft(dog.id, dog, () => ({ name: 'Renamed', photoKeys: [added, ...dog.photoUrls] }));

  const conversationId = replies['/conversations'].items[0].id;
  editChatDraft(conversationId, { text: 'On my way', photoUrl: uploadedUrl });
  beginAttempt(conversationId);
  editChatDraft(conversationId, { text: 'On my way, with a ball' });

  const entries = replies[`/dogs/${dog.id}/health`].items.map(
    ({ dogId: _dog, createdBy: _author, ...content }) => content,
  );
  const [visit, vaccination, insurance] = ['visit', 'vaccination', 'insurance'].map((wanted) =>
    entries.find(({ type }) => type === wanted),
  );
  queueChange(dog.id, insurance, { ...insurance, policyNo: '008' });
  updateHealthQueue(([edit]) => [{ ...edit, problem: 'This entry was deleted.' }]);
  queueAdd(dog.id, { ...vaccination, id: NEW_DOG.replace('d0', 'e0'), title: 'Booster' });
  queueChange(dog.id, vaccination, { ...vaccination, notes: 'Right shoulder' });
  queueDelete(dog.id, visit);

  setRadius(10);
  setFilters({
    ...{ breed: ['beagle'], size: ['S', 'M'], ageBand: ['adult'] },
    ...{ sex: 'male', temperament: ['playful'] },
  });
  const [scheduledId] = Object.keys(useReminderLog.getState().scheduled);
  const raisedId = scheduledId.replace('2029', '2026');
  useReminderLog.setState({ raised: { [raisedId]: 1e12 }, unshown: [raisedId], seen: [raisedId] });
}

(format ? it : it.skip)(
  'records what this release stores on the phone',
  async () => {
    const recording = join(__dirname, '../../../api/test/released', format, 'replies.json');
    const [{ token, replies }] = JSON.parse(readFileSync(recording, 'utf8')).accounts;
    await beginSession(token, replies['/me']);
    await leaveWorkUnsaved(replies, await browse(replies));

    const phone = {
      keychain: Object.fromEntries(Reflect.get(SecureStore, 'keychain')),
      rows: Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
      files: documentFiles(),
    };
    mkdirSync(join(__dirname, format));
    writeFileSync(join(__dirname, format, 'phone.json'), JSON.stringify(phone, null, 2));
  },
  180_000,
);
