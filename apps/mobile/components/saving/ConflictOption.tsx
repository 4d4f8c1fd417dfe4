import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { usePhotoUrl } from '@/hooks/photos/use-photo-state';
import type { ShownValue } from '@/hooks/saving/conflicts';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';

interface Props {
  label: string;
  value: ShownValue;
  isChosen: boolean;
  onChoose: () => void;
}

export function ConflictOption({ label, value, isChosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isText = typeof value === 'string';
  const photoUrl = usePhotoUrl(isText ? undefined : value.photo);
  const words = isText ? value || t('saving.conflict.nothing') : t('saving.conflict.photo');
  return (
    <Tappable
      role="radio"
      aria-label={`${label}, ${words}`}
      aria-checked={isChosen}
      onPress={() => onChoose()}
      style={[styles.option, isChosen && styles.chosen]}
    >
      <Icon
        name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        colour={isChosen ? 'blue' : 'secondary'}
      />
      <Stack gap="xs" style={styles.grow}>
        <Text variant="footnote" colour="secondary">
          {label}
        </Text>
        {photoUrl ? (
          <Photo url={photoUrl} size="thumb" style={styles.photo} />
        ) : (
          <Text>{words}</Text>
        )}
      </Stack>
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.blue },
  grow: { flex: 1 },
  photo: { width: 72, height: 72, borderRadius: radius.full },
}));
