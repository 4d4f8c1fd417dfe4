import { billingApi, type Subscription } from '@dos/core/api/businesses/billing';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/hooks/api/use-api';
import { localBilling } from '@/hooks/businesses/billing/local-billing';
import { cacheReply, keyOf } from '@/lib/api/cache';
import { confirm } from '@/lib/device/confirm/confirm';
import { showFailure, showToast } from '@/lib/toast';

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
    showToast(
      t(`businesses.console.subscription.${isSubscribed ? 'restored' : 'nothingToRestore'}`),
    );
  }

  async function askAndCancel(): Promise<void> {
    const isSure = await confirm({
      title: t('businesses.console.subscription.cancelTitle'),
      message: t('businesses.console.subscription.cancelHint'),
      confirmLabel: t('businesses.console.subscription.cancel'),
      cancelLabel: t('businesses.console.subscription.keep'),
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
