import type { NeighbourDog } from '@dos/core/api/dogs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { setFavourite } from '@/hooks/nearby/favourites';
import { useIsFavourite } from '@/hooks/nearby/use-favourites';
import { showToast } from '@/lib/toast';

const COLOURS = {
  onPhoto: {
    on: { colour: 'solidRed', ground: 'white' },
    off: { colour: 'white', ground: 'scrim' },
  },
  onPage: { on: { colour: 'red', ground: 'redTint' }, off: { colour: 'text', ground: 'fill' } },
} as const;

interface Props {
  dog: NeighbourDog;
  place?: keyof typeof COLOURS;
  /** For a list that the dog leaves with the tap. */
  offersUndo?: boolean;
}

export function Heart({ dog, place = 'onPage', offersUndo }: Props): ReactNode {
  const { t } = useTranslation();
  const isFavourite = useIsFavourite(dog);
  const [scale] = useState(() => new Animated.Value(1));
  const { name } = dog;

  function toggle(): void {
    void setFavourite(dog, !isFavourite);
    if (!isFavourite) {
      scale.setValue(0.7);
      const useNativeDriver = Platform.OS !== 'web';
      Animated.spring(scale, { toValue: 1, speed: 24, bounciness: 14, useNativeDriver }).start();
    } else if (offersUndo) {
      const action = { label: t('common.undo'), onPress: () => void setFavourite(dog, true) };
      showToast(t('nearby.favourites.removed', { name }), { action });
    }
  }

  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <IconButton
        icon={isFavourite ? 'heart' : 'heart-outline'}
        label={t(isFavourite ? 'nearby.favourites.remove' : 'nearby.favourites.add', { name })}
        onPress={toggle}
        {...COLOURS[place][isFavourite ? 'on' : 'off']}
      />
    </Animated.View>
  );
}
