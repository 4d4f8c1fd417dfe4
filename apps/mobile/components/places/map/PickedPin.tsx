import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import { MARKER_SIZE } from './geometry/groups';

const DROP = 'M24 46C19 38 10 31 10 20a14 14 0 0 1 28 0c0 11-9 18-14 26Z';

/** Its tip is at the middle of its lower edge. */
export function PickedPin(): ReactNode {
  const { t } = useTranslation();
  const { solidBlue, white } = usePalette();
  return (
    <View accessible role="img" aria-label={t('places.map.picked')} style={styles.inert}>
      <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox="0 0 48 48">
        <Path d={DROP} fill={solidBlue} stroke={white} strokeWidth={2.5} strokeLinejoin="round" />
        <Circle cx={24} cy={20} r={5} fill={white} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
