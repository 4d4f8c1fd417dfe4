import type { Person } from '@dos/core/api/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useBlockedPeople, useUnblock } from '@/hooks/safety/use-blocked';
import { confirm } from '@/lib/device/confirm/confirm';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedPeople();
  const unblock = useUnblock();

  async function askAndUnblock({ id, displayName: name }: Person): Promise<void> {
    const isSure = await confirm({
      title: t('account.settings.blocked.unblockTitle', { name }),
      message: t('account.settings.blocked.unblockHint'),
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
              <Button
                variant="plain"
                compact
                label={t('account.settings.blocked.unblock')}
                accessibleName={t('account.settings.blocked.unblockPerson', {
                  name: person.displayName,
                })}
                onPress={() => void askAndUnblock(person)}
              />
            }
          />
        </Card>
      )}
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
