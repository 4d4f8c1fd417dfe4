import type { Listing, VisitedListing } from '@dos/core/api/businesses/listings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoHero } from '@/components/photos/PhotoHero';
import { PlaceRow } from '@/components/places/PlaceRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useListingVisit } from '@/hooks/businesses/use-listing-visit';
import { DeleteReviewButton } from './DeleteReviewButton';
import { ListingHeading } from './ListingHeading';
import { ReceivedAnnouncements } from './ReceivedAnnouncements';

const PHOTO_HEIGHT = 220;

interface Props {
  /** One that came from a list lacks the visitor's own parts. */
  listing: Listing & Partial<VisitedListing>;
}

export function ListingDetails({ listing }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const call = useListingVisit(listing);
  const { id: businessId, name, photoUrls, hours, description } = listing;
  const { address, lat, lng, myReview, announcements = [] } = listing;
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
      {announcements.length > 0 && <ReceivedAnnouncements announcements={announcements} />}
      <RowGroup>
        <Row
          icon="call"
          kind="action"
          label={t('businesses.directory.call', { phone: listing.phoneLabel })}
          onPress={call}
        />
        <PlaceRow place={{ address, lat, lng }} />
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
          label={t(myReview ? 'businesses.directory.edit' : 'businesses.directory.write')}
          onPress={() => navigation.navigate('Review', { businessId })}
        />
      )}
      {myReview && <DeleteReviewButton review={myReview} businessName={name} />}
    </>
  );
}
