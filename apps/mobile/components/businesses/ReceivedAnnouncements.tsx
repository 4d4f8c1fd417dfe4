import type { VisitedListing } from '@dos/core/api/businesses/listings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatMoment } from '@/lib/i18n/dates';

type Props = Pick<VisitedListing, 'announcements'>;

export function ReceivedAnnouncements({ announcements }: Props): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? announcements : announcements.slice(0, 1);
  return (
    <Section title={t('navigation.Announcements')}>
      <Card>
        {shown.map(({ id, text, sentAt }) => (
          <Stack key={id} gap="xs">
            <Text>{text}</Text>
            <Text variant="footnote" colour="secondary">
              {formatMoment(sentAt)}
            </Text>
          </Stack>
        ))}
        {shown.length < announcements.length && (
          <Button
            variant="tinted"
            compact
            label={t('businesses.directory.earlierAnnouncements')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
    </Section>
  );
}
