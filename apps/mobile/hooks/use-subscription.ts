import { billingApi, type Subscription } from '@dos/core/api/billing';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui/confirm';
import { cacheReply, keyOf } from '@/lib/api/cache';
import { localBilling } from '@/lib/billing/local-billing';
import { showFailure, showToast } from '@/lib/toast';
import { useApiMutation } from './use-api';

/** Ready to spread on a `Button`. */
interface Action {
  onPress: () => void;
  busy: boolean;
}

export function useSubscription(businessId: string): UseQueryResult<Subscription> {
  return useQuery({
    queryKey: keyOf(billingApi.read, { params: { id: businessId } }),
    queryFn: localBilling(businessId).getStatus,
    meta: { retention: 'recent' },
  });
}

export function useBillingActions(
  businessId: string,
): Record<'purchase' | 'restore' | 'cancel', Action> {
  const { t } = useTranslation();
  const billing = localBilling(businessId);
  const params = { id: businessId };
  const outcome = {
    onSuccess: (subscription: Subscription) =>
      cacheReply(billingApi.read, { params }, subscription),
    onError: showFailure,
  };
  const purchase = useMutation({ mutationFn: billing.purchase, ...outcome });
  const restore = useMutation({ mutationFn: billing.restore, ...outcome });
  const report = useApiMutation(billingApi.report, outcome);

  function tellRestored({ isSubscribed }: Subscription): void {
    showToast(t(`business.subscription.${isSubscribed ? 'restored' : 'nothingToRestore'}`));
  }

  async function askAndCancel(): Promise<void> {
    const isSure = await confirm({
      title: t('business.subscription.cancelTitle'),
      message: t('business.subscription.cancelHint'),
      confirmLabel: t('business.subscription.cancel'),
      cancelLabel: t('business.subscription.keep'),
    });
    if (isSure) report.mutate({ params, body: { subscriptionStatus: 'cancelled' } });
  }

  return {
    purchase: { onPress: () => purchase.mutate(), busy: purchase.isPending },
    restore: {
      onPress: () => restore.mutate(undefined, { onSuccess: tellRestored }),
      busy: restore.isPending,
    },
    cancel: { onPress: () => void askAndCancel(), busy: report.isPending },
  };
}
