import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import { SHADING } from '../body-props';
import { pointsPerKm, toScreen, type MapFocus, type Viewport } from '../geometry/camera';
import { overlaps, type Box } from '../geometry/labels';
import { HaloText } from './HaloText';

interface Props {
  rings: MapFocus[];
  view: Viewport;
  /** A distance that one of these would half cover is left out. */
  markers: Box[];
}

interface VisibleRing {
  radiusKm: number;
  circle: { cx: number; cy: number; r: number };
  label: Box;
}

const SMALLEST_RING = 28;
const LABEL = { width: 40, height: 11 };

function visibleRings(rings: MapFocus[], view: Viewport): VisibleRing[] {
  return rings.flatMap(({ centre, radiusKm }) => {
    const { x, y } = toScreen(centre, view);
    const r = radiusKm * pointsPerKm(centre.lat, view.zoom);
    if (r < SMALLEST_RING) return [];
    return { radiusKm, circle: { cx: x, cy: y, r }, label: { ...LABEL, x, y: y - r } };
  });
}

export function ringLabelBoxes(rings: MapFocus[], view: Viewport): Box[] {
  return visibleRings(rings, view).map(({ label }) => label);
}

export function Rings({ rings, view, markers }: Props): ReactNode {
  const { t } = useTranslation();
  const { blue } = usePalette();
  return visibleRings(rings, view).map(({ radiusKm, circle, label }) => {
    const isOutermost = radiusKm === rings.at(-1)?.radiusKm;
    return (
      <G key={radiusKm}>
        <Circle
          {...circle}
          fill={blue}
          fillOpacity={isOutermost ? SHADING.ring : 0}
          stroke={blue}
          strokeOpacity={isOutermost ? SHADING.outerLine : SHADING.innerLine}
          strokeWidth={isOutermost ? 1.5 : 1}
        />
        {!markers.some((marker) => overlaps(marker, label)) && (
          <HaloText at={label} fontSize={LABEL.height} colour="blue" strong>
            {t('common.km', { km: radiusKm })}
          </HaloText>
        )}
      </G>
    );
  });
}
