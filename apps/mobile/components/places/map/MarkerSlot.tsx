import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { MARKER_SIZE, type MapMarker, type MarkerGroup } from './geometry/groups';

export interface MarkerAppearance<Marker extends MapMarker> {
  /** Centred in a square of `MARKER_SIZE`. */
  renderGroup?: (group: MarkerGroup<Marker>) => ReactNode;
  groupLabel?: (group: MarkerGroup<Marker>) => string;
  onGroupPress?: (group: MarkerGroup<Marker>) => void;
}

interface Props<Marker extends MapMarker> extends MarkerAppearance<Marker> {
  group: MarkerGroup<Marker>;
}

export function MarkerSlot<Marker extends MapMarker>({
  group,
  renderGroup,
  groupLabel,
  onGroupPress,
}: Props<Marker>): ReactNode {
  const label = groupLabel?.(group);
  const content = (
    <View aria-hidden style={[styles.slot, styles.inert]}>
      {renderGroup?.(group)}
    </View>
  );
  return onGroupPress ? (
    <Tappable aria-label={label} onPress={() => onGroupPress(group)} style={styles.slot}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.inert}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
});
