import type { Person } from '@dos/core/api/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useBlockedPeople, useUnblock } from '@/hooks/use-blocked';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedPeople();
  const unblock = useUnblock();

  async function askAndUnblock({ id, displayName: name }: Person): Promise<void> {
    const isSure = await confirm({
      title: t('settings.blocked.unblockTitle', { name }),
      message: t('settings.blocked.unblockHint'),
      confirmLabel: t('settings.blocked.unblock'),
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
                label={t('settings.blocked.unblock')}
                accessibleName={t('settings.blocked.unblockPerson', { name: person.displayName })}
                onPress={() => void askAndUnblock(person)}
              />
            }
          />
        </Card>
      )}
      empty={
        <Notice
          icon="ban"
          title={t('settings.blocked.empty')}
          message={t('settings.blocked.emptyHint')}
        />
      }
    />
  );
}
