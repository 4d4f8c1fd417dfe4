import { walksApi } from '@dos/core/api/walks';
import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { serveBusyAccount, walk } from '@/test/busy-account';
import { pageOf } from '@/test/neighbours';
import { renderScreen, server, signIn } from '@/test/phone';
import { WalkOverviewScreen } from './WalkOverviewScreen';
import { WalksScreen } from './WalksScreen';

beforeEach(async () => {
  await signIn();
  serveBusyAccount();
});

function openWalk(changes) {
  server.on(walksApi.read, { ...walk, ...changes });
  renderScreen(WalkOverviewScreen, { walkId: walk.id });
  return screen.findByRole('button', { name: /^North gate/ });
}

it.each(['cancelled', 'done'])('says of nobody that they are going once %s', async (status) => {
  await openWalk({ status });
  expect(screen.queryAllByText(/going/i)).toEqual([]);
  expect(screen.getAllByText('Had joined')).toHaveLength(2);
});

it("opens the meeting point in the phone's maps, with its name as text", async () => {
  fireEvent.press(await openWalk({ areaLabel: 'North gate (A&B #1)' }));

  const name = 'North%20gate%20%28A%26B%20%231%29';
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?q=${name}&ll=51.500000,-0.120000`
      : `geo:51.500000,-0.120000?q=51.500000,-0.120000(${name})`,
  );
});

it('gives the coordinates on a phone with no maps app', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));
  fireEvent.press(await openWalk());
  expect(await screen.findByText(/no maps app.*51\.50000, -0\.12000/)).toBeOnTheScreen();
});

it('shows the open walks nearby on an empty Walks tab', async () => {
  server.on(walksApi.mine, pageOf());
  renderScreen(WalksScreen);

  expect(await screen.findByRole('button', { name: /^River loop/ })).toBeOnTheScreen();
  expect(screen.getByText('Open walks nearby')).toBeOnTheScreen();
  expect(screen.getByText('No walks planned')).toBeOnTheScreen();
});
