import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/use-account';
import { size, space } from '@/theme/tokens';

export function AreaButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { areaName: name } = useAccount();
  return (
    <Tappable
      aria-label={name ? t('nearby.areaNamed', { name }) : t('nearby.area')}
      onPress={() => navigation.navigate('HomeArea')}
      style={styles.button}
    >
      <Icon name="location" size={16} colour="blue" />
      <Text variant="detail" colour="blue" strong numberOfLines={1} style={styles.name}>
        {name ?? t('nearby.area')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minWidth: size.touch,
    minHeight: size.touch,
  },
  name: { flexShrink: 1 },
});
