import { businessesApi, type Listing } from '@dos/core/api/businesses';
import { openURL } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/lib/toast';
import { useApiMutation } from './use-api';

/** Counts a view of the listing, and returns the function that calls it. */
export function useListingVisit({ id, phone, phoneLabel }: Listing): () => void {
  const { t } = useTranslation();
  // A count that is lost offline is nothing to trouble the visitor with.
  const { mutate: count } = useApiMutation(businessesApi.countTap, { onError: () => undefined });

  useEffect(() => count({ params: { id }, body: { kind: 'view' } }), [count, id]);

  return () => {
    count({ params: { id }, body: { kind: 'call' } });
    openURL(`tel:${phone}`).catch(() => showToast(t('services.cannotCall', { phone: phoneLabel })));
  };
}
