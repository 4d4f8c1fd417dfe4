import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useIfStillShown } from './use-if-still-shown';

it('moves on after a reply only while its screen is still shown', async () => {
  const [Stack, navigation] = [createNativeStackNavigator(), createNavigationContainerRef()];
  const [move, replies] = [jest.fn(), []];
  const Home = () => null;
  function Form() {
    const onReply = useIfStillShown(move);
    useEffect(() => void replies.push(onReply));
    return null;
  }
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => navigation.navigate('Form'));
  replies.at(-1)('in time');
  await act(async () => navigation.goBack());
  replies.at(-1)('after Back');
  expect(move.mock.calls).toEqual([['in time']]);
});
