import { STARS } from '@dos/core/api/businesses/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, type FieldWording } from '@/components/forms/Field';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { size, space } from '@/theme/tokens';

interface Props extends FieldWording {
  value: number | undefined;
  onChange: (stars: number) => void;
}

export function StarPicker({ value = 0, onChange, ...wording }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Field {...wording}>
      <Card flush role="radiogroup" aria-label={wording.label} style={styles.row}>
        {STARS.map((count) => (
          <Tappable
            key={count}
            role="radio"
            aria-label={t('businesses.directory.stars', { count })}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            style={styles.star}
          >
            <Icon
              name={count <= value ? 'star' : 'star-outline'}
              size={34}
              colour={count <= value ? 'amber' : 'secondary'}
            />
          </Tappable>
        ))}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', padding: space.sm },
  star: { width: size.field, height: size.field, alignItems: 'center', justifyContent: 'center' },
});
