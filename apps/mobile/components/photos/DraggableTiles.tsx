import type { ReactNode } from 'react';
import Sortable from 'react-native-sortables';
import { DRAG_DELAY_MS, GRID_COLUMNS, GRID_GAP, type TileGridProps } from './tile-grid';

export function DraggableTiles({ keys, renderTile, onMove }: TileGridProps): ReactNode {
  return (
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
  );
}
