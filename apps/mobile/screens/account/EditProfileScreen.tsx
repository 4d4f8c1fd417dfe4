import { displayName as nameField } from '@dos/core/api/account/profile';
import { editBetween } from '@dos/core/edits';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '@/components/forms/FormTextField';
import { Page } from '@/components/layout/Page';
import { AvatarField } from '@/components/photos/AvatarField';
import { SaveState } from '@/components/saving/SaveState';
import { Button } from '@/components/ui/Button';
import { profileSave } from '@/hooks/account/profile-save';
import { useAccount } from '@/hooks/account/use-account';
import { useSavedForm } from '@/hooks/saving/use-saved-form';
import type { ScreenProps } from '@/navigation/params';

const profileForm = z.object({ displayName: nameField, avatarUrl: z.string().nullable() });

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const { id, displayName, avatarUrl } = useAccount();
  const { form, saving, choice } = useSavedForm({
    kind: profileSave,
    schema: profileForm,
    id,
    initial: { displayName, avatarUrl },
    toInput: (checked, { values, base }) => editBetween(base, values, checked),
    photosIn: (values) => (values.avatarUrl ? [values.avatarUrl] : []),
    describe: (field, values) =>
      field === 'displayName'
        ? { label: t('account.settings.profile.name'), value: values.displayName }
        : {
            label: t('photos.avatar.title'),
            value: values.avatarUrl ? { photo: values.avatarUrl } : '',
          },
    onDone: () => navigation.goBack(),
  });
  const { control } = form;

  return (
    <Page>
      <Controller
        control={control}
        name="avatarUrl"
        render={({ field: { value, onChange } }) => (
          <AvatarField value={value} onChange={onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.settings.profile.name')}
        hint={t('account.settings.profile.nameHint')}
        limit={limits.name}
        autoComplete="nickname"
      />
      <SaveState saving={saving} choice={choice} />
      <Button label={t('common.save')} busy={saving.isSaving} onPress={saving.submit} />
    </Page>
  );
}
