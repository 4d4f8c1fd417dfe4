import type { CoverFocus } from '@dos/core/api/dogs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { GROWTH, GrowthLimit } from '@/components/ui/text-growth';
import { startUpload } from '@/hooks/photos/uploads';
import { usePhotoState } from '@/hooks/photos/use-photo-state';
import type { PhotoKey } from '@/stores/photos/keys';
import { paletteStyles } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { DRAG_DELAY_MS } from './tile-grid';
import { TilePicture } from './TilePicture';
import { UploadBar } from './UploadBar';

interface Props {
  photoKey: PhotoKey;
  position: number;
  total: number;
  focus?: CoverFocus;
  onPress: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photoKey,
  position,
  total,
  focus,
  onPress,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { url, progress, failure } = usePhotoState(photoKey);
  const isCover = position === 1;
  return (
    <View style={styles.tile}>
      <Tappable
        aria-label={t(isCover ? 'photos.coverTile' : 'photos.nth', { position, total })}
        onPress={() => onPress()}
        // A hold starts a drag, which must not end as a tap.
        onLongPress={() => undefined}
        delayLongPress={DRAG_DELAY_MS}
        style={StyleSheet.absoluteFill}
      >
        {url && (
          <View style={styles.photo}>
            <TilePicture url={url} focus={focus} />
          </View>
        )}
      </Tappable>
      {failure !== undefined && (
        <Tappable
          aria-label={t('photos.retryNth', { position })}
          onPress={() => startUpload(photoKey)}
          style={[StyleSheet.absoluteFill, styles.failed]}
        >
          <Icon name="refresh" size={24} colour="white" />
          <Text variant="footnote" colour="white" strong maxFontSizeMultiplier={1.3}>
            {t('common.retry')}
          </Text>
        </Tappable>
      )}
      <View style={styles.foot}>
        {isCover && failure === undefined && (
          <GrowthLimit value={GROWTH.confined}>
            <Tag label={t('photos.cover')} tone="overPhoto" />
          </GrowthLimit>
        )}
        {progress !== null && (
          <UploadBar label={t('photos.uploading', { position })} progress={progress} />
        )}
      </View>
      <Tappable
        aria-label={t('photos.removeNth', { position })}
        onPress={() => onRemove()}
        style={styles.remove}
      >
        <View style={styles.removeDisc}>
          <Icon name="close" size={16} colour="white" />
        </View>
      </Tappable>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = paletteStyles((palette) => ({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: palette.fill,
  },
  // Without this a browser drags the image out of the page instead of the tile along the grid.
  photo: { flex: 1, backgroundColor: palette.white, pointerEvents: 'none' },
  failed: {
    ...centred,
    borderWidth: 2,
    borderColor: palette.red,
    borderRadius: radius.field,
    backgroundColor: palette.scrim,
  },
  foot: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 6,
    gap: space.xs,
    pointerEvents: 'none',
  },
  remove: {
    position: 'absolute',
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeDisc: {
    ...centred,
    width: 24,
    height: 24,
    borderRadius: radius.full,
    backgroundColor: palette.scrim,
  },
}));
