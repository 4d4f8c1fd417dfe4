import { displayName } from '@dos/core/api/account/profile';
import { limits } from '@dos/core/limits';
import type { Position } from '@dos/core/places/grid';
import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Field } from '@/components/forms/Field';
import { FormTextField } from '@/components/forms/FormTextField';
import { Page } from '@/components/layout/Page';
import { TabPage } from '@/components/layout/TabPage';
import { AvatarField } from '@/components/photos/AvatarField';
import { AreaChooser } from '@/components/places/AreaChooser';
import { AreaPreview } from '@/components/places/AreaPreview';
import { SaveState } from '@/components/saving/SaveState';
import { Button } from '@/components/ui/Button';
import { profileSave } from '@/hooks/account/profile-save';
import { useAccount } from '@/hooks/account/use-account';
import { useSignOut } from '@/hooks/account/use-leaving';
import { useSchemaForm } from '@/hooks/forms/use-schema-form';
import { useHomePosition } from '@/hooks/places/use-home-area';
import { useNearestTown } from '@/hooks/places/use-places';
import { useSave } from '@/hooks/saving/use-save';
import { whenValid } from '@/hooks/saving/use-saved-form';
import { showFailure } from '@/lib/toast';
import { useSetupDraft } from '@/stores/account/setup-draft';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const home = useHomePosition();
  const signOut = useSignOut();
  const { avatarUrl = account.avatarUrl, ...draft } = useSetupDraft();
  const form = useSchemaForm(
    z.object({ displayName, area: z.custom<Position>(Boolean, t('places.area.missing')) }),
    {
      displayName: draft.displayName ?? account.displayName,
      area: draft.area ?? home ?? undefined,
    },
  );
  const { field: area, fieldState } = useController({ control: form.control, name: 'area' });
  const position = area.value as Position | undefined;
  const town = useNearestTown(position ?? null);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useSetupDraft.setState(values),
      }),
    [subscribe],
  );

  const saving = useSave(profileSave, account.id, {
    prepare: () =>
      whenValid(form, ({ area: { lat, lng }, ...profile }) => ({
        input: { ...profile, avatarUrl, approxLat: lat, approxLng: lng },
        photoKeys: avatarUrl ? [avatarUrl] : [],
      })),
    settle: () => false,
    // The saved account takes the app past this screen.
    onDone: () => undefined,
    onFailure: showFailure,
  });

  return (
    <TabPage title={t('navigation.ProfileSetup')}>
      <Page>
        <AvatarField
          value={avatarUrl}
          onChange={(key) => {
            useSetupDraft.setState({ avatarUrl: key });
            saving.cancelIfWaiting();
          }}
        />
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('places.area.displayName')}
          hint={t('places.area.displayNameHint')}
          limit={limits.name}
          autoComplete="given-name"
          autoCapitalize="words"
        />
        <Field
          label={t('navigation.HomeArea')}
          hint={position ? undefined : t('places.area.why')}
          error={fieldState.error?.message}
        >
          {position && <AreaPreview position={position} name={town?.name} />}
          <AreaChooser
            onChoose={(chosen, done) => {
              area.onChange(chosen);
              done();
            }}
          />
        </Field>
        <SaveState saving={saving} />
        <Button label={t('places.area.continue')} busy={saving.isSaving} onPress={saving.submit} />
        <Button
          variant="plain"
          label={t('account.settings.signOut.action')}
          onPress={() => void signOut()}
        />
      </Page>
    </TabPage>
  );
}
