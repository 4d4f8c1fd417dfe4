import { cellCentre, cellOf, type Position } from '@dos/core/places/grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlaceMap } from '@/components/places/map/PlaceMap';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

interface Props {
  position: Position;
  /** Missing while it loads. */
  name?: string | null;
}

const RADIUS_KM = 1.5;

/** The shaded cell that stands for a user's dogs on other people's maps. */
export function AreaPreview({ position, name }: Props): ReactNode {
  const { t } = useTranslation();
  const cell = cellOf(position);
  const centre = cellCentre(cell);
  return (
    <Card flush>
      <PlaceMap
        label={t('places.area.map')}
        focus={{ centre, radiusKm: RADIUS_KM }}
        markers={[{ id: 'area', position: centre, cell }]}
        renderGroup={() => <Icon name="paw" size={24} colour="blue" />}
        groupLabel={() => t('places.area.patch')}
        style={styles.map}
      />
      <Stack gap="xs" style={styles.words}>
        <Text role="status" aria-live="polite" variant="heading">
          {name ?? t('places.area.patch')}
        </Text>
        <Text variant="detail" colour="secondary">
          {t('places.area.explanation')}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  words: { padding: space.lg },
});
