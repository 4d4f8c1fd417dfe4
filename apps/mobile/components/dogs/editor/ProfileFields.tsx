import { SEXES } from '@dos/core/dogs/traits';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { PhotoEditor } from '@/components/photos/PhotoEditor';
import { Segments } from '@/components/ui/Segments';
import type { DogEditor } from '@/hooks/dogs/use-dog-editor';
import { BirthFields } from './BirthFields';
import { BreedFields } from './BreedFields';
import { OptionalSections } from './OptionalSections';
import { SecondBreedField } from './SecondBreedField';
import { SizeField } from './SizeField';

interface Props {
  editor: DogEditor;
}

export function ProfileFields({ editor }: Props): ReactNode {
  const { t } = useTranslation();
  const { values, errors, photos, edit } = editor;
  return (
    <>
      <PhotoEditor
        label={t('dogs.editor.photos')}
        list={photos}
        error={errors.photoUrls}
        framing={{ points: values.focalPoints, onChange: (focalPoints) => edit({ focalPoints }) }}
      />
      <TextField
        label={t('dogs.editor.name')}
        value={values.name}
        onChangeText={(name) => edit({ name })}
        limit={limits.name}
        error={errors.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <BreedFields editor={editor} />
      <SecondBreedField editor={editor} />
      <BirthFields editor={editor} />
      <Field label={t('dogs.editor.sex')} error={errors.sex}>
        <Segments
          label={t('dogs.editor.sex')}
          options={SEXES.map((value) => ({ value, label: t(`dogs.sex.${value}`) }))}
          value={values.sex ?? undefined}
          onChange={(sex) => edit({ sex })}
        />
      </Field>
      <SizeField editor={editor} />
      <OptionalSections editor={editor} />
      <TextField
        label={t('dogs.editor.notes')}
        placeholder={t('dogs.editor.notesPlaceholder')}
        hint={t('dogs.editor.notesHint')}
        value={values.notes}
        onChangeText={(notes) => edit({ notes })}
        limit={limits.notes}
        error={errors.notes}
        multiline
      />
    </>
  );
}
