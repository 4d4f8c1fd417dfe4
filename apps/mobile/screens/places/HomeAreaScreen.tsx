import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/layout/Page';
import { AreaChooser } from '@/components/places/AreaChooser';
import { AreaPreview } from '@/components/places/AreaPreview';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAccount, useAccountUpdate } from '@/hooks/account/use-account';
import { useHomePosition } from '@/hooks/places/use-home-area';
import { showToast } from '@/lib/toast';

export function HomeAreaScreen(): ReactNode {
  const { t } = useTranslation();
  const { areaName } = useAccount();
  const home = useHomePosition();
  const update = useAccountUpdate();

  // After the render, because a toast shown in the closing picker would leave with it.
  useEffect(() => {
    if (update.isSuccess) showToast(t('places.area.saved'));
  }, [update.isSuccess, t]);

  return (
    <Page>
      {home && (
        <Section title={t('places.area.othersSee')}>
          <AreaPreview position={home} name={areaName} />
          <RowGroup>
            <Row label={t('places.area.position')} detail={`${home.lat}, ${home.lng}`} />
          </RowGroup>
        </Section>
      )}
      <Section title={t('places.area.change')} footer={t('places.area.staysPut')}>
        <AreaChooser
          isSaving={update.isPending}
          onChoose={({ lat, lng }, done) =>
            update.mutate({ body: { approxLat: lat, approxLng: lng } }, { onSuccess: done })
          }
        />
      </Section>
    </Page>
  );
}
