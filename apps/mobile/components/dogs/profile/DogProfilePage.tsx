import { isCaredFor, type Dog } from '@dos/core/api/dogs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DogPlaceholder } from '@/components/dogs/DogPlaceholder';
import { Page } from '@/components/layout/Page';
import { NeighbourActions } from '@/components/nearby/NeighbourActions';
import { PassRow } from '@/components/nearby/PassRow';
import { HeaderOverPhoto } from '@/components/photos/HeaderOverPhoto';
import { PhotoHero } from '@/components/photos/PhotoHero';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/use-account';
import { dogSummary } from '@/hooks/dogs/detail-wording';
import { distanceLabel } from '@/lib/i18n/distance-label';
import { size, space } from '@/theme/tokens';
import { BeforeMeeting } from './BeforeMeeting';
import { CarerActions } from './CarerActions';
import { DogFacts } from './DogFacts';
import { ShareDog } from './ShareDog';
import { UsualWalks } from './UsualWalks';

const HERO = { least: 300, most: 440 };

interface Props {
  dog: Dog;
  /** Says so when the dog on show may be out of date. */
  staleNote: ReactNode;
}

export function DogProfilePage({ dog, staleNote }: Props): ReactNode {
  const { t } = useTranslation();
  const { visiting } = useAccount();
  const { top } = useSafeAreaInsets();
  const height = Math.min(HERO.most, Math.max(HERO.least, useWindowDimensions().width));
  const [isPastHero, setIsPastHero] = useState(false);
  const distance = !isCaredFor(dog) && dog.distanceKm !== null && distanceLabel(dog.distanceKm);
  const isLiving = !(isCaredFor(dog) && dog.hasDied);
  return (
    <Page
      contentContainerStyle={styles.page}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        setIsPastHero(nativeEvent.contentOffset.y > height - size.tabBar)
      }
    >
      <HeaderOverPhoto title={dog.name} isPastPhoto={isPastHero} />
      <ShareDog dog={dog} />
      <PhotoHero
        fades
        urls={dog.photoUrls}
        subject={dog.name}
        coverFocus={dog.coverFocus}
        focalPoints={dog.focalPoints}
        height={height + top}
      >
        <DogPlaceholder dogId={dog.id} frame="bust" />
      </PhotoHero>
      <Stack gap="xl" style={styles.body}>
        <View style={styles.title}>
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.5} style={styles.name}>
            {dog.name}
          </Text>
          <Inline wrap>
            <Text colour="secondary" style={styles.summary}>
              {dogSummary(dog)}
            </Text>
            {distance && (
              <Tag
                label={visiting ? t('nearby.visit.fromHome', { distance }) : distance}
                icon="location"
              />
            )}
          </Inline>
        </View>
        {staleNote}
        {isLiving && <BeforeMeeting dog={dog} />}
        {isCaredFor(dog) ? <CarerActions dog={dog} /> : <NeighbourActions dog={dog} />}
        {isLiving && <UsualWalks dog={dog} />}
        <DogFacts dog={dog} />
        {!isCaredFor(dog) && <PassRow dog={dog} />}
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { gap: 0, padding: 0 },
  body: { paddingHorizontal: space.lg },
  title: { gap: 2, paddingHorizontal: space.xs },
  name: { fontSize: 32, lineHeight: 38 },
  summary: { flexGrow: 1, flexShrink: 1 },
});
