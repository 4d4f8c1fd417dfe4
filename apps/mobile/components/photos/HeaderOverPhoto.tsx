import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { usePalette } from '@/theme/styles';
import { space } from '@/theme/tokens';

const PLAIN_HEADER: NativeStackNavigationOptions = {
  headerTransparent: false,
  headerStyle: undefined,
  headerTitle: undefined,
  headerLeft: undefined,
};

interface Props {
  title: string;
  /** Once the photo has scrolled away, the header gets its ground and title back. */
  isPastPhoto: boolean;
}

/** Lets a hero run under the stack's header. */
export function HeaderOverPhoto({ title, isPastPhoto }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { page } = usePalette();

  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      title,
      headerTransparent: true,
      headerStyle: { backgroundColor: isPastPhoto ? page : 'transparent' },
      headerTitle: isPastPhoto ? title : () => null,
      headerLeft: () => (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          colour="white"
          ground="scrim"
          onPress={navigation.goBack}
          style={edgeGap}
        />
      ),
    };
    navigation.setOptions(options);
    return () => navigation.setOptions(PLAIN_HEADER);
  }, [navigation, title, isPastPhoto, page, t]);

  return null;
}

/** Native headers bring their own. */
const edgeGap = Platform.select({ web: { marginLeft: space.sm } });
