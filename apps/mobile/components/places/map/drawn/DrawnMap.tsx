import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { useMapTiles, useStreetTileSource } from '@/hooks/places/use-places';
import { usePalette } from '@/theme/styles';
import type { MapBodyProps } from '../body-props';
import { fromScreen, isInView, toScreen, type Point } from '../geometry/camera';
import { MARKER_SIZE } from '../geometry/groups';
import { gridPath } from '../geometry/scale';
import { tilesInView } from '../geometry/tiles';
import { controlsBox } from '../MapControls';
import { CellAreas } from './CellAreas';
import { MapFooter, footerBox } from './MapFooter';
import { Rings, ringLabelBoxes } from './Rings';
import { SettledLand } from './SettledLand';
import { StreetTiles } from './StreetTiles';
import { TownNames } from './TownNames';
import { useDesktopInput } from './use-desktop-input';
import { useTouchGestures } from './use-touch-gestures';

const MARKER_BOX = { width: MARKER_SIZE, height: MARKER_SIZE };

/** A map drawn from the gazetteer, with streets where the operator serves them. It works offline. */
export function DrawnMap({
  label,
  view,
  coveredBottom,
  rings,
  cells,
  overlays,
  onMove,
  onTap,
}: MapBodyProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const surface = useRef<View>(null);
  const input = {
    surface,
    view,
    onMove,
    onTap: (point: Point) => onTap?.(fromScreen(point, view)),
  };
  const gestures = useTouchGestures(input);
  const { hasKeyboardFocus } = useDesktopInput(input);
  const tiles = useMapTiles(tilesInView(view)) ?? [];
  const streets = useStreetTileSource();

  const placed = overlays.map((overlay) => {
    const { x, y } = toScreen(overlay.position, view);
    return {
      overlay,
      box: { ...MARKER_BOX, x, y: overlay.anchor === 'bottom' ? y - MARKER_SIZE / 2 : y },
    };
  });
  const markerBoxes = placed.map(({ box }) => box);
  const obstacles = [
    ...markerBoxes,
    ...ringLabelBoxes(rings, view),
    controlsBox(view),
    footerBox(view, coveredBottom),
  ];
  const names = (
    <TownNames towns={tiles.flatMap(({ towns }) => towns)} view={view} obstacles={obstacles} />
  );

  return (
    <View
      ref={surface}
      role="group"
      aria-label={label}
      tabIndex={0}
      style={styles.surface}
      {...gestures}
    >
      <View aria-hidden style={styles.layer}>
        <Svg width={view.width} height={view.height}>
          <SettledLand tiles={tiles} view={view} />
          <Path d={gridPath(view)} stroke={palette.mapGrid} strokeWidth={1} />
          {/* Street tiles carry names of their own, and cover these as they arrive. */}
          {streets && names}
        </Svg>
        {streets && <StreetTiles urlTemplate={streets.urlTemplate} view={view} />}
        <Svg width={view.width} height={view.height} style={StyleSheet.absoluteFill}>
          <Rings rings={rings} view={view} markers={markerBoxes} />
          <CellAreas cells={cells} view={view} />
          {!streets && names}
        </Svg>
      </View>
      {placed
        .filter(({ box }) => isInView(box, view, MARKER_SIZE / 2))
        .map(({ overlay, box }) => (
          <View
            key={overlay.key}
            style={[styles.overlay, { transform: [{ translateX: box.x }, { translateY: box.y }] }]}
          >
            {overlay.element}
          </View>
        ))}
      {hasKeyboardFocus && onTap && (
        <View style={[styles.layer, styles.centred]}>
          <Icon name="add" size={32} colour="blue" />
        </View>
      )}
      <MapFooter
        view={view}
        coveredBottom={coveredBottom}
        streetsCredit={streets?.attribution}
        hint={
          hasKeyboardFocus ? t(onTap ? 'places.map.pickingKeys' : 'places.map.keys') : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, outlineOffset: -2 },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  overlay: {
    position: 'absolute',
    left: -MARKER_SIZE / 2,
    top: -MARKER_SIZE / 2,
    pointerEvents: 'box-none',
  },
});
