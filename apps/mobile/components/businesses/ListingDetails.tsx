import type { Listing } from '@dos/core/api/businesses/listings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoHero } from '@/components/photos/PhotoHero';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useListingVisit } from '@/hooks/businesses/use-listing-visit';
import { ListingHeading } from './ListingHeading';

const PHOTO_HEIGHT = 220;

interface Props {
  listing: Listing;
}

export function ListingDetails({ listing }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const call = useListingVisit(listing);
  const { id: businessId, name, photoUrls, hours, description } = listing;
  const hasReviewed = 'myReview' in listing && listing.myReview !== null;
  const passages = [
    { title: t('businesses.directory.hours'), text: hours },
    { title: t('businesses.directory.about'), text: description },
  ].filter(({ text }) => text !== '');

  return (
    <>
      {photoUrls.length > 0 && (
        <Card flush>
          <PhotoHero urls={photoUrls} subject={name} height={PHOTO_HEIGHT} />
        </Card>
      )}
      <ListingHeading listing={listing} />
      <RowGroup>
        <Row
          icon="call"
          kind="action"
          label={t('businesses.directory.call', { phone: listing.phoneLabel })}
          onPress={call}
        />
        <Row icon="location" label={listing.address} />
      </RowGroup>
      {passages.map(({ title, text }) => (
        <Section key={title} title={title}>
          <Card>
            <Text>{text}</Text>
          </Card>
        </Section>
      ))}
      {listing.isMine ? (
        <Button
          variant="tinted"
          label={t('businesses.directory.manage')}
          onPress={() => navigation.navigate('ListingConsole', { businessId })}
        />
      ) : (
        <Button
          icon="star-outline"
          label={t(hasReviewed ? 'businesses.directory.edit' : 'businesses.directory.write')}
          onPress={() => navigation.navigate('Review', { businessId })}
        />
      )}
    </>
  );
}
