import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Segments } from '@/components/ui/Segments';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { size, space, typeScale } from '@/theme/tokens';
import { Field } from './Field';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** One choice among a few, which may be left unanswered or taken back. */
export function OptionalChoice<Value extends string | boolean>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const clear = (
    <Tappable
      aria-label={t('common.clear', { label })}
      onPress={() => onChange(null)}
      style={styles.clear}
    >
      <Text variant="caption" colour="blue" strong>
        {t('common.clearChoice')}
      </Text>
    </Tappable>
  );
  return (
    <Field label={label} aside={value !== null && clear}>
      <Segments label={label} options={options} value={value ?? undefined} onChange={onChange} />
    </Field>
  );
}

const SPARE_HEIGHT = size.touch - typeScale.caption.lineHeight;

const styles = StyleSheet.create({
  // The target overhangs the label's line, so nothing moves when it appears.
  clear: {
    minWidth: size.touch,
    alignItems: 'flex-end',
    paddingTop: SPARE_HEIGHT - space.sm,
    paddingBottom: space.sm,
    marginTop: space.sm - SPARE_HEIGHT,
    marginBottom: -space.sm,
  },
});
