import { Alert } from 'react-native';
import { confirm } from './confirm';

it.each([
  ['Delete', true],
  ['Cancel', false],
])("answers the system alert's %s with %s", async (pressed, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === pressed).onPress(),
    );

  expect(await confirm({ title: 'Sure?', message: 'It goes.', confirmLabel: 'Delete' })).toBe(
    expected,
  );
});
