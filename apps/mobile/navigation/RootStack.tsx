import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { navigationRef } from '@/lib/navigation-ref';
import { useScheme } from '@/theme/styles';
import { font, palettes, typeScale, type Palette } from '@/theme/tokens';
import { CoveredScreenStyle } from './CoveredScreenStyle';
import { BackgroundWork, laterScreen } from './later-screen';
import { PUSHED_PATHS, linking, type PushedRoute } from './links';
import type { StackParams } from './params';
import { screenPerRecord } from './screen-per-record';
import { ScreenFrame } from './ScreenFrame';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const PUSHED_SCREENS = (Object.keys(PUSHED_PATHS) as PushedRoute[]).map((name) => (
  <Stack.Screen key={name} name={name} component={laterScreen(name)} />
));

function themeOf(base: Theme, { page, text, blue, separator }: Palette): Theme {
  return {
    ...base,
    colors: {
      ...base.colors,
      background: page,
      card: page,
      text,
      primary: blue,
      border: separator,
    },
  };
}

const THEMES = {
  light: themeOf(DefaultTheme, palettes.light),
  dark: themeOf(DarkTheme, palettes.dark),
};

/** A phone's header shortens a long title to clear its buttons. The browser's has to be told. */
const TITLE_GIVES_WAY = Platform.select({
  web: {
    headerTitleContainerStyle: { flexShrink: 1 },
    headerLeftContainerStyle: { minWidth: 'auto' },
    headerRightContainerStyle: { minWidth: 'auto' },
  },
});

export function RootStack(): ReactNode {
  const { t } = useTranslation();
  const scheme = useScheme();
  return (
    <>
      <NavigationContainer ref={navigationRef} linking={linking} theme={THEMES[scheme]}>
        <CoveredScreenStyle />
        <Stack.Navigator
          UNSTABLE_router={screenPerRecord}
          screenLayout={({ children, navigation }) => (
            <ScreenFrame navigation={navigation}>{children}</ScreenFrame>
          )}
          screenOptions={({ route }) => ({
            ...(route.name === 'Tabs'
              ? { headerShown: false }
              : { title: t(`navigation.${route.name}`) }),
            ...TITLE_GIVES_WAY,
            headerShadowVisible: false,
            headerTitleAlign: 'center',
            headerBackButtonDisplayMode: 'minimal',
            headerTintColor: palettes[scheme].blue,
            headerTitleStyle: {
              fontFamily: font.semibold,
              fontSize: typeScale.body.fontSize,
              fontWeight: 'normal',
              color: palettes[scheme].text,
            },
          })}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          {PUSHED_SCREENS}
        </Stack.Navigator>
      </NavigationContainer>
      <BackgroundWork />
    </>
  );
}
