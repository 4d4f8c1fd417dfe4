import type { Walk } from '@dos/core/api/walks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { useAccount } from '@/hooks/account/use-account';
import { useCompanionChoice, useWalkChanges } from '@/hooks/walks/use-walk-changes';
import { confirm } from '@/lib/device/confirm/confirm';
import { CompanionField } from './CompanionField';

interface Props {
  walk: Walk;
}

/** Cancel for the organiser, leave for those who are going, and join for everyone else. */
export function WalkActions({ walk }: Props): ReactNode {
  const { t } = useTranslation();
  const isOrganizer = walk.organizerId === useAccount().id;
  const changes = useWalkChanges();
  const companions = useCompanionChoice();
  const params = { id: walk.id };

  async function askAnd(action: 'cancel' | 'leave'): Promise<void> {
    const isSure = await confirm({
      title: t(`walks.${action}Title`),
      message: t(`walks.${action}Hint`, { name: walk.organizer.displayName }),
      confirmLabel: t(`walks.${action}`),
      cancelLabel: t('walks.keepPlans'),
    });
    if (!isSure) return;
    if (action === 'cancel') changes.cancel.mutate({ params });
    else changes.leave.mutate({ params, query: { expected: 'going' } });
  }

  if (walk.myStatus === 'going') {
    const action = isOrganizer ? 'cancel' : 'leave';
    return (
      <Button
        variant="plainDanger"
        label={t(`walks.${action}`)}
        busy={changes[action].isPending}
        onPress={() => void askAnd(action)}
      />
    );
  }
  return (
    <Stack>
      <CompanionField {...companions} />
      <Button
        label={t('walks.join')}
        busy={changes.join.isPending}
        onPress={() =>
          changes.join.mutate({
            params,
            query: { expected: walk.myStatus ?? 'outside' },
            body: { dogIds: companions.dogIds },
          })
        }
      />
      {walk.myStatus === 'invited' && (
        <Button
          variant="plain"
          label={t('walks.decline')}
          busy={changes.leave.isPending}
          onPress={() => changes.leave.mutate({ params, query: { expected: 'invited' } })}
        />
      )}
    </Stack>
  );
}
