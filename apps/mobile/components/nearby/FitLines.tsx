import type { FitCaution, FitReason, FitSummary } from '@dos/core/dogs/fit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

interface OwnDog {
  id: string;
  name: string;
}

interface Props {
  fit: FitSummary<OwnDog>;
  /** Reasons give way to fit this many lines. Cautions never do. */
  room?: number;
  /** Every line says which of the viewer's dogs it is about. */
  namesDogs?: boolean;
  small?: boolean;
}

export function FitLines({ fit, room = Infinity, namesDogs, small }: Props): ReactNode {
  const { t } = useTranslation();

  function line(hint: FitReason | FitCaution, ownDog: OwnDog, isCaution: boolean): ReactNode {
    const { name } = ownDog;
    const words = t(`nearby.fit.hint.${hint}`, { name });
    const isAnonymous = words === t(`nearby.fit.hint.${hint}`, { name: '' });
    return (
      <View key={hint + ownDog.id} style={[styles.line, small && styles.smallLine]}>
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
          {namesDogs && isAnonymous ? t('nearby.fit.about', { words, name }) : words}
        </Text>
      </View>
    );
  }

  const reasons = fit.reasons.slice(0, Math.max(0, room - fit.cautions.length));
  return (
    <View style={!small && styles.lines}>
      {fit.cautions.map(({ hint, ownDog }) => line(hint, ownDog, true))}
      {reasons.map(({ hint, ownDog }) => line(hint, ownDog, false))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  smallLine: { gap: space.xs },
  words: { flex: 1 },
});
