import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { GROWTH, GrowthLimit } from './text-growth';

it('lets titles grow less than the body, and text in a bar least', () => {
  render(
    <>
      <Text>Body</Text>
      <Text variant="title">Title</Text>
      <GrowthLimit value={GROWTH.confined}>
        <Text variant="title">Bar</Text>
      </GrowthLimit>
    </>,
  );
  const limits = screen.getAllByText(/./).map(({ props }) => props.maxFontSizeMultiplier);
  expect(limits).toEqual([2, 1.5, 1.3]);
});

it("gives a row's words the room of its tile when the phone's text is made large", async () => {
  const window = Dimensions.get('window');
  const setFontScale = (fontScale) =>
    act(async () => Dimensions.set({ window: { ...window, fontScale } }));
  await setFontScale(1);
  render(<Row icon="gift" label="Born" value="9 November 2024" />);
  expect(screen.UNSAFE_queryAllByType(Icon)).toHaveLength(1);

  await setFontScale(2);
  expect(screen.UNSAFE_queryAllByType(Icon)).toHaveLength(0);
  expect(screen.getByText('9 November 2024')).toBeOnTheScreen();
});
