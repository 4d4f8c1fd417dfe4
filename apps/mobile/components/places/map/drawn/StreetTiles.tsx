import type { Tile } from '@dos/core/places/mercator';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettled } from '@/hooks/ui/use-settled';
import { useScheme } from '@/theme/styles';
import type { Point, Viewport } from '../geometry/camera';
import { streetTilesInView, streetZoom, tileFrames } from '../geometry/tiles';

interface Props {
  /** With `{z}`, `{x}` and `{y}` in it. */
  urlTemplate: string;
  view: Viewport;
}

const TILE_POINTS = 256;
const SETTLE_MS = 120;
/** Tiles further than this from the view's level are specks or a blur. */
const USEFUL_LEVELS = 3;
/** Hides the hairline that rounding leaves between neighbours. */
const OVERLAP = 0.5;

function urlOf(template: string, { zoom, x, y }: Tile): string {
  return template
    .replaceAll('{z}', String(zoom))
    .replaceAll('{x}', String(x))
    .replaceAll('{y}', String(y));
}

/** It is scaled, not resized, because a new size would make the phone decode it again. */
function StreetTile({
  uri,
  corner,
  side,
}: {
  uri: string;
  corner: Point;
  side: number;
}): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return null;
  const transform = [
    { translateX: corner.x + side / 2 },
    { translateY: corner.y + side / 2 },
    { scale: (side + OVERLAP) / TILE_POINTS },
  ];
  return (
    <View style={[styles.tile, { transform }]}>
      <Image
        source={{ uri }}
        // On disk, tiles would be a history of where someone looked.
        cachePolicy="memory"
        accessibilityLabel=""
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** The operator's raster tiles. Whatever lies beneath shows where one is late or has failed. */
export function StreetTiles({ urlTemplate, view }: Props): ReactNode {
  const scheme = useScheme();
  const wanted = useSettled(JSON.stringify(streetTilesInView(view)), SETTLE_MS);
  // The last set stays underneath, so a zoom does not blank the streets while it loads.
  const [sets, setSets] = useState({ earlier: '[]', latest: wanted });
  if (sets.latest !== wanted) setSets({ earlier: sets.latest, latest: wanted });

  const level = streetZoom(view);
  const tiles = [sets.earlier, sets.latest]
    .flatMap((set) => JSON.parse(set) as Tile[])
    .filter(({ zoom }) => Math.abs(zoom - level) <= USEFUL_LEVELS)
    .sort((a, b) => Math.abs(b.zoom - level) - Math.abs(a.zoom - level));

  return (
    <View style={[StyleSheet.absoluteFill, scheme === 'dark' && styles.dimmed]}>
      {[...new Map(tiles.map((tile) => [urlOf(urlTemplate, tile), tile]))].flatMap(
        ([uri, tile]) => {
          const { side, corners } = tileFrames(tile, view);
          return corners.map((corner, copy) => (
            <StreetTile key={`${uri} ${copy}`} uri={uri} corner={corner} side={side} />
          ));
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    left: -TILE_POINTS / 2,
    top: -TILE_POINTS / 2,
    width: TILE_POINTS,
    height: TILE_POINTS,
  },
  // Brightness is the only colour filter that iOS has.
  dimmed: { filter: 'brightness(0.6)' },
});
