import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from './CrashBoundary';

it('offers a way back and another try when a screen throws', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const content = jest.fn(() => {
    throw new Error('broken');
  });
  const Screen = () => <Text>{content()}</Text>;
  const onBack = jest.fn();
  render(
    <CrashBoundary onBack={onBack}>
      <Screen />
    </CrashBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(onBack).toHaveBeenCalled();

  content.mockReturnValue('Mended');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
