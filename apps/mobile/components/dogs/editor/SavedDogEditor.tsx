import { isCaredFor } from '@dos/core/api/dogs';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { QueryPage } from '@/components/layout/QueryPage';
import { Notice } from '@/components/ui/Notice';
import { useDogProfile } from '@/hooks/dogs/use-dogs';
import { isRefusal } from '@/lib/api/failures';
import { useDogDrafts } from '@/stores/dogs/drafts';
import { DogEditorPage } from './DogEditorPage';
import { StrandedDraft } from './StrandedDraft';

type Props = Omit<ComponentProps<typeof DogEditorPage>, 'dog'>;

export function SavedDogEditor(props: Props): ReactNode {
  const { t } = useTranslation();
  const query = useDogProfile(props.id);
  const draft = useDogDrafts(({ drafts }) => drafts[props.id]);
  if (query.data && isCaredFor(query.data)) return <DogEditorPage dog={query.data} {...props} />;
  if (draft && (query.data || isRefusal(query.error, 'not_found'))) {
    return <StrandedDraft id={props.id} draft={draft} onDiscarded={props.onDiscarded} />;
  }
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
