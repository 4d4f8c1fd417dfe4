import type { DogProfile } from '@dos/core/api/dogs';
import { mostImportantFirst } from '@dos/core/dogs/temperament';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { breedAndAge, temperamentLabel } from '@/hooks/dogs/wording';
import { distanceLabel } from '@/lib/i18n/distance-label';
import { paletteStyles } from '@/theme/styles';
import { space } from '@/theme/tokens';
import { DogPlaceholder } from './DogPlaceholder';
import { TemperamentTags } from './TemperamentTags';

const MOST_TAGS = 3;
/** Enough for the distance tag at the largest text size. */
const DISTANCE_ROOM = 64;

interface Props {
  dog: Omit<DogProfile, 'ownerId' | 'owner' | 'sex' | 'size' | 'notes'> & {
    distanceKm: number | null;
  };
  onPress?: () => void;
  /** On the photo's top right corner. */
  heart?: ReactNode;
  /** Under the tags. */
  hints?: ReactNode;
  /** At the foot. */
  action?: ReactNode;
}

/** The slots sit beside the tappable part, never inside it, so that they can hold buttons. */
export function DogCard({ dog, onPress, heart, hints, action }: Props): ReactNode {
  const styles = useStyles();
  const [cover] = dog.photoUrls;
  const summary = breedAndAge(dog);
  const distance = dog.distanceKm === null ? '' : distanceLabel(dog.distanceKm);
  const tags = mostImportantFirst(dog.temperament).slice(0, MOST_TAGS);
  const name = [dog.name, summary, distance, ...tags.map(temperamentLabel)].filter(Boolean);

  const face = (
    <>
      <View style={styles.picture}>
        {cover ? (
          <Photo url={cover} size="card" focus={dog.coverFocus} style={StyleSheet.absoluteFill} />
        ) : (
          <DogPlaceholder dogId={dog.id} frame="bust" />
        )}
      </View>
      <View style={styles.words}>
        <View>
          <Text variant="heading" numberOfLines={2}>
            {dog.name}
          </Text>
          {summary !== '' && (
            <Text variant="detail" colour="secondary">
              {summary}
            </Text>
          )}
        </View>
        {distance !== '' && (
          <View style={styles.distance}>
            <Tag label={distance} tone="overPhoto" icon="location" />
          </View>
        )}
        <TemperamentTags tags={tags} />
      </View>
    </>
  );

  return (
    <Card flush>
      {onPress ? (
        <Tappable aria-label={name.join(', ')} onPress={() => onPress()}>
          {face}
        </Tappable>
      ) : (
        face
      )}
      {heart && <View style={styles.heart}>{heart}</View>}
      {(hints || action) && (
        <View style={styles.foot}>
          {hints}
          {action}
        </View>
      )}
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  picture: {
    aspectRatio: 4 / 3,
    backgroundColor: palette.fill,
  },
  words: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  // Drawn on the photo, but read after the name, in the order of the button's label.
  distance: {
    position: 'absolute',
    top: -DISTANCE_ROOM,
    left: space.md,
    height: DISTANCE_ROOM - space.md,
    justifyContent: 'flex-end',
  },
  heart: { position: 'absolute', top: space.sm, right: space.sm },
  foot: { gap: space.md, padding: space.lg, paddingTop: 0 },
}));
