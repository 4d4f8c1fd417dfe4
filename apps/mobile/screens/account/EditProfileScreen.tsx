import { displayName } from '@dos/core/api/account/profile';
import { limits } from '@dos/core/limits';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '@/components/forms/FormTextField';
import { Page } from '@/components/layout/Page';
import { AvatarField } from '@/components/photos/AvatarField';
import { Button } from '@/components/ui/Button';
import { useAccount, useAccountUpdate } from '@/hooks/account/use-account';
import { useDiscardGuard } from '@/hooks/forms/use-discard-guard';
import { useSchemaForm } from '@/hooks/forms/use-schema-form';
import type { ScreenProps } from '@/navigation/params';

const profileForm = z.object({ displayName, avatarUrl: z.string().nullable() });

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { control, formState, handleSubmit } = useSchemaForm(profileForm, {
    displayName: account.displayName,
    avatarUrl: account.avatarUrl,
  });
  const [isPhotoPending, setIsPhotoPending] = useState(false);
  const markSaved = useDiscardGuard(formState.isDirty || isPhotoPending);
  const update = useAccountUpdate();

  function close(): void {
    markSaved();
    navigation.goBack();
  }

  return (
    <Page>
      <Controller
        control={control}
        name="avatarUrl"
        render={({ field: { value, onChange } }) => (
          <AvatarField value={value} onChange={onChange} onPendingChange={setIsPhotoPending} />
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
      <Button
        label={t('common.save')}
        busy={update.isPending}
        disabled={isPhotoPending}
        onPress={handleSubmit((body) => update.mutate({ body }, { onSuccess: close }))}
      />
    </Page>
  );
}
