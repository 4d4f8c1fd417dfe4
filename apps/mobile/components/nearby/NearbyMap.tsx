import { greatCircleKm } from '@dos/core/places/distance';
import { cellCentre, cellOf, type Cell } from '@dos/core/places/grid';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { QueryPage } from '@/components/layout/QueryPage';
import { StaleNote } from '@/components/layout/StaleNote';
import { useBottomClearance } from '@/components/layout/use-bottom-clearance';
import { PlaceMap } from '@/components/places/map/PlaceMap';
import { summariseArea } from '@/hooks/nearby/areas';
import { useOccupiedCells } from '@/hooks/nearby/use-nearby';
import { useNearbyOrigin } from '@/hooks/nearby/use-visiting';
import { useNearbySearch } from '@/stores/nearby/search';
import { size, space } from '@/theme/tokens';
import { AreaMarker } from './AreaMarker';
import { AreaSheet } from './AreaSheet';
import { NoDogs } from './NoDogs';

/** "<1 km" takes in the cells all round, whose far edges are this far out. */
const NARROWEST_VIEW_KM = 1.8;

export function NearbyMap(): ReactNode {
  const { t } = useTranslation();
  const origin = useNearbyOrigin();
  const { radiusKm } = useNearbySearch();
  const query = useOccupiedCells();
  const coveredBottom = useBottomClearance() - space.md;
  const [chosenCells, setChosenCells] = useState<Cell[]>([]);
  const [sheetHeight, setSheetHeight] = useState(0);
  const cells = query.data ?? [];
  const isPending = !query.data && !query.error;

  if (!origin) return null;
  if (cells.length === 0 && !isPending) {
    return <QueryPage query={query}>{() => <NoDogs isPartial={query.isPartial} />}</QueryPage>;
  }

  // Distances run between cell centres, so the rings start from one too.
  const circle = { centre: cellCentre(cellOf(origin)), radiusKm };
  const markers = cells
    .map((one) => ({
      ...one,
      id: String(one.cell),
      position: cellCentre(one.cell),
    }))
    // Nearest first, so that merged markers gather round the viewer.
    .sort(
      (a, b) => greatCircleKm(circle.centre, a.position) - greatCircleKm(circle.centre, b.position),
    );
  const chosen = markers.filter(({ cell }) => chosenCells.includes(cell));

  return (
    <View style={styles.frame}>
      <PlaceMap
        label={t('nearby.map.label')}
        focus={{ ...circle, radiusKm: Math.max(radiusKm, NARROWEST_VIEW_KM) }}
        ring={circle}
        markers={markers}
        renderGroup={(group) => (
          <AreaMarker
            area={summariseArea(group.markers)}
            isChosen={group.markers.some(({ cell }) => chosenCells.includes(cell))}
          />
        )}
        groupLabel={(group) => t('nearby.map.marker', { ...summariseArea(group.markers) })}
        onGroupPress={(group) => setChosenCells(group.markers.map(({ cell }) => cell))}
        coveredBottom={coveredBottom}
        keptInView={chosen[0] && { position: chosen[0].position, coveredBottom: sheetHeight }}
      />
      <View style={styles.note}>
        {isPending && <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />}
        <StaleNote query={query} />
      </View>
      {chosen.length > 0 && (
        <AreaSheet
          key={chosenCells.join()}
          cells={chosen}
          onHeight={setSheetHeight}
          onClose={() => setChosenCells([])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginTop: space.xs },
  note: {
    position: 'absolute',
    top: space.sm,
    right: size.touch + space.lg,
    left: space.sm,
    pointerEvents: 'box-none',
  },
  spinner: { alignSelf: 'flex-start', margin: space.sm },
});
