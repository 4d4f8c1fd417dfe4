import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/layout/PagedList';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncements } from '@/hooks/businesses/use-announcements';
import { formatMoment } from '@/lib/i18n/dates';
import { AnnouncementForm } from './AnnouncementForm';
import { HintCard } from './HintCard';

interface Props {
  businessId: string;
}

export function AnnouncementList({ businessId }: Props): ReactNode {
  const { t } = useTranslation();
  const announcements = useAnnouncements(businessId);
  return (
    <PagedList
      query={announcements}
      header={
        <Stack gap="xl">
          {/* Only the history can tell whether today's has been sent. */}
          {announcements.data && (
            <AnnouncementForm businessId={businessId} lastSentAt={announcements.data[0]?.sentAt} />
          )}
          <Section title={t('businesses.console.announcements.history')}>{null}</Section>
        </Stack>
      }
      renderItem={({ text, sentAt, radiusKm }) => (
        <Card>
          <Text>{text}</Text>
          <Text variant="footnote" colour="secondary">
            {t('businesses.console.announcements.summary', {
              moment: formatMoment(sentAt),
              km: radiusKm,
            })}
          </Text>
        </Card>
      )}
      empty={<HintCard message={t('businesses.console.announcements.empty')} />}
    />
  );
}
