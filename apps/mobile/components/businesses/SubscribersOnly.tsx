import type { ReactNode } from 'react';
import { QueryPage } from '@/components/layout/QueryPage';
import { Notice } from '@/components/ui/Notice';
import { useSubscription } from '@/hooks/businesses/use-subscription';
import { SubscriptionCard } from './SubscriptionCard';

interface Props {
  businessId: string;
  lockedTitle: string;
  children: ReactNode;
}

export function SubscribersOnly({ businessId, lockedTitle, children }: Props): ReactNode {
  const query = useSubscription(businessId);
  if (query.data?.isSubscribed) return children;
  return (
    <QueryPage query={query}>
      {(subscription) => (
        <>
          <Notice icon="lock-closed-outline" title={lockedTitle} />
          <SubscriptionCard businessId={businessId} subscription={subscription} />
        </>
      )}
    </QueryPage>
  );
}
