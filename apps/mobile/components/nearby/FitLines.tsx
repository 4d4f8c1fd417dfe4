import type { Fit, FitCaution, FitReason } from '@dos/core/dogs/fit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

interface Props {
  fit: Fit<{ name: string }>;
  /** Reasons give way to fit this many lines. Cautions never do. */
  room?: number;
}

export function FitLines({
  fit: { ownDog, reasons, cautions },
  room = Infinity,
}: Props): ReactNode {
  const { t } = useTranslation();

  function line(kind: FitReason | FitCaution, colour: 'green' | 'amber'): ReactNode {
    const isCaution = colour === 'amber';
    return (
      <Inline key={kind}>
        <View
          role={isCaution ? 'img' : undefined}
          accessible={isCaution}
          aria-label={isCaution ? t('nearby.fit.caution') : undefined}
        >
          <Icon name={isCaution ? 'alert-circle' : 'checkmark-circle'} size={17} colour={colour} />
        </View>
        <Text variant="detail" style={styles.words}>
          {t(`nearby.fit.hint.${kind}`, { name: ownDog.name })}
        </Text>
      </Inline>
    );
  }

  return (
    <View style={styles.lines}>
      {reasons.slice(0, Math.max(0, room - cautions.length)).map((kind) => line(kind, 'green'))}
      {cautions.map((kind) => line(kind, 'amber'))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.xs }, words: { flex: 1 } });
