import type { Subscription } from '@dos/core/api/businesses/billing';
import { limits } from '@dos/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useBillingActions } from '@/hooks/businesses/use-subscription';
import { formatMoment } from '@/lib/i18n/dates';

const TONES = {
  none: 'neutral',
  active: 'green',
  past_due: 'amber',
  cancelled: 'neutral',
} as const;

interface Props {
  businessId: string;
  subscription: Subscription;
}

export function SubscriptionCard({ businessId, subscription }: Props): ReactNode {
  const { t } = useTranslation();
  const { purchase, restore, cancel } = useBillingActions(businessId);
  const { subscriptionStatus: status, isSubscribed, graceEndsAt } = subscription;
  return (
    <Card>
      <Inline wrap style={styles.heading}>
        <Text role="heading" aria-level={2} strong>
          {t('businesses.console.subscription.title')}
        </Text>
        <Tag tone={TONES[status]} label={t(`businesses.console.subscription.status.${status}`)} />
      </Inline>
      <Text variant="detail" colour="secondary">
        {graceEndsAt
          ? t('businesses.console.subscription.grace', { moment: formatMoment(graceEndsAt) })
          : t('businesses.console.subscription.offer', { km: limits.announcementKm })}
      </Text>
      {status !== 'active' && (
        <Button
          label={t(`businesses.console.subscription.${isSubscribed ? 'pay' : 'purchase'}`)}
          {...purchase}
        />
      )}
      {isSubscribed ? (
        <Button
          compact
          variant="plainDanger"
          label={t('businesses.console.subscription.cancel')}
          {...cancel}
        />
      ) : (
        <Button
          compact
          variant="plain"
          label={t('businesses.console.subscription.restore')}
          {...restore}
        />
      )}
      <Text variant="footnote" colour="secondary" centred>
        {t('businesses.console.subscription.testNote')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });
