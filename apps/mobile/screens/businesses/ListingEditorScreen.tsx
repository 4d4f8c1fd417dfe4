import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingForm } from '@/components/businesses/ListingForm';
import { HeaderOptions } from '@/components/layout/HeaderOptions';
import { Page } from '@/components/layout/Page';
import { QueryPage } from '@/components/layout/QueryPage';
import { LimitNote } from '@/components/safety/LimitNote';
import { useOwnListing } from '@/hooks/businesses/use-listings';
import type { ScreenProps } from '@/navigation/params';

function SavedListingEditor({ id, onSaved }: { id: string; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <HeaderOptions title={t('businesses.console.edit')} />
      <QueryPage query={useOwnListing(id)}>
        {(listing) => <ListingForm saved={listing} onSaved={onSaved} />}
      </QueryPage>
    </>
  );
}

export function ListingEditorScreen({
  route,
  navigation,
}: ScreenProps<'ListingEditor'>): ReactNode {
  const businessId = route.params?.businessId;
  if (businessId) return <SavedListingEditor id={businessId} onSaved={navigation.goBack} />;
  return (
    <Page>
      <LimitNote limit="listings" />
      <ListingForm onSaved={({ id }) => navigation.replace('ListingConsole', { businessId: id })} />
    </Page>
  );
}
