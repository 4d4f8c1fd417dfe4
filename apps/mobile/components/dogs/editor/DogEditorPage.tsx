import type { CaredDog } from '@dos/core/api/dogs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CareRows } from '@/components/dogs/CareRows';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { Page } from '@/components/layout/Page';
import { SaveState } from '@/components/saving/SaveState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/api/use-is-online';
import { useDogEditor } from '@/hooks/dogs/use-dog-editor';
import { confirmDiscard } from '@/hooks/forms/use-discard-guard';
import { space } from '@/theme/tokens';
import { CardPreview } from './CardPreview';
import { DeleteDogButton } from './DeleteDogButton';
import { FarewellButton } from './FarewellButton';
import { ProfileFields } from './ProfileFields';

interface Props {
  id: string;
  /** Undefined while adding a dog. */
  dog?: CaredDog;
  onSaved: (dog: CaredDog) => void;
  onDiscarded: () => void;
}

export function DogEditorPage({ onDiscarded, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const editor = useDogEditor(props);
  const { id, onSaved } = props;
  const { dog, saving } = editor;
  const [isResumed] = useState(editor.hasDraft);
  const isOwner = dog?.role !== 'cocarer';

  function save(): void {
    Keyboard.dismiss();
    editor.save();
  }

  async function askAndDiscard(): Promise<void> {
    if (!(await confirmDiscard())) return;
    if (editor.discard()) onDiscarded();
  }

  return (
    <Page>
      <HeaderOptions title={dog && t('dogs.editor.title', { name: dog.name })}>
        <Button variant="plain" label={t('common.save')} busy={saving.isSaving} onPress={save} />
      </HeaderOptions>
      <View style={styles.content}>
        {isResumed && editor.hasDraft && (
          <Banner
            icon="create-outline"
            message={t('dogs.editor.resumed')}
            action={{ label: t('common.discard'), onPress: () => void askAndDiscard() }}
          />
        )}
        {!isOnline && saving.note === undefined && (
          <Banner icon="cloud-offline-outline" tone="amber" message={t('dogs.editor.offline')} />
        )}
        {dog && editor.isBeyondRole && (
          <Banner
            icon="lock-closed-outline"
            tone="amber"
            message={t('saving.ownerOnly', { name: dog.name })}
          />
        )}
        <SaveState saving={saving} choice={editor.choice} />
        <ProfileFields editor={editor} />
        {!dog?.hasDied && <CardPreview id={id} editor={editor} mayHide={isOwner} />}
        {dog && <CareRows dogId={id} />}
        <Button
          label={t(dog ? 'dogs.editor.saveChanges' : 'dogs.editor.saveNew')}
          busy={saving.isSaving}
          onPress={save}
        />
        {editor.hasDraft && (
          <Button
            variant="plain"
            label={t('dogs.editor.discard')}
            disabled={saving.isSaving}
            onPress={() => void askAndDiscard()}
          />
        )}
        {dog && isOwner && (
          <View>
            <FarewellButton dog={dog} onMarked={() => onSaved(dog)} />
            <DeleteDogButton dog={dog} />
          </View>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { gap: space.xxl } });
