import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

function spokenFor(props, isFocused = true) {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  const count = (dogs) => (
    <NavigationContext value={{ isFocused: () => isFocused }}>
      <Text {...props}>{dogs} dogs</Text>
    </NavigationContext>
  );
  render(count(2));
  screen.rerender(count(2));
  screen.rerender(count(3));
  return announce.mock.calls.map(([words]) => words);
}

it.each([
  [{}, []],
  [{ 'aria-live': 'polite' }, ['3 dogs']],
  [{ role: 'status' }, ['3 dogs']],
  [{ role: 'alert' }, ['2 dogs', '3 dogs']],
])('with %j has the screen reader say %j', (props, spoken) => {
  expect(spokenFor(props)).toEqual(spoken);
});

it('says nothing from a covered screen', () => {
  expect(spokenFor({ role: 'alert' }, false)).toEqual([]);
});
