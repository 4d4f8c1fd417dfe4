import { businessesApi, type Listing } from '@dos/core/api/businesses/listings';
import { openURL } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/hooks/api/use-api';
import { showToast } from '@/lib/toast';

/** Counts a view of the listing, and returns the function that calls it. */
export function useListingVisit({ id, phone, phoneLabel }: Listing): () => void {
  const { t } = useTranslation();
  // A count that is lost offline is nothing to trouble the visitor with.
  const { mutate: count } = useApiMutation(businessesApi.countTap, { onError: () => undefined });

  useEffect(() => count({ params: { id }, body: { kind: 'view' } }), [count, id]);

  return () => {
    count({ params: { id }, body: { kind: 'call' } });
    openURL(`tel:${phone}`).catch(() =>
      showToast(t('businesses.directory.cannotCall', { phone: phoneLabel })),
    );
  };
}
