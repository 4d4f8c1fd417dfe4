import type { Person } from '@dos/core/api/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { size } from '@/theme/tokens';

interface Props {
  person: Person;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Makes a name or an avatar open that person's page. */
export function PersonLink({ person, style, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable
      accessibilityHint={t('friends.person.open')}
      onPress={() => navigation.navigate('Person', { userId: person.id })}
      style={[styles.target, style]}
    >
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: size.touch, justifyContent: 'center' } });
