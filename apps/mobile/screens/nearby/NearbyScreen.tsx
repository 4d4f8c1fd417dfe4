import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { TabPage } from '@/components/layout/TabPage';
import { AreaButton } from '@/components/nearby/AreaButton';
import { NearbyList } from '@/components/nearby/NearbyList';
import { SearchBar } from '@/components/nearby/SearchBar';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { refreshNearby } from '@/hooks/nearby/use-nearby';
import { useHomePosition } from '@/hooks/places/use-home-area';
import type { TabParams } from '@/navigation/params';
import { useNearbySearch } from '@/stores/nearby/search';
import { size } from '@/theme/tokens';

interface Props extends BottomTabScreenProps<TabParams, 'Nearby'> {
  /** These two are handed in because a browser downloads them after the first paint. */
  FilterSheet: ComponentType<{ onClose: () => void }>;
  NearbyMap: ComponentType;
}

export function NearbyScreen({ navigation, FilterSheet, NearbyMap }: Props): ReactNode {
  const { t } = useTranslation();
  const [showsMap, setShowsMap] = useState(false);
  const [isFiltering, setIsFiltering] = useState(false);
  // Another search or area is another list, which starts at its top.
  const listKey = JSON.stringify([useNearbySearch(), useHomePosition()]);

  // A browser has no pull to refresh, so tapping the tab does it too.
  useEffect(() => navigation.addListener('tabPress', () => void refreshNearby()), [navigation]);

  const actions = (
    <Inline gap="xs" style={styles.actions}>
      <AreaButton />
      <IconButton
        icon={showsMap ? 'list' : 'map-outline'}
        label={t(showsMap ? 'nearby.showList' : 'nearby.showMap')}
        colour="text"
        ground="fill"
        onPress={() => setShowsMap(!showsMap)}
      />
    </Inline>
  );

  return (
    <TabPage title={t('navigation.Nearby')} action={actions}>
      <SearchBar onOpenFilters={() => setIsFiltering(true)} />
      <View style={styles.body}>
        <View aria-hidden={showsMap} style={[StyleSheet.absoluteFill, showsMap && styles.unseen]}>
          <NearbyList key={listKey} />
        </View>
        {showsMap && <NearbyMap />}
      </View>
      {isFiltering && <FilterSheet onClose={() => setIsFiltering(false)} />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  // Takes all that the title leaves, so that a long town name shortens instead of wrapping.
  actions: { flexGrow: 100, flexBasis: 2.5 * size.touch, justifyContent: 'flex-end' },
  body: { flex: 1 },
  // Still laid out under the map, so that it keeps its scroll position.
  unseen: Platform.select<ViewStyle>({
    web: { visibility: 'hidden' } as ViewStyle,
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
