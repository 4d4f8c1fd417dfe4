import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { watchConnection } from './lib/api/connection';
import { watchAppFocus } from './lib/api/query-client';

void preventAutoHideAsync();
watchConnection();
watchAppFocus();
registerRootComponent(App);
