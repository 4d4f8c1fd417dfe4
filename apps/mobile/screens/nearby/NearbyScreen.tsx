import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { TabPage } from '@/components/layout/TabPage';
import { AreaButton } from '@/components/nearby/AreaButton';
import { NameSearch } from '@/components/nearby/NameSearch';
import { NearbyList } from '@/components/nearby/NearbyList';
import { SearchBar } from '@/components/nearby/SearchBar';
import type { NearbySheetProps } from '@/components/nearby/sheets/NearbySheet';
import { VisitBar } from '@/components/nearby/VisitBar';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { refreshNearby } from '@/hooks/nearby/use-nearby';
import type { TabParams } from '@/navigation/params';
import { size, space } from '@/theme/tokens';

interface Props extends BottomTabScreenProps<TabParams, 'Nearby'> {
  /** These two are handed in because a browser downloads them after the first paint. */
  NearbySheet: ComponentType<NearbySheetProps>;
  NearbyMap: ComponentType;
}

export function NearbyScreen({ navigation, NearbySheet, NearbyMap }: Props): ReactNode {
  const { t } = useTranslation();
  const [showsMap, setShowsMap] = useState(false);
  const [isSeekingName, setIsSeekingName] = useState(false);
  const [sheet, setSheet] = useState<NearbySheetProps['name']>();

  // A browser has no pull to refresh, so tapping the tab does it too.
  useEffect(() => navigation.addListener('tabPress', () => void refreshNearby()), [navigation]);

  const actions = (
    <Inline gap="xs" style={styles.actions}>
      <AreaButton onPress={() => setSheet('visit')} />
      <IconButton
        icon="search"
        label={t(isSeekingName ? 'nearby.name.close' : 'nearby.name.label')}
        colour={isSeekingName ? 'white' : 'text'}
        ground={isSeekingName ? 'solidBlue' : 'fill'}
        onPress={() => setIsSeekingName(!isSeekingName)}
        style={styles.search}
      />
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
      {isSeekingName && <NameSearch onClose={() => setIsSeekingName(false)} />}
      <SearchBar onOpenFilters={() => setSheet('filters')} />
      <VisitBar />
      <View style={styles.body}>
        <View aria-hidden={showsMap} style={[StyleSheet.absoluteFill, showsMap && styles.unseen]}>
          <NearbyList onOpen={setSheet} />
        </View>
        {showsMap && <NearbyMap />}
      </View>
      {sheet && <NearbySheet name={sheet} onClose={() => setSheet(undefined)} />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  // Takes all that the title leaves, so that a long town name shortens instead of wrapping.
  actions: { flexGrow: 100, flexBasis: 3.25 * size.touch, justifyContent: 'flex-end' },
  search: { marginRight: -space.xs },
  body: { flex: 1 },
  // Still laid out under the map, so that it keeps its scroll position.
  unseen: Platform.select<ViewStyle>({
    web: { visibility: 'hidden' } as ViewStyle,
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
