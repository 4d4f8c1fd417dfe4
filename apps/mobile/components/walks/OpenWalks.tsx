import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useOpenWalks } from '@/hooks/walks/use-walks';
import { formatMoment } from '@/lib/i18n/dates';
import { distanceLabel } from '@/lib/i18n/distance-label';
import { space } from '@/theme/tokens';

const WALKS_IN_VIEW = 2;

/** A strip for a list that has the usual gutters. Nothing while there are no walks. */
export function OpenWalks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: walks = [], hasNextPage, isFetchingNextPage, fetchNextPage } = useOpenWalks();
  // A whole page of walks takes longer to draw than the first dogs, so most follow a frame later.
  const drawn = useDeferredValue(Infinity, WALKS_IN_VIEW);
  if (walks.length === 0) return null;
  return (
    <Section title={t('walks.openNearby')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {walks.slice(0, drawn).map(({ id, title, startAt, distanceKm }) => (
          <Card key={id} flush style={[styles.card, walks.length === 1 && styles.onlyCard]}>
            <Row
              icon="walk"
              label={title}
              labelLines={1}
              detail={`${formatMoment(startAt)} · ${distanceLabel(distanceKm ?? 1)}`}
              onPress={() => navigation.navigate('Walk', { walkId: id })}
            />
          </Card>
        ))}
        {hasNextPage && (
          <Button
            variant="tinted"
            compact
            label={t('walks.moreOpen')}
            busy={isFetchingNextPage}
            onPress={() => void fetchNextPage()}
          />
        )}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Reaches past the gutters, and leaves room for the cards' shadows.
  strip: { marginHorizontal: -space.lg, marginVertical: -space.sm },
  cards: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  card: { width: 288 },
  onlyCard: { flexGrow: 1 },
});
