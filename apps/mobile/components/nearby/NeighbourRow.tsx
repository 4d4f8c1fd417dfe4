import type { CaredDog } from '@dos/core/api/dogs';
import type { NearbyDog } from '@dos/core/api/nearby';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { DogCover } from '@/components/dogs/DogCover';
import { FriendButton } from '@/components/friends/FriendButton';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { cardWording, spokenName } from '@/hooks/dogs/card-wording';
import { useHasLargeText } from '@/hooks/ui/use-has-large-text';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';
import { FitHints } from './FitHints';
import { Heart } from './Heart';

const PHOTO_SIDE = 72;
const MOST_TAGS = 2;
const TAG_INKS = { warning: 'amber', care: 'blue', trait: 'text' } as const;

interface Props {
  dog: NearbyDog;
  ownDogs: CaredDog[];
}

/** All that a card says, in a fifth of its height. */
export function NeighbourRow({ dog, ownDogs }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { summary, distance, build, marks, tags } = cardWording(dog, MOST_TAGS);
  const glance = `${distance} · ${build}`;
  const spoken = spokenName(dog.name, glance, summary, ...tags, ...marks);
  const open = (): void => navigation.navigate('Dog', { dogId: dog.id });

  return (
    <Card flush style={[styles.row, hasLargeText && styles.column]}>
      <Tappable aria-hidden tabIndex={-1} onPress={open} style={styles.picture}>
        <DogCover dog={dog} size="thumb" />
        {marks.map(({ label, tone }) => (
          <View key={label} style={[styles.mark, styles[tone]]}>
            <Text variant="caption" colour={tone} strong maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </View>
        ))}
      </Tappable>
      <View style={[styles.words, hasLargeText && styles.underPicture]}>
        <Tappable aria-label={spoken} onPress={open}>
          <View style={styles.title}>
            <Text strong numberOfLines={1} style={styles.name}>
              {dog.name}
            </Text>
            <Text variant="caption" colour="secondary">
              {glance}
            </Text>
          </View>
          <Text variant="caption" colour="secondary">
            {summary}
          </Text>
          {tags.length > 0 && (
            <Text variant="caption">
              {tags.map(({ label, kind }, place) => (
                <Fragment key={label}>
                  {place > 0 && ' · '}
                  <Text variant="caption" colour={TAG_INKS[kind]} strong={kind !== 'trait'}>
                    {label}
                  </Text>
                </Fragment>
              ))}
            </Text>
          )}
        </Tappable>
        <FitHints small dog={dog} ownDogs={ownDogs} />
      </View>
      <View style={hasLargeText ? styles.besidePicture : styles.actions}>
        <Heart dog={dog} />
        <FriendButton iconOnly person={dog.owner} link={dog.friendship} via={{ dogs: [dog] }} />
      </View>
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.xs, paddingRight: 2 },
  picture: {
    width: PHOTO_SIDE,
    height: PHOTO_SIDE,
    alignSelf: 'flex-start',
    margin: space.sm,
    marginRight: 0,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: palette.fill,
  },
  // Each has a corner of its own, clear of the dog's face.
  mark: { position: 'absolute', left: 0, paddingHorizontal: space.xs },
  blue: { top: 0, borderBottomRightRadius: 6, backgroundColor: palette.blueTint },
  green: { bottom: 0, borderTopRightRadius: 6, backgroundColor: palette.greenTint },
  column: { flexDirection: 'column', alignItems: 'stretch' },
  underPicture: { flexBasis: 'auto', paddingBottom: space.sm },
  besidePicture: { position: 'absolute', top: space.sm, right: space.sm, flexDirection: 'row' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingVertical: space.xs, paddingLeft: 10 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  actions: { alignSelf: 'flex-start' },
  name: { maxWidth: '100%' },
}));
