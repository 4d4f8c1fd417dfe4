import type { Position } from '@dos/core/places/grid';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { paletteStyles } from '@/theme/styles';
import type { MapBodyProps, MapOverlay } from './body-props';
import { DrawnMap } from './drawn/DrawnMap';
import {
  cameraPlacing,
  middleOf,
  type KeptInView,
  type MapFocus,
  type Size,
} from './geometry/camera';
import { groupMarkers, groupingZoom, type MapMarker } from './geometry/groups';
import { distanceRings } from './geometry/shapes';
import { loadMapboxMap } from './mapbox/load-mapbox-map';
import { MapControls } from './MapControls';
import { MarkerSlot, type MarkerAppearance } from './MarkerSlot';
import { PickedPin } from './PickedPin';
import { useCamera } from './use-camera';

interface Props<Marker extends MapMarker> extends MarkerAppearance<Marker> {
  /** Names the map for screen readers. */
  label: string;
  /** The map opens on it, follows when it changes, and returns to it on "Recentre". */
  focus: MapFocus;
  /** Drawn with the standard distances inside it. */
  ring?: MapFocus;
  /** Most important first: a group stands where its first marker does. */
  markers?: readonly Marker[];
  picked?: Position | null;
  onPick?: (position: Position) => void;
  /** The height of whatever floats over the lower edge, such as the tab bar. */
  coveredBottom?: number;
  keptInView?: KeptInView;
  /** The map fills its parent unless this gives it a size. */
  style?: StyleProp<ViewStyle>;
}

const MapboxMap = loadMapboxMap();
const NO_MARKERS: never[] = [];
/** From further out a fingertip covers whole towns, so a pick also moves closer. */
const PICKING_ZOOM = 8;
const PICKING_ZOOM_STEP = 3;

function SizedMap<Marker extends MapMarker>({
  size,
  label,
  focus,
  ring,
  markers = NO_MARKERS,
  renderGroup,
  groupLabel,
  onGroupPress,
  picked,
  onPick,
  coveredBottom = 0,
  keptInView,
}: Props<Marker> & { size: Size }): ReactNode {
  const { view, moveTo, zoomBy, recentre } = useCamera(focus, size, coveredBottom, keptInView);
  const [hasMapboxFailed, setHasMapboxFailed] = useState(false);

  const zoom = groupingZoom(view.zoom);
  const groups = groupMarkers(markers, zoom).map((group): MapOverlay => ({
    key: `group-${group.id}`,
    position: group.position,
    anchor: 'centre',
    element: <MarkerSlot {...{ group, renderGroup, groupLabel, onGroupPress }} />,
  }));
  const pin: MapOverlay[] = picked
    ? [{ key: 'picked', position: picked, anchor: 'bottom', element: <PickedPin /> }]
    : [];

  const body: MapBodyProps = {
    label,
    view,
    coveredBottom,
    rings: ring ? distanceRings(ring) : [],
    cells: markers.flatMap(({ cell }) => cell ?? []),
    overlays: [...groups, ...pin],
    onMove: moveTo,
    onTap:
      onPick &&
      ((position) => {
        onPick(position);
        if (view.zoom >= PICKING_ZOOM) return;
        moveTo(cameraPlacing(position, middleOf(size), view.zoom + PICKING_ZOOM_STEP, size));
      }),
  };

  return (
    <>
      {MapboxMap && !hasMapboxFailed ? (
        <MapboxMap {...body} onFailure={() => setHasMapboxFailed(true)} />
      ) : (
        <DrawnMap {...body} />
      )}
      <MapControls zoom={view.zoom} onZoom={zoomBy} onRecentre={recentre} />
    </>
  );
}

/** The app's one map: Mapbox on a phone that has it, and a drawn map everywhere else. */
export function PlaceMap<Marker extends MapMarker>({ style, ...map }: Props<Marker>): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another measures nothing on the web.
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <SizedMap {...map} size={size} />}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  frame: { flexGrow: 1, overflow: 'hidden', backgroundColor: palette.mapGround },
}));
