import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';
import { DRAG_DELAY_MS, GRID_COLUMNS, GRID_GAP, type TileGridProps } from './tile-grid';

export function DraggableTiles({ keys, renderTile, onMove }: TileGridProps): ReactNode {
  return (
    // An empty style replaces the default `flex: 1`, which has no height inside a scroll view.
    <GestureHandlerRootView style={{}}>
      <Sortable.Grid
        data={keys}
        keyExtractor={(key) => key}
        renderItem={({ item, index }) => renderTile(item, index)}
        onDragEnd={({ fromIndex, toIndex, data }) => {
          const moved = data[toIndex];
          if (moved && fromIndex !== toIndex) onMove(moved, toIndex);
        }}
        columns={GRID_COLUMNS}
        columnGap={GRID_GAP}
        rowGap={GRID_GAP}
        dragActivationDelay={DRAG_DELAY_MS}
        itemEntering={null}
        itemExiting={null}
      />
    </GestureHandlerRootView>
  );
}
