import type { Person } from '@dos/core/api/common';
import { walksApi, type JoinedWalk } from '@dos/core/api/walks';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/use-account';
import { useApiMutation } from '@/hooks/api/use-api';
import type { MenuItem } from '@/hooks/ui/menu-item';
import { confirm } from '@/lib/device/confirm/confirm';
import { showToast } from '@/lib/toast';

/** "Remove from this walk", for its organiser while it is still to come. */
export function useWalkRemoval(walk: JoinedWalk, person: Person): MenuItem | null {
  const { t } = useTranslation();
  const isOrganiser = useAccount().id === walk.organizerId;
  const name = person.displayName;
  const removal = useApiMutation(walksApi.removeParticipant, {
    onSuccess: () => showToast(t('safety.removed', { name })),
  });

  async function askAndRemove(): Promise<void> {
    const isSure = await confirm({
      title: t('safety.removeTitle', { name }),
      message: t('safety.removeHint'),
      confirmLabel: t('safety.removeConfirm'),
    });
    if (isSure) removal.mutate({ params: { id: walk.id, userId: person.id } });
  }

  if (!isOrganiser || walk.status !== 'planned') return null;
  return {
    label: t('safety.remove'),
    icon: 'person-remove-outline',
    onPress: () => void askAndRemove(),
  };
}
