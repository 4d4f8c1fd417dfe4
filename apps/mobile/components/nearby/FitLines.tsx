import type { FitCaution, FitReason, FitSummary } from '@dos/core/dogs/fit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

interface Props {
  fit: FitSummary<{ name: string }>;
  /** Reasons give way to fit this many lines. Cautions never do. */
  room?: number;
  /** Every reason says which of the viewer's dogs it is about. */
  namesDogs?: boolean;
  small?: boolean;
}

export function FitLines({ fit, room = Infinity, namesDogs, small }: Props): ReactNode {
  const { t } = useTranslation();

  const say = (hint: FitReason | FitCaution, name: string): string =>
    t(`nearby.fit.hint.${hint}`, { name });

  function reason(hint: FitReason, name: string): string {
    const words = say(hint, name);
    const isAnonymous = words === say(hint, '');
    return namesDogs && isAnonymous ? t('nearby.fit.about', { words, name }) : words;
  }

  function line(words: string, isCaution: boolean): ReactNode {
    return (
      <View key={words} style={[styles.line, small && styles.smallLine]}>
        <View
          role={isCaution ? 'img' : undefined}
          accessible={isCaution}
          aria-label={isCaution ? t('nearby.fit.caution') : undefined}
        >
          <Icon
            name={isCaution ? 'alert-circle' : 'checkmark-circle'}
            size={small ? 14 : 17}
            colour={isCaution ? 'amber' : 'green'}
          />
        </View>
        <Text variant={small ? 'caption' : 'detail'} style={styles.words}>
          {words}
        </Text>
      </View>
    );
  }

  // A caution that names nobody is about the other dog alone, so it is said once.
  const cautions = [...new Set(fit.cautions.map(({ hint, ownDog }) => say(hint, ownDog.name)))];
  const reasons = [...new Set(fit.reasons.map(({ hint, ownDog }) => reason(hint, ownDog.name)))];
  return (
    <View style={!small && styles.lines}>
      {cautions.map((words) => line(words, true))}
      {reasons.slice(0, Math.max(0, room - cautions.length)).map((words) => line(words, false))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  smallLine: { gap: space.xs },
  words: { flex: 1 },
});
