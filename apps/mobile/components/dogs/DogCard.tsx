import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { cardWording, spokenName, type CardDog } from '@/hooks/dogs/card-wording';
import { useHasLargeText } from '@/hooks/ui/use-has-large-text';
import { paletteStyles } from '@/theme/styles';
import { size, space } from '@/theme/tokens';
import { DogCover } from './DogCover';

const MOST_TAGS = 3;
const TAG_LOOKS = {
  warning: { tone: 'amber', icon: 'alert-circle-outline' },
  care: { tone: 'blue', icon: 'hand-left-outline' },
  trait: {},
} as const;

interface Props {
  dog: CardDog;
  onPress?: () => void;
  /** In the top right corner. */
  heart?: ReactNode;
  /** Under the tags. */
  hints?: ReactNode;
  /** At the foot. */
  action?: ReactNode;
}

/** The slots sit beside the tappable part, never inside it, so that they can hold buttons. */
export function DogCard({ dog, onPress, heart, hints, action }: Props): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { summary, distance, build, marks, tags } = cardWording(dog, MOST_TAGS);
  const spoken = spokenName(dog.name, summary, distance, build, ...marks, ...tags);

  const face = (
    <>
      <View style={!hasLargeText && styles.photoFirst}>
        <View style={[styles.title, hasLargeText && styles.besideHeart]}>
          <Text variant="heading" numberOfLines={2}>
            {dog.name}
          </Text>
          {summary !== '' && (
            <Text variant="detail" colour="secondary">
              {summary}
            </Text>
          )}
        </View>
        <View style={styles.picture}>
          <DogCover dog={dog} size="card" />
          <Inline wrap gap="xs" style={styles.facts}>
            {distance !== '' && <Tag label={distance} tone="overPhoto" icon="location" />}
            {build !== '' && <Tag label={build} tone="overPhoto" />}
          </Inline>
          <Inline gap="xs" style={styles.marks}>
            {marks.map((mark) => (
              <Tag key={mark.label} {...mark} />
            ))}
          </Inline>
        </View>
      </View>
      {tags.length > 0 && (
        <Inline wrap style={[styles.tags, hasLargeText && styles.underPhoto]}>
          {tags.map(({ label, kind }) => (
            <Tag key={label} label={label} {...TAG_LOOKS[kind]} />
          ))}
        </Inline>
      )}
    </>
  );

  return (
    <Card flush>
      {onPress ? (
        <Tappable aria-label={spoken} onPress={() => onPress()}>
          {face}
        </Tappable>
      ) : (
        face
      )}
      {heart && <View style={styles.heart}>{heart}</View>}
      {(hints || action) && (
        <View style={[styles.foot, hasLargeText && tags.length === 0 && styles.underPhoto]}>
          {hints}
          {action}
        </View>
      )}
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  // The name is always read first. In large text it is drawn first too, to stay on the first screen.
  photoFirst: { flexDirection: 'column-reverse' },
  title: { paddingHorizontal: space.lg, paddingVertical: space.md },
  besideHeart: { paddingRight: size.touch + space.sm },
  picture: { aspectRatio: 4 / 3, backgroundColor: palette.fill },
  facts: { position: 'absolute', right: space.md, bottom: space.md, left: space.md },
  marks: { position: 'absolute', top: space.md, left: space.md },
  tags: { marginTop: -space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
  underPhoto: { marginTop: space.md },
  heart: { position: 'absolute', top: space.sm, right: space.sm },
  foot: { gap: space.md, padding: space.lg, paddingTop: 0 },
}));
