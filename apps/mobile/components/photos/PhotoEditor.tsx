import { limits } from '@dos/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { PhotoList } from '@/hooks/photos/use-photo-list';
import type { PhotoKey } from '@/stores/photos/keys';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';
import { PhotoOptionsSheet, type Framing } from './PhotoOptionsSheet';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';
import { UploadFailure } from './UploadFailure';

interface Props {
  label: string;
  /** From `usePhotoList`. */
  list: PhotoList;
  /** Lets the user choose the point of each photo that crops keep in view. */
  framing?: Framing;
  error?: string;
}

export function PhotoEditor({ label, list, framing, error }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openKey, setOpenKey] = useState<PhotoKey>();
  const total = list.keys.length;
  const counter = (
    <Text variant="caption" colour="secondary">
      {t('common.counter', { length: total, max: limits.photos })}
    </Text>
  );

  return (
    <Field
      label={label}
      aside={counter}
      error={error}
      hint={total > 0 ? t(framing ? 'photos.focusHint' : 'photos.arrangeHint') : undefined}
    >
      <TileGrid
        keys={list.keys}
        onMove={list.move}
        renderTile={(key, index) => (
          <PhotoTile
            photoKey={key}
            position={index + 1}
            total={total}
            focus={framing?.points[key]}
            onPress={() => setOpenKey(key)}
            onRemove={() => list.remove(key)}
          />
        )}
      />
      {total === 0 && (
        <Tappable
          aria-label={t('photos.add')}
          onPress={() => list.add('library')}
          style={styles.first}
        >
          <Icon name="images" size={36} colour="blue" />
          <Text colour="blue" strong centred>
            {t('photos.add')}
          </Text>
        </Tappable>
      )}
      {total === 0 && (
        <Text variant="footnote" colour="secondary" centred>
          {t('photos.addFirstHint', { max: limits.photos })}
        </Text>
      )}
      {total < limits.photos && (
        <Inline wrap>
          {total > 0 && (
            <Button
              compact
              variant="tinted"
              icon="images-outline"
              label={t('photos.add')}
              onPress={() => list.add('library')}
              style={styles.source}
            />
          )}
          <Button
            compact
            variant="tinted"
            icon="camera-outline"
            label={t('photos.fromCamera')}
            onPress={() => list.add('camera')}
            style={styles.source}
          />
        </Inline>
      )}
      {list.undoableCount > 0 && (
        <Banner
          icon="trash-outline"
          message={t('photos.removed', { count: list.undoableCount })}
          action={{ label: t('common.undo'), onPress: list.undoRemove }}
        />
      )}
      {list.problems.map((message, index) => (
        <Banner key={index} icon="alert-circle-outline" tone="red" message={message} />
      ))}
      {list.keys.map((key, index) => (
        <UploadFailure key={key} photoKey={key} position={index + 1} />
      ))}
      {openKey !== undefined && list.keys.includes(openKey) && (
        <PhotoOptionsSheet
          list={list}
          photoKey={openKey}
          framing={framing}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </Field>
  );
}

const useStyles = paletteStyles((palette) => ({
  first: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.xxl,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.blue,
    backgroundColor: palette.card,
  },
  source: { flexGrow: 1 },
}));
