import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { PLACE_ACTION, openPlace } from '@/lib/device/place/open-place';
import type { Place } from '@/lib/device/place/place';

interface Props {
  place: Place;
  detail?: string;
}

/** Hands a place to the user's own maps, since ours may have no streets. */
export function PlaceRow({ place, detail }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon="location"
      kind="action"
      label={'address' in place ? place.address : place.name}
      detail={detail}
      value={t(PLACE_ACTION)}
      onPress={() => void openPlace(place)}
    />
  );
}
