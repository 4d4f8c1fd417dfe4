import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePickerSheet } from '@/components/places/map/PlacePickerSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAccount } from '@/hooks/account/use-account';
import { useVisits } from '@/hooks/nearby/use-visiting';
import { useNearbySearch } from '@/stores/nearby/search';

interface Props {
  onClose: () => void;
}

/** Picks a town to look around. Moving house is one step further, so that it is never a slip. */
export function VisitSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { areaName } = useAccount();
  const radiusKm = useNearbySearch((search) => search.radiusKm);
  const { visit, isSaving } = useVisits();
  return (
    <PlacePickerSheet
      title={t('nearby.visit.title')}
      confirmLabel={t('nearby.visit.start')}
      radiusKm={radiusKm}
      busy={isSaving}
      onConfirm={(position) => visit(position, onClose)}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          icon="home"
          label={t('nearby.visit.changeHome')}
          detail={areaName ? t('nearby.visit.staysHome', { name: areaName }) : undefined}
          onPress={() => {
            onClose();
            navigation.navigate('HomeArea');
          }}
        />
      </RowGroup>
    </PlacePickerSheet>
  );
}
