import type { Town } from '@dos/core/api/places';
import type { ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import type { Viewport } from '../geometry/camera';
import { placeLabels, type Box } from '../geometry/labels';
import { HaloText } from './HaloText';

interface Props {
  towns: Town[];
  view: Viewport;
  obstacles: Box[];
}

export function TownNames({ towns, view, obstacles }: Props): ReactNode {
  const { secondary, mapGround } = usePalette();
  return placeLabels(towns, view, obstacles).map(({ town, dot, box, fontSize, isCity }) => (
    <G key={[town.name, town.lat].join()}>
      <Circle cx={dot.x} cy={dot.y} r={isCity ? 3.5 : 2.5} fill={secondary} stroke={mapGround} />
      <HaloText at={box} fontSize={fontSize} colour={isCity ? 'text' : 'secondary'} strong={isCity}>
        {town.name}
      </HaloText>
    </G>
  ));
}
