import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { watchConnection } from './lib/api/connection';
import { watchAppFocus } from './lib/api/query-client';
import { watchForUse } from './lib/device/releases';

void preventAutoHideAsync();
watchForUse();
watchConnection();
watchAppFocus();
registerRootComponent(App);
