import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxCard } from '@/components/inbox/InboxCard';
import { PermissionNote } from '@/components/inbox/PermissionNote';
import { PagedList } from '@/components/layout/PagedList';
import { Notice } from '@/components/ui/Notice';
import { useInbox } from '@/hooks/use-inbox';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, newIds } = useInbox();
  return (
    <PagedList
      query={query}
      header={<PermissionNote />}
      renderItem={(item) => <InboxCard item={item} isNew={newIds.has(item.id)} />}
      empty={
        <Notice
          icon="notifications-outline"
          title={t('inbox.empty')}
          message={t('inbox.emptyHint')}
        />
      }
    />
  );
}
