import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NearbySheetProps } from '@/components/nearby/sheets/NearbySheet';
import { TabBar } from '@/components/shell/TabBar';
import { NearbyScreen } from '@/screens/nearby/NearbyScreen';
import { laterScreen } from './later-screen';
import type { TabParams } from './params';
import { ScreenFrame } from './ScreenFrame';

const Tab = createBottomTabNavigator<TabParams>();

const NearbySheet = laterScreen<NearbySheetProps>('NearbySheet');
const NearbyMap = laterScreen('NearbyMap');

const LATER_TABS = (['Walks', 'Businesses', 'Chats', 'Me'] as const).map((name) => (
  <Tab.Screen key={name} name={name} component={laterScreen(name)} />
));

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children, navigation }) => (
        <ScreenFrame navigation={navigation} isOnTab>
          {children}
        </ScreenFrame>
      )}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`navigation.${route.name}`) })}
    >
      <Tab.Screen name="Nearby">
        {(props) => <NearbyScreen {...props} NearbySheet={NearbySheet} NearbyMap={NearbyMap} />}
      </Tab.Screen>
      {LATER_TABS}
    </Tab.Navigator>
  );
}
