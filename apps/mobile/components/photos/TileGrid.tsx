import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLaterModule } from '@/hooks/ui/use-later-module';
import { laterGestures } from './later-gestures';
import { GRID_COLUMNS, GRID_GAP, type TileGridProps } from './tile-grid';

export function TileGrid(props: TileGridProps): ReactNode {
  const gestures = useLaterModule(laterGestures);

  if (props.keys.length === 0) return null;
  if (gestures) return <gestures.DraggableTiles {...props} />;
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
