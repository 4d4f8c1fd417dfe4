import { useEffect, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { GRID_COLUMNS, GRID_GAP, type TileGridProps } from './tile-grid';

const useDraggable = create<{ Tiles?: ComponentType<TileGridProps> }>(() => ({}));

/** The drag libraries are large. Until they load, or if they cannot, the buttons still reorder. */
function loadDragging(): void {
  import('./DraggableTiles').then(
    ({ DraggableTiles }) => useDraggable.setState({ Tiles: DraggableTiles }),
    () => undefined,
  );
}

export function TileGrid(props: TileGridProps): ReactNode {
  const { Tiles } = useDraggable();
  useEffect(loadDragging, []);

  if (props.keys.length === 0) return null;
  if (Tiles) return <Tiles {...props} />;
  return (
    <View style={styles.grid}>
      {props.keys.map((key, index) => (
        <View key={key} style={styles.cell}>
          {props.renderTile(key, index)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GRID_GAP / 2 },
  cell: { width: `${100 / GRID_COLUMNS}%`, padding: GRID_GAP / 2 },
});
