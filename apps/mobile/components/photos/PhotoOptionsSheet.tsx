import type { FocalPoints } from '@dos/core/api/dogs';
import { CENTRE } from '@dos/core/photos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Photo } from '@/components/ui/Photo';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { PhotoList } from '@/hooks/photos/use-photo-list';
import { usePhotoUrl } from '@/hooks/photos/use-photo-state';
import type { PhotoKey } from '@/stores/photos/keys';
import { FocusPicker } from './FocusPicker';

export interface Framing {
  /** By photo key. */
  points: FocalPoints;
  onChange: (points: FocalPoints) => void;
}

interface Props {
  list: PhotoList;
  photoKey: PhotoKey;
  framing?: Framing;
  onClose: () => void;
}

/** Everything that dragging does, as buttons, and the photo's focal point. */
export function PhotoOptionsSheet({ list, photoKey, framing, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const url = usePhotoUrl(photoKey);
  const index = list.keys.indexOf(photoKey);
  const total = list.keys.length;
  const moves = [
    { label: t('photos.makeCover'), icon: 'star-outline', to: 0, isOffered: index > 0 },
    { label: t('photos.moveEarlier'), icon: 'arrow-back', to: index - 1, isOffered: index > 0 },
    {
      label: t('photos.moveLater'),
      icon: 'arrow-forward',
      to: index + 1,
      isOffered: index < total - 1,
    },
  ] as const;

  function remove(): void {
    onClose();
    list.remove(photoKey);
  }

  return (
    <Sheet
      visible
      title={t(index === 0 ? 'photos.coverTile' : 'photos.nth', { position: index + 1, total })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {url &&
        (framing ? (
          <FocusPicker
            url={url}
            focus={framing.points[photoKey] ?? CENTRE}
            onChange={(point) => framing.onChange({ ...framing.points, [photoKey]: point })}
          />
        ) : (
          <Photo url={url} size="card" contentFit="contain" style={styles.photo} />
        ))}
      <RowGroup>
        {moves
          .filter(({ isOffered }) => isOffered)
          .map(({ label, icon, to }) => (
            <Row
              key={label}
              kind="action"
              label={label}
              icon={icon}
              onPress={() => list.move(photoKey, to)}
            />
          ))}
        <Row kind="danger" label={t('photos.remove')} icon="trash-outline" onPress={remove} />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { height: 220 } });
