import { signInApi } from '@dos/core/api/account/sign-in';
import { safetyApi } from '@dos/core/api/safety';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, Button } from 'react-native';
import { useSafetyMenu } from '@/hooks/safety/use-safety';
import { navigationRef } from '@/lib/navigation-ref';
import { SettingsScreen } from '@/screens/account/SettingsScreen';
import { FakeRefusal } from '@/test/fake-server';
import { renderScreen, server, signIn } from '@/test/phone';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ReportScreen } from './ReportScreen';

const id = '00000000-0000-4000-8000-000000000002';
const person = { id, displayName: 'Owner B', avatarUrl: null };

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const answer = (text) =>
  act(async () => Alert.alert.mock.lastCall[2].find((button) => button.text === text).onPress());

let navigate;
beforeEach(async () => {
  jest.spyOn(Alert, 'alert');
  navigate = jest.spyOn(navigationRef, 'navigate').mockImplementation(() => {});
  await signIn();
});

function Blocker() {
  const [, block] = useSafetyMenu({ person, target: { type: 'dog', id } });
  return <Button title="Menu" onPress={block.onPress} />;
}

it.each([
  ['Block', []],
  ['Block and report', [['Report', { targetType: 'dog', targetId: id }]]],
])("blocks on the system alert's “%s”", async (choice, opened) => {
  server.on(safetyApi.block, undefined);
  renderScreen(Blocker);
  await press(/menu/i);
  await answer(choice);

  await screen.findByText('Owner B is blocked.');
  await waitFor(() => expect(navigate.mock.calls).toEqual(opened));
});

it('opens no report over a block that failed', async () => {
  server.on(safetyApi.block, new FakeRefusal('unavailable', 'Not now.'));
  renderScreen(Blocker);
  await press(/menu/i);
  await answer('Block and report');

  await screen.findByText('Not now.');
  expect(navigate).not.toHaveBeenCalled();
});

it('reports a deleted account from Blocked users, and says what unblocking it means', async () => {
  const deleted = { ...person, displayName: 'Deleted account', isDeleted: true };
  server.on(safetyApi.blocked, { items: [deleted], nextCursor: null });
  renderScreen(BlockedUsersScreen);

  await press('Report Deleted account');
  expect(navigate).toHaveBeenCalledWith('Report', { targetType: 'user', targetId: id });
  await press('Unblock Deleted account');
  expect(Alert.alert.mock.lastCall[1]).toMatch(/^If this number has signed up again/);
});

it('says what a report copies, and that the limit is reached, before anything is typed', async () => {
  server.on(safetyApi.reachedLimits, { reports: 'You can send 30 reports a day.' });
  renderScreen(ReportScreen, { targetType: 'conversation', targetId: id });

  await screen.findByText('You can send 30 reports a day.');
  expect(screen.getByText(/^A copy of the last 20 messages/)).toBeOnTheScreen();
});

it('signs out other devices only once it is confirmed', async () => {
  server.on(signInApi.signOutOthers, undefined);
  renderScreen(SettingsScreen);
  await press('Sign out other devices');
  await answer('Cancel');
  expect(server.requestsTo(signInApi.signOutOthers)).toEqual([]);

  await press('Sign out other devices');
  await answer('Sign out other devices');
  expect(await screen.findByText('Your other devices are signed out.')).toBeOnTheScreen();
});
