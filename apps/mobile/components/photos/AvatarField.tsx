import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useSinglePhoto } from '@/hooks/photos/use-single-photo';
import type { PhotoKey } from '@/stores/photos/keys';
import type { PhotoPlace } from '@/stores/photos/picking';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { UploadBar } from './UploadBar';

const PLACE: PhotoPlace = { screen: 'EditProfile', params: {} };

interface Props {
  value: PhotoKey | null;
  onChange: (key: PhotoKey | null) => void;
}

export function AvatarField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { choose, remove, retry, url, progress, problem } = useSinglePhoto(PLACE, value, onChange);
  const label = t(value ? 'photos.avatar.change' : 'photos.avatar.add');

  return (
    <View style={styles.field}>
      <Tappable aria-label={label} onPress={() => setIsMenuOpen(true)} style={styles.field}>
        <View style={styles.disc}>
          {url ? (
            <Photo url={url} size="thumb" style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="camera" size={36} colour="blue" />
          )}
        </View>
        <Text variant="detail" colour="blue" strong centred>
          {label}
        </Text>
      </Tappable>
      {progress !== null && (
        <UploadBar label={t('photos.avatar.title')} progress={progress} style={styles.bar} />
      )}
      {problem !== undefined && (
        <Text role="alert" variant="footnote" colour="red" centred>
          {problem}
        </Text>
      )}
      {retry && <Button variant="tinted" compact label={t('common.retry')} onPress={retry} />}
      <PhotoSourceSheet
        title={t('photos.avatar.title')}
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onChoose={choose}
        onRemove={value ? remove : undefined}
      />
    </View>
  );
}

const DIAMETER = 96;

const useStyles = paletteStyles((palette) => ({
  field: { alignItems: 'center', gap: space.sm },
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: palette.blueTint,
  },
  bar: { position: 'absolute', top: DIAMETER - space.xxl, width: DIAMETER / 2 },
}));
