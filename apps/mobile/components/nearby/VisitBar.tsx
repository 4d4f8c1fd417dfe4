import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/hooks/account/use-account';
import { useVisits } from '@/hooks/nearby/use-visiting';
import { space } from '@/theme/tokens';

export function VisitBar(): ReactNode {
  const { t } = useTranslation();
  const { visiting } = useAccount();
  const { goHome, isSaving } = useVisits();
  if (!visiting) return null;
  const action = { label: t('nearby.visit.end'), onPress: goHome, busy: isSaving };
  return (
    <View style={styles.bar}>
      <Banner
        icon="compass-outline"
        message={t('nearby.visit.bar', { name: visiting.areaName })}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
