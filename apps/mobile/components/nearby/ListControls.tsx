import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';
import { useSorts } from '@/hooks/nearby/use-sorts';
import { setCompact, useNearbySearch } from '@/stores/nearby/search';
import { space } from '@/theme/tokens';
import { MenuButton } from './MenuButton';

interface Props {
  /** How many dogs the list has. */
  summary: string;
  onOpen: (sheet: 'sort' | 'forDog') => void;
}

/** The order, whom it is for and the layout: one quiet line that scrolls away with the list. */
export function ListControls({ summary, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const isCompact = useNearbySearch((search) => search.isCompact);
  const { living, chosen } = useOwnDogs();
  const sort = t(`nearby.sort.${useSorts().inUse}`);
  const hasSeveral = living.length > 1;
  return (
    <View style={styles.controls}>
      <View style={styles.choices}>
        <MenuButton
          label={sort}
          accessibleName={t('nearby.sort.named', { sort })}
          onPress={() => onOpen('sort')}
        />
        {hasSeveral && (
          <MenuButton
            label={
              chosen ? t('nearby.forDog.one', { name: chosen.name }) : t('nearby.forDog.every')
            }
            onPress={() => onOpen('forDog')}
          />
        )}
        <Text
          aria-live="polite"
          variant="footnote"
          colour="secondary"
          style={hasSeveral && styles.ownLine}
        >
          {summary}
        </Text>
      </View>
      <IconButton
        icon={isCompact ? 'image-outline' : 'list-outline'}
        label={t(isCompact ? 'nearby.showCards' : 'nearby.showCompact')}
        colour="text"
        onPress={() => setCompact(!isCompact)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Its touch targets stand in for the gaps above and below.
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginVertical: -space.md,
    paddingLeft: space.xs,
  },
  choices: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    // Into the empty edge of the icon's target, which keeps both menus on one line at 320 wide.
    marginRight: -space.md,
    columnGap: space.md,
  },
  ownLine: { width: '100%', marginTop: -space.sm, marginBottom: space.sm, pointerEvents: 'none' },
});
