import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/layout/Page';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { showFailure } from '@/lib/toast';

const SOURCES = [
  { key: 'places', icon: 'business', url: 'https://www.geonames.org/about.html' },
  { key: 'maps', icon: 'map', url: 'https://www.mapbox.com/about/maps' },
  { key: 'streets', icon: 'navigate', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'typeface', icon: 'text', url: 'https://rsms.me/inter' },
  { key: 'icons', icon: 'shapes', url: 'https://ionic.io/ionicons' },
  { key: 'heic', icon: 'image', url: 'https://github.com/hoppergee/heic-to' },
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <RowGroup>
        {SOURCES.map(({ key, icon, url }) => (
          <Row
            key={key}
            icon={icon}
            label={t(`account.settings.credits.${key}`)}
            detail={t(`account.settings.credits.${key}Source`)}
            onPress={() => void openURL(url).catch(showFailure)}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
