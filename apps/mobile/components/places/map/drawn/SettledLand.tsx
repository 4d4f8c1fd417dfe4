import type { TileContent } from '@dos/core/api/places';
import { TILE_SQUARES } from '@dos/core/places/mercator';
import { useId, type ReactNode } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import type { LoadedTile } from '@/hooks/places/use-places';
import { usePalette } from '@/theme/styles';
import { isInView, pointsPerKm, toScreen, type Viewport } from '../geometry/camera';
import { tileFrames } from '../geometry/tiles';

interface Props {
  tiles: LoadedTile[];
  view: Viewport;
}

/** Up to this zoom, towns are dense enough on screen to trace coasts and valleys. */
const LAST_PATTERN_ZOOM = 6;
const PEOPLE_PER_SQUARE_KM = 1500;
const SMALLEST_GLOW = 4;
/** For all patches together, so that names keep their contrast where a city's districts pile up. */
const GLOW_OPACITY = 0.4;

/** Each run is a line, dashed so finely that its round caps make one dot a square. */
function Pattern({ settled }: Pick<TileContent, 'settled'>): ReactNode {
  return (
    <Path
      d={settled
        .map(([row, column, length]) => `M${column + 0.5} ${row + 0.5}h${length - 0.5}`)
        .join('')}
      stroke={usePalette().mapTown}
      strokeWidth={0.75}
      strokeDasharray={[0.01, 0.99]}
      strokeLinecap="round"
    />
  );
}

/** Where people live: a pattern of dots from afar, and a soft patch for each town from close by. */
export function SettledLand({ tiles, view }: Props): ReactNode {
  const { mapTown } = usePalette();
  const glowId = `glow${useId().replace(/\W/g, '')}`;

  const patterns = tiles
    .filter(({ tile }) => tile.zoom <= LAST_PATTERN_ZOOM && view.zoom < tile.zoom + 2)
    .flatMap(({ tile, settled }) => {
      const { side, corners } = tileFrames(tile, view);
      return corners.map(({ x, y }, copy) => (
        <G
          key={[tile.zoom, tile.x, tile.y, copy].join()}
          transform={`translate(${x} ${y}) scale(${side / TILE_SQUARES})`}
        >
          <Pattern settled={settled} />
        </G>
      ));
    });

  const glows = tiles
    .filter(({ tile }) => tile.zoom > LAST_PATTERN_ZOOM)
    .flatMap(({ towns }) => towns)
    .flatMap((town) => {
      const radiusKm = Math.sqrt(town.population / PEOPLE_PER_SQUARE_KM / Math.PI);
      const r = Math.max(SMALLEST_GLOW, radiusKm * pointsPerKm(town.lat, view.zoom));
      const at = toScreen(town, view);
      if (!isInView(at, view, r)) return [];
      return (
        <Circle
          key={[town.name, town.lat].join()}
          cx={at.x}
          cy={at.y}
          r={r}
          fill={`url(#${glowId})`}
        />
      );
    });

  return (
    <>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={mapTown} stopOpacity={1} />
          <Stop offset={0.55} stopColor={mapTown} stopOpacity={0.65} />
          <Stop offset={1} stopColor={mapTown} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {patterns}
      <G opacity={GLOW_OPACITY}>{glows}</G>
    </>
  );
}
