import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DogAvatar } from '@/components/dogs/DogAvatar';
import { Icon } from '@/components/ui/Icon';
import { breedAndAge } from '@/hooks/dogs/wording';
import { useOwnDogs } from '@/hooks/nearby/use-own-dogs';
import { setForDog } from '@/stores/nearby/search';
import { paletteStyles } from '@/theme/styles';
import { radius, size } from '@/theme/tokens';
import { ChoiceSheet } from './ChoiceSheet';

interface Props {
  onClose: () => void;
}

export function ForDogSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { living, chosen } = useOwnDogs();
  const all = {
    value: null,
    label: t('nearby.forDog.all'),
    detail: t('nearby.forDog.allHint'),
    leading: (
      <View style={styles.disc}>
        <Icon name="paw" colour="blue" />
      </View>
    ),
  };
  const each = living.map((dog) => ({
    value: dog.id,
    label: dog.name,
    detail: breedAndAge(dog),
    leading: <DogAvatar dog={dog} size={size.touch} />,
  }));
  return (
    <ChoiceSheet
      title={t('nearby.forDog.title')}
      options={[all, ...each]}
      value={chosen?.id ?? null}
      onChoose={setForDog}
      onClose={onClose}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  disc: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: palette.blueTint,
  },
}));
