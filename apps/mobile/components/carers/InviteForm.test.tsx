import { carersApi } from '@dos/core/api/carers';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeRefusal } from '@/test/fake-server';
import { renderScreen, server, signIn } from '@/test/phone';
import { InviteForm } from './InviteForm';

it.each([
  [false, 'Invite sent to +447700900002'],
  [true, /^\+447700900002 is already invited, so no new text was sent/],
])('says whether a text went (already invited: %s)', async (wasAlreadyInvited, words) => {
  await signIn();
  server.on(carersApi.invite, {
    id: 'invite',
    role: 'cocarer',
    status: 'pending',
    expiresAt: '2099-01-01T00:00:00.000Z',
    invitedPhone: '+447700900002',
    wasAlreadyInvited,
  });
  renderScreen(() => <InviteForm dogId="rex" />);
  fireEvent.changeText(await screen.findByLabelText('Their phone number'), '+44 7700 900002');
  fireEvent.press(screen.getByRole('button', { name: 'Invite' }));

  expect(await screen.findByText(words)).toBeOnTheScreen();
});

it('says why and keeps the number, if it is refused after the screen was left', async () => {
  let refuse;
  await signIn();
  server.on(carersApi.invite, () => new Promise((resolve) => (refuse = resolve)));
  renderScreen(() => <InviteForm dogId="rex" />);
  fireEvent.changeText(await screen.findByLabelText('Their phone number'), '+44 7700 9');
  fireEvent.press(screen.getByRole('button', { name: 'Invite' }));
  await waitFor(() => expect(refuse).toBeDefined());
  screen.unmount();
  renderScreen(() => null);
  await act(async () => refuse(new FakeRefusal('invalid', 'It is too short.')));
  await screen.findByText('Your invite did not go through.');

  screen.unmount();
  renderScreen(() => <InviteForm dogId="rex" />);
  await screen.findByDisplayValue('+44 7700 9');
  expect(screen.getByText('This did not go through. It is too short.')).toBeOnTheScreen();
});
