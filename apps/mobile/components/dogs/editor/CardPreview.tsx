import { calendarDate } from '@dos/core/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogCard } from '@/components/dogs/DogCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { DogEditor } from '@/hooks/dogs/use-dog-editor';
import { usePhotoUrl } from '@/hooks/photos/use-photo-state';

interface Props {
  id: string;
  editor: DogEditor;
  mayHide: boolean;
}

/** The very card that Nearby shows, as a close neighbour would see it. */
export function CardPreview({ id, editor, mayHide }: Props): ReactNode {
  const { t } = useTranslation();
  const { values, fields, edit } = editor;
  const cover = usePhotoUrl(values.photoKeys[0]);
  const dog = {
    ...fields,
    id,
    name: fields.name || t('dogs.editor.unnamed'),
    birthDate: calendarDate.safeParse(fields.birthDate).data ?? '',
    photoUrls: cover ? [cover] : [],
    distanceKm: 1,
  };

  function footer(): string {
    if (editor.dog?.isRemoved) return t('safety.dogRemovedHint');
    const isSaved = fields.isHidden === (editor.dog?.isHidden ?? false);
    if (!isSaved) return t(fields.isHidden ? 'saving.willHide' : 'saving.willShow');
    return t(fields.isHidden ? 'dogs.editor.previewHidden' : 'dogs.editor.previewHint');
  }

  return (
    <>
      <Section title={t('dogs.editor.preview')} footer={footer()}>
        <DogCard dog={dog} />
      </Section>
      {mayHide && !editor.dog?.isRemoved && (
        <RowGroup>
          <SwitchRow
            icon="location-outline"
            label={t('dogs.editor.showInNearby')}
            value={!fields.isHidden}
            onChange={(isShown) => edit({ isHidden: !isShown })}
          />
        </RowGroup>
      )}
    </>
  );
}
