import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { paletteStyles } from '@/theme/styles';
import { radius, shadow, size, space } from '@/theme/tokens';
import { MAX_ZOOM, MIN_ZOOM, type Size } from './geometry/camera';
import type { Box } from './geometry/labels';

interface Props {
  zoom: number;
  onZoom: (levels: number) => void;
  onRecentre: () => void;
}

/** The corner that the controls cover. */
export function controlsBox({ width }: Size): Box {
  const box = { width: size.touch + 2 * space.sm, height: 3 * size.touch + 3 * space.sm };
  return { ...box, x: width - box.width / 2, y: box.height / 2 };
}

export function MapControls({ zoom, onZoom, onRecentre }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <View style={styles.plate}>
        <IconButton
          icon="add"
          colour="text"
          label={t('places.map.zoomIn')}
          disabled={zoom >= MAX_ZOOM}
          repeatable
          onPress={() => onZoom(1)}
        />
        <View style={styles.hairline} />
        <IconButton
          icon="remove"
          colour="text"
          label={t('places.map.zoomOut')}
          disabled={zoom <= MIN_ZOOM}
          repeatable
          onPress={() => onZoom(-1)}
        />
      </View>
      <View style={styles.plate}>
        <IconButton icon="scan-outline" label={t('places.map.recentre')} onPress={onRecentre} />
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  controls: { position: 'absolute', top: space.sm, right: space.sm, gap: space.sm },
  plate: { backgroundColor: palette.raised, borderRadius: radius.field, boxShadow: shadow.card },
  hairline: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: space.sm,
    backgroundColor: palette.separator,
  },
}));
