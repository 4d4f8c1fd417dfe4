import { hasJoined, type Walk } from '@dos/core/api/walks';
import { cellCentre, cellOf } from '@dos/core/places/grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlaceMap } from '@/components/places/map/PlaceMap';
import { PlaceRow } from '@/components/places/PlaceRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { describeArea } from '@/hooks/walks/wording';

interface Props {
  walk: Walk;
}

const RADIUS_KM = 1.2;

/** A pin for those who have joined. Others get a shaded cell, which does not pass for a point. */
export function MeetingPlace({ walk }: Props): ReactNode {
  const { t } = useTranslation();
  const point = { lat: walk.areaLat, lng: walk.areaLng };

  if (hasJoined(walk)) {
    return (
      <Card flush>
        <PlaceMap
          label={t('walks.exactMap')}
          focus={{ centre: point, radiusKm: RADIUS_KM }}
          picked={point}
          style={styles.map}
        />
        <PlaceRow place={{ ...point, name: walk.areaLabel }} detail={describeArea(walk)} />
      </Card>
    );
  }

  const cell = cellOf(point);
  const centre = cellCentre(cell);
  return (
    <Card flush>
      <PlaceMap
        label={t('walks.roughMap')}
        focus={{ centre, radiusKm: RADIUS_KM }}
        markers={[{ id: walk.id, position: centre, cell }]}
        renderGroup={() => <Icon name="walk" size={24} colour="blue" />}
        groupLabel={() => t('walks.roughArea')}
        style={styles.map}
      />
      <Row
        icon="lock-closed"
        label={describeArea(walk)}
        detail={t(walk.status === 'planned' ? 'walks.joinToSee' : 'walks.roughArea')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
