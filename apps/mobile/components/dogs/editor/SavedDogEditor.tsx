import { isCaredFor } from '@dos/core/api/dogs';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { QueryPage } from '@/components/layout/QueryPage';
import { Notice } from '@/components/ui/Notice';
import { useDogProfile } from '@/hooks/dogs/use-dogs';
import { DogEditorPage } from './DogEditorPage';

type Props = Omit<ComponentProps<typeof DogEditorPage>, 'dog'>;

export function SavedDogEditor(props: Props): ReactNode {
  const { t } = useTranslation();
  const query = useDogProfile(props.id);
  if (query.data && isCaredFor(query.data)) return <DogEditorPage dog={query.data} {...props} />;
  return (
    <>
      <HeaderOptions title={t('common.edit')} />
      <QueryPage query={query}>
        {({ name }) => (
          <Notice icon="lock-closed-outline" title={t('dogs.editor.carersOnly', { name })} />
        )}
      </QueryPage>
    </>
  );
}
