import type { BlockedPerson } from '@dos/core/api/safety';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { ClosedChats } from '@/components/safety/ClosedChats';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useBlockedPeople, useUnblock } from '@/hooks/safety/use-blocked';
import { openReport } from '@/hooks/safety/use-safety';
import { confirm } from '@/lib/device/confirm/confirm';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedPeople();
  const unblock = useUnblock();

  async function askAndUnblock({ id, displayName: name, isDeleted }: BlockedPerson): Promise<void> {
    const isSure = await confirm({
      title: t('account.settings.blocked.unblockTitle', { name }),
      message: t(`account.settings.blocked.${isDeleted ? 'unblockDeletedHint' : 'unblockHint'}`),
      confirmLabel: t('account.settings.blocked.unblock'),
      destructive: false,
    });
    if (isSure) unblock.mutate({ params: { userId: id } });
  }

  return (
    <PagedList
      query={query}
      renderItem={(person) => (
        <Card flush>
          <Row
            leading={<Avatar person={person} />}
            label={person.displayName}
            trailing={
              <>
                <IconButton
                  icon="flag-outline"
                  label={t('safety.reportPerson', { name: person.displayName })}
                  onPress={() => openReport({ type: 'user', id: person.id })}
                />
                <Button
                  variant="plain"
                  compact
                  label={t('account.settings.blocked.unblock')}
                  accessibleName={t('account.settings.blocked.unblockPerson', {
                    name: person.displayName,
                  })}
                  onPress={() => void askAndUnblock(person)}
                />
              </>
            }
          />
        </Card>
      )}
      footer={<ClosedChats />}
      empty={
        <Notice
          icon="ban"
          title={t('account.settings.blocked.empty')}
          message={t('account.settings.blocked.emptyHint')}
        />
      }
    />
  );
}
