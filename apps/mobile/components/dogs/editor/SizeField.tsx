import { SIZES } from '@dos/core/dogs/traits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/forms/Field';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { DogEditor } from '@/hooks/dogs/use-dog-editor';
import { useHasLargeText } from '@/hooks/ui/use-has-large-text';
import { paletteStyles } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';

const PAW_SIZES = { S: 14, M: 19, L: 24, XL: 30 };

interface Props {
  editor: DogEditor;
}

export function SizeField({ editor: { values, fields, errors, edit } }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isSuggested = values.chosenSize === null && fields.size !== null;
  return (
    <Field
      label={t('dogs.editor.size')}
      hint={t(isSuggested ? 'dogs.editor.sizeSuggested' : 'dogs.editor.sizeHint')}
      error={errors.size}
    >
      <View role="radiogroup" aria-label={t('dogs.editor.size')} style={styles.options}>
        {SIZES.map((size) => (
          <Tappable
            key={size}
            role="radio"
            aria-label={`${t(`dogs.size.${size}`)}, ${t(`dogs.weight.${size}`)}, ${t(`dogs.pounds.${size}`)}`}
            aria-checked={size === fields.size}
            onPress={() => edit({ chosenSize: size })}
            style={[
              styles.option,
              hasLargeText && styles.wholeLine,
              size === fields.size && styles.chosen,
            ]}
          >
            <View style={styles.paw}>
              <Icon
                name="paw"
                size={PAW_SIZES[size]}
                colour={size === fields.size ? 'blue' : 'secondary'}
              />
            </View>
            <View style={styles.words}>
              <Text variant="detail" strong>
                {t(`dogs.size.${size}`)}
              </Text>
              <Text variant="footnote" colour="secondary">
                {t(`dogs.weight.${size}`)}
              </Text>
              <Text variant="footnote" colour="secondary">
                {t(`dogs.pounds.${size}`)}
              </Text>
            </View>
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = paletteStyles((palette) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: palette.card,
  },
  wholeLine: { flexBasis: '100%' },
  chosen: { borderColor: palette.blue, backgroundColor: palette.blueTint },
  paw: { width: PAW_SIZES.XL, alignItems: 'center' },
  words: { flexShrink: 1 },
}));
