import { accountDataApi } from '@dos/core/api/account/data';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { shelfPrefix } from '@/lib/storage/account-rows';
import { expireSession } from '@/stores/account/session-lifecycle';
import { FakeRefusal } from '@/test/fake-server';
import { account, renderScreen, server, signIn } from '@/test/phone';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const DRAFT = `${shelfPrefix(account.id, 'store')}draft`;

async function confirmDeletion(answer) {
  await signIn();
  await AsyncStorage.setItem(DRAFT, '{}');
  const coCarers = [{ id: 'b', displayName: 'Owner B', avatarUrl: null }];
  server.on(accountDataApi.dogsAtStake, {
    items: [{ id: 'rex', name: 'Rex', coCarers }],
    nextCursor: null,
  });
  server.on(accountDataApi.remove, answer);
  renderScreen(DeleteAccountScreen);
  await screen.findByRole('button', { name: 'Rex, Owner B' });
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE ');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Delete my account' })));
}

it('erases the phone even when the socket ends the session before the reply arrives', async () => {
  await confirmDeletion(expireSession);
  await screen.findByText('Your account has been deleted.');
  expect(await AsyncStorage.getItem(DRAFT)).toBeNull();
});

it('claims and erases nothing when the session had expired', async () => {
  await confirmDeletion(new FakeRefusal('unauthenticated', 'Sign in to continue.'));
  await screen.findByText('Sign in to continue.');
  expect(await AsyncStorage.getItem(DRAFT)).toBe('{}');
});
