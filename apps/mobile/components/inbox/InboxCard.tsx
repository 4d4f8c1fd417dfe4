import type { InboxItem, InboxTopic } from '@dos/core/api/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { openSubject } from '@/hooks/inbox/open-subject';
import { formatRecency } from '@/lib/i18n/relative-time';
import type { IconName } from '@/theme/icons';

interface Props {
  item: InboxItem;
  isNew: boolean;
}

const ICONS: Record<InboxTopic, IconName> = {
  messages: 'chatbubble-outline',
  friends: 'person-add-outline',
  walks: 'footsteps-outline',
  carers: 'people-outline',
  health: 'medkit-outline',
  reviews: 'star-outline',
  announcements: 'megaphone-outline',
  account: 'download-outline',
  nearby: 'paw-outline',
  moderation: 'shield-outline',
};

export function InboxCard({ item, isNew }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card flush>
      <Row
        icon={ICONS[item.topic]}
        label={item.title}
        detail={item.body}
        value={isNew ? undefined : formatRecency(item.createdAt)}
        trailing={isNew ? <Tag tone="blue" label={t('inbox.new')} /> : undefined}
        onPress={() => openSubject({ type: item.subjectType, id: item.subjectId })}
      />
    </Card>
  );
}
