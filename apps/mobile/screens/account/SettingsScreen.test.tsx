import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Alert, Switch } from 'react-native';
import { usePushPermission } from '@/hooks/inbox/use-push';
import { useSession } from '@/stores/account/session';
import { useHealthQueue } from '@/stores/health/queue';
import { useSaves } from '@/stores/saving/saves';
import { renderScreen, server, signIn } from '@/test/phone';
import { SettingsScreen } from './SettingsScreen';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => signIn());

it('warns of unsynced edits and saves, and then signs out offline and erases them', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const answer = (text) =>
    act(async () => alert.mock.lastCall[2].find((button) => button.text === text).onPress());
  useHealthQueue.setState({ edits: [{ id: 'one' }, { id: 'two' }] });
  const stages = ['waiting', 'sent', 'withdrawn', 'failed'];
  useSaves.setState({ saves: stages.map((stage) => ({ id: stage, stage })) });
  server.isOffline = true;
  renderScreen(SettingsScreen);

  press('Sign out');
  expect(alert.mock.lastCall[0]).toBe('5 changes have not synced');
  await answer('Cancel');
  expect(useHealthQueue.getState().edits).toHaveLength(2);

  press('Sign out');
  await answer('Sign out anyway');
  expect(useSession.getState().session).toBeNull();
  await act(() => signIn());
  expect(useHealthQueue.getState().edits).toEqual([]);
});

it('moves a switch back when the change cannot be saved', async () => {
  server.isOffline = true;
  renderScreen(SettingsScreen);
  const walks = () =>
    screen.UNSAFE_getAllByType(Switch).find(({ props }) => props.accessibilityLabel === 'Walks');
  fireEvent(walks(), 'valueChange', false);

  await screen.findByText("You're offline");
  await waitFor(() => expect(walks().props.value).toBe(true));
});

it("asks for the system's permission, or leads to its settings once it is denied", async () => {
  usePushPermission.setState('undetermined', true);
  renderScreen(SettingsScreen);
  press('Allow');
  await screen.findByText(/^Your phone allows notifications/);

  act(() => usePushPermission.setState('denied', true));
  press('Settings');
  expect(openSettings).toHaveBeenCalled();
});
