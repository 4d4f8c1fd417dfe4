import { displayName } from '@dos/core/api/me';
import { limits } from '@dos/core/limits';
import type { Position } from '@dos/core/location/grid';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AreaChooser } from '@/components/area/AreaChooser';
import { AreaPreview } from '@/components/area/AreaPreview';
import { Field } from '@/components/forms/Field';
import { FormTextField } from '@/components/forms/FormTextField';
import { Page } from '@/components/layout/Page';
import { TabPage } from '@/components/layout/TabPage';
import { AvatarField } from '@/components/photos/AvatarField';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/use-account';
import { useAreaUpdate, useHomePosition } from '@/hooks/use-home-area';
import { useNearestTown } from '@/hooks/use-places';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { showToast } from '@/lib/toast';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const home = useHomePosition();
  const update = useAreaUpdate();
  const [avatarUrl, setAvatarUrl] = useState(account.avatarUrl);
  const [isAvatarPending, setIsAvatarPending] = useState(false);
  const form = useSchemaForm(
    z.object({ displayName, area: z.custom<Position>(Boolean, t('area.missing')) }),
    { displayName: account.displayName, area: home ?? undefined },
  );
  const { field: area, fieldState } = useController({ control: form.control, name: 'area' });
  const position = area.value as Position | undefined;
  const town = useNearestTown(position ?? null);

  const save = form.handleSubmit(({ area: { lat, lng }, ...profile }) => {
    if (isAvatarPending) return showToast(t('area.avatarPending'));
    update.mutate({ body: { ...profile, avatarUrl, approxLat: lat, approxLng: lng } });
  });

  return (
    <TabPage title={t('navigation.ProfileSetup')}>
      <Page>
        <AvatarField
          value={avatarUrl}
          onChange={setAvatarUrl}
          onPendingChange={setIsAvatarPending}
        />
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('area.displayName')}
          hint={t('area.displayNameHint')}
          limit={limits.name}
          autoComplete="given-name"
          autoCapitalize="words"
        />
        <Field
          label={t('navigation.HomeArea')}
          hint={position ? undefined : t('area.why')}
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
        <Button label={t('area.continue')} busy={update.isPending} onPress={() => void save()} />
      </Page>
    </TabPage>
  );
}
