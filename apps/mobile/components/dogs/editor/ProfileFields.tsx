import { SEXES } from '@dos/core/dogs/traits';
import { limits } from '@dos/core/limits';
import type { ReactNode, RefCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TemperamentPicker } from '@/components/dogs/TemperamentPicker';
import { Field } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import { PhotoEditor } from '@/components/photos/PhotoEditor';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';
import type { DogEditor } from '@/hooks/dogs/use-dog-editor';
import type { ErrorField } from '@/hooks/dogs/validation';
import { BirthFields } from './BirthFields';
import { BreedFields } from './BreedFields';
import { SizeField } from './SizeField';

interface Props {
  editor: DogEditor;
  /** Marks where each field is, so that Save can scroll to its error. */
  anchor: (field: ErrorField) => RefCallback<View>;
}

export function ProfileFields({ editor, anchor }: Props): ReactNode {
  const { t } = useTranslation();
  const { values, fields, errors, photos, edit } = editor;
  const [cover = ''] = values.photoKeys;
  return (
    <>
      <View ref={anchor('photoUrls')}>
        <PhotoEditor
          label={t('dogs.editor.photos')}
          list={photos}
          error={errors.photoUrls}
          coverFocus={{
            value: fields.coverFocus,
            onChange: (focus) => edit({ focalPoints: { ...values.focalPoints, [cover]: focus } }),
          }}
        />
      </View>
      <View ref={anchor('name')}>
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
      </View>
      <View ref={anchor('breed')}>
        <BreedFields editor={editor} />
      </View>
      <View ref={anchor('birthDate')}>
        <BirthFields editor={editor} />
      </View>
      <View ref={anchor('sex')}>
        <Field label={t('dogs.editor.sex')} error={errors.sex}>
          <Segments
            label={t('dogs.editor.sex')}
            options={SEXES.map((value) => ({ value, label: t(`dogs.sex.${value}`) }))}
            value={values.sex ?? undefined}
            onChange={(sex) => edit({ sex })}
          />
        </Field>
      </View>
      <View ref={anchor('size')}>
        <SizeField editor={editor} />
      </View>
      <View ref={anchor('temperament')}>
        <Field
          label={t('dogs.editor.temperament')}
          hint={t('dogs.editor.temperamentHint')}
          error={errors.temperament}
        >
          <Card>
            <TemperamentPicker
              value={values.temperament}
              onChange={(temperament) => edit({ temperament })}
            />
          </Card>
        </Field>
      </View>
      <View ref={anchor('notes')}>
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
      </View>
    </>
  );
}
