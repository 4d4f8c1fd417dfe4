import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/layout/Page';
import { AreaChooser } from '@/components/places/AreaChooser';
import { AreaPreview } from '@/components/places/AreaPreview';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/account/use-account';
import { useAreaSave } from '@/hooks/places/area-save';
import { useHomePosition } from '@/hooks/places/use-home-area';

export function HomeAreaScreen(): ReactNode {
  const { t } = useTranslation();
  const { areaName } = useAccount();
  const home = useHomePosition();
  const { saving, choose } = useAreaSave();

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
        <AreaChooser saving={saving} onChoose={choose} />
      </Section>
    </Page>
  );
}
