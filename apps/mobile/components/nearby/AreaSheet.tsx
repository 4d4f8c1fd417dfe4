import type { OccupiedCell } from '@dos/core/api/nearby';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/layout/PagedList';
import { useBottomClearance } from '@/components/layout/use-bottom-clearance';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';
import { summariseArea } from '@/hooks/nearby/areas';
import { refreshNearby } from '@/hooks/nearby/use-nearby';
import { useNearbyDogs } from '@/hooks/nearby/use-nearby-dogs';
import { useAndroidBack } from '@/hooks/ui/use-android-back';
import { paletteStyles } from '@/theme/styles';
import { radius, shadow, space } from '@/theme/tokens';
import { NeighbourRow } from './NeighbourRow';

const ROW_HEIGHT = 88;
const ROWS_IN_VIEW = 2.6;

interface Props {
  cells: OccupiedCell[];
  onHeight: (height: number) => void;
  onClose: () => void;
}

/** A marker's dogs. It is no modal, so the map stays usable and it is still there after a profile. */
export function AreaSheet({ cells, onHeight, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { seeking } = useOwnDogs();
  const query = useNearbyDogs(cells.map(({ cell }) => cell));
  const { count, distance } = summariseArea(cells);
  const title = t('nearby.map.sheet', { count });
  const rows = query.isError ? ROWS_IN_VIEW : Math.min(count, ROWS_IN_VIEW);
  const height = space.md + rows * (ROW_HEIGHT + space.md) + useBottomClearance();
  useAndroidBack(onClose, useIsFocused());

  return (
    <View
      role="dialog"
      aria-label={title}
      style={styles.sheet}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <Inline style={styles.header}>
        <View style={styles.words}>
          <Text role="heading" aria-level={2} aria-live="polite" variant="heading">
            {title}
          </Text>
          <Text variant="footnote" colour="secondary">
            {t('nearby.map.privacy', { distance })}
          </Text>
        </View>
        <IconButton
          icon="close"
          label={t('common.close')}
          colour="secondary"
          ground="fill"
          onPress={onClose}
        />
      </Inline>
      <View style={[styles.list, { height }]}>
        <PagedList
          query={query}
          renderItem={(dog) => <NeighbourRow dog={dog} ownDogs={seeking} />}
          skeleton={<Skeleton count={Math.ceil(rows)} height={ROW_HEIGHT} />}
          empty={
            <Button
              variant="plain"
              label={t('nearby.map.outdated')}
              onPress={() => void refreshNearby()}
            />
          }
        />
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '75%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.page,
    boxShadow: shadow.floating,
  },
  header: { paddingTop: space.md, paddingRight: space.md, paddingLeft: space.xl },
  words: { flex: 1 },
  list: { flexShrink: 1 },
}));
