import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useScheme } from '@/theme/styles';
import { placeholderLook } from './placeholder-look';

const INK = '#26201D';
const TONGUE = '#EF7F8B';
const BRASS = '#F4C542';
const MIRROR = 'translate(200 0) scale(-1 1)';

const FRAMES = { head: '22 18 156 156', bust: '-10 -10 220 210' };

interface Props {
  dogId: string;
  frame: keyof typeof FRAMES;
}

/** A drawn dog that fills its parent, for one without photos. */
export function DogPlaceholder({ dogId, frame }: Props): ReactNode {
  const { coat, backdrop, ear, marking, isPanting, tilt } = placeholderLook(dogId);
  const backgroundColor = backdrop[useScheme()];
  const ears = (
    <G fill={coat.ears}>
      <Path d={ear.path} />
      <Path d={ear.path} transform={MIRROR} />
    </G>
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <Svg width="100%" height="100%" viewBox={FRAMES[frame]} preserveAspectRatio="xMidYMax meet">
        <Path d="M48 201c2-30 12-52 22-70h60c10 18 20 40 22 70Z" fill={coat.fur} />
        <Path d="M78 201c0-22 8-40 22-46 14 6 22 24 22 46Z" fill={coat.muzzle} />
        <Path d="M67 139q33 22 66 0l5 11q-38 25-76 0Z" fill={backdrop.collar} />
        <Circle cx={100} cy={168} r={7} fill={BRASS} />
        <G transform={`rotate(${tilt} 100 120)`}>
          {ear.isBehind && ears}
          <Path
            d="M100 46c30 0 48 20 48 50 0 32-20 50-48 50S52 128 52 96c0-30 18-50 48-50Z"
            fill={coat.fur}
          />
          {marking === 'blaze' && (
            <Path d="M95 46.2h10c-2 22 0 40 10 56H85c10-16 12-34 10-56Z" fill={coat.muzzle} />
          )}
          {marking === 'patch' && <Ellipse cx={121} cy={87} rx={15} ry={17} fill={coat.ears} />}
          {marking === 'brows' && (
            <G fill={coat.muzzle}>
              <Ellipse cx={82} cy={76} rx={5} ry={3.5} />
              <Ellipse cx={118} cy={76} rx={5} ry={3.5} />
            </G>
          )}
          <Ellipse cx={100} cy={119} rx={27} ry={22} fill={coat.muzzle} />
          {!ear.isBehind && ears}
          {[81, 119].map((cx) => (
            <G key={cx}>
              <Circle cx={cx} cy={90} r={6} fill={INK} />
              <Circle cx={cx + 2} cy={88} r={2} fill="white" />
            </G>
          ))}
          {isPanting && <Path d="M92 126l8-4 8 4v8a8 8 0 0 1-16 0Z" fill={TONGUE} />}
          <Path d="M90 106q10-5 20 0c3 3-4 11-10 11s-13-8-10-11Z" fill={INK} />
          <Path
            d="M85 122c3 7 15 7 15-4 0 11 12 11 15 4"
            fill="none"
            stroke={INK}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
    </View>
  );
}
