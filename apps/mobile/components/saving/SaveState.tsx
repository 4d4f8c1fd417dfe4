import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { ConflictChoice } from '@/hooks/saving/conflicts';
import type { Saving } from '@/hooks/saving/use-save';
import { ConflictSheet } from './ConflictSheet';

interface Props {
  saving: Saving;
  choice?: ConflictChoice;
}

/** What a form says when its save has no result yet, or needs a choice. */
export function SaveState({ saving: { note }, choice }: Props): ReactNode {
  return (
    <>
      {note !== undefined && <Banner icon="sync" tone="amber" message={note} />}
      {choice && <ConflictSheet {...choice} />}
    </>
  );
}
