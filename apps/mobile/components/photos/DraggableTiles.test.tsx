import { render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppFrame } from '@/components/shell/AppFrame';
import { DraggableTiles } from './DraggableTiles';

jest.unmock('@/components/shell/GestureRoot');

it('draws each tile, and reports where a dragged one was dropped', () => {
  const onMove = jest.fn();
  const renderTile = (key, index) => <Text>{`${index} ${key}`}</Text>;
  render(<DraggableTiles keys={['a', 'b', 'c']} renderTile={renderTile} onMove={onMove} />);
  expect(screen.getByText('2 c')).toBeTruthy();

  const { onDragEnd } = screen.UNSAFE_getAllByProps({ columns: 3 })[0].props;
  onDragEnd({ fromIndex: 1, toIndex: 1, data: ['a', 'b', 'c'] });
  onDragEnd({ fromIndex: 2, toIndex: 0, data: ['c', 'a', 'b'] });
  expect(onMove.mock.calls).toEqual([['c', 0]]);
});

it('has its one gesture root above the scroll view', () => {
  render(
    <AppFrame>
      <ScrollView>
        <DraggableTiles keys={['a']} renderTile={() => null} onMove={() => {}} />
      </ScrollView>
    </AppFrame>,
  );
  const roots = screen.UNSAFE_getAllByType(GestureHandlerRootView);
  expect(roots.map((root) => root.findAllByType(ScrollView).length)).toEqual([1]);
});
