import type { Cell, Position } from '@dos/core/places/grid';
import { FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '@/theme/styles';
import { SHADING, type MapBodyProps } from '../body-props';
import { cellBounds, ringOutline } from '../geometry/shapes';
import { toCoordinates } from './coordinates';

function area(outline: Position[], fill: number, line: number): GeoJSON.Feature {
  return {
    type: 'Feature',
    properties: { fill, line },
    geometry: { type: 'Polygon', coordinates: [outline.map(toCoordinates)] },
  };
}

function caption(position: Position, text: string): GeoJSON.Feature {
  return {
    type: 'Feature',
    properties: { text },
    geometry: { type: 'Point', coordinates: toCoordinates(position) },
  };
}

function cellOutline(cell: Cell): Position[] {
  const { northWest, southEast } = cellBounds(cell);
  const southWest = { lat: southEast.lat, lng: northWest.lng };
  const northEast = { lat: northWest.lat, lng: southEast.lng };
  return [northWest, southWest, southEast, northEast, northWest];
}

export function MapboxShapes({ rings, cells }: Pick<MapBodyProps, 'rings' | 'cells'>): ReactNode {
  const { t } = useTranslation();
  const { blue, mapGround } = usePalette();
  const features = [
    ...rings.flatMap((ring) => {
      const outline = ringOutline(ring);
      return [
        ring === rings.at(-1)
          ? area(outline, SHADING.ring, SHADING.outerLine)
          : area(outline, 0, SHADING.innerLine),
        caption(outline[0] ?? ring.centre, t('common.km', { km: ring.radiusKm })),
      ];
    }),
    ...cells.map((cell) => area(cellOutline(cell), SHADING.cell, SHADING.innerLine)),
  ];
  // With no `onPress` here, taps on a shape still reach the map.
  return (
    <ShapeSource id="areas" shape={{ type: 'FeatureCollection', features }}>
      <FillLayer
        id="area-fills"
        filter={['has', 'fill']}
        style={{ fillColor: blue, fillOpacity: ['get', 'fill'] }}
      />
      <LineLayer
        id="area-lines"
        filter={['has', 'line']}
        style={{ lineColor: blue, lineOpacity: ['get', 'line'] }}
      />
      <SymbolLayer
        id="area-captions"
        filter={['has', 'text']}
        style={{
          textField: ['get', 'text'],
          textSize: 11,
          textColor: blue,
          textHaloColor: mapGround,
          textHaloWidth: 1.5,
        }}
      />
    </ShapeSource>
  );
}
