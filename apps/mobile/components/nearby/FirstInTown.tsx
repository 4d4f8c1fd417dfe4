import { WIDEST_RADIUS_KM } from '@dos/core/api/nearby';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAccount } from '@/hooks/account/use-account';
import { usePassedDogs } from '@/hooks/nearby/passes';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';
import { serverUrl } from '@/lib/api/server-url';
import { shareLink } from '@/lib/device/share-link';
import { showFailure } from '@/lib/toast';
import { NewDogsSwitch } from './NewDogsSwitch';

/** Even the widest radius is empty: what one owner can do to start a pack. */
export function FirstInTown(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { areaName } = useAccount();
  const { living, isKnown } = useOwnDogs();
  const hasPasses = Boolean(usePassedDogs().data?.length);
  const invite = (): void =>
    void shareLink(t('nearby.first.invitation'), serverUrl('/app/')).catch(showFailure);
  return (
    <>
      <Notice
        icon="paw"
        title={t('nearby.first.title', { km: WIDEST_RADIUS_KM })}
        message={t('nearby.first.hint')}
      />
      <RowGroup>
        {isKnown && living.length === 0 && (
          <Row
            icon="add"
            label={t('nearby.fit.addDog')}
            detail={t('nearby.first.addDogHint')}
            onPress={() => navigation.navigate('DogEditor')}
          />
        )}
        <Row
          icon="share-outline"
          label={t('nearby.first.invite')}
          detail={t('nearby.first.inviteHint')}
          onPress={invite}
        />
        <NewDogsSwitch icon="notifications-outline" />
        {hasPasses && (
          <Row
            icon="eye-off-outline"
            label={t('navigation.Passes')}
            detail={t('nearby.passes.review')}
            onPress={() => navigation.navigate('Passes')}
          />
        )}
        <Row
          icon="location-outline"
          label={t('nearby.visit.changeHome')}
          value={areaName ?? undefined}
          onPress={() => navigation.navigate('HomeArea')}
        />
      </RowGroup>
    </>
  );
}
