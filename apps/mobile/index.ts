import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { watchConnection } from './lib/api/connection';
import { watchAppFocus } from './lib/api/query-client';
import { lendSessionToClient } from './stores/account/session-lifecycle';

void preventAutoHideAsync();
lendSessionToClient();
watchConnection();
watchAppFocus();
registerRootComponent(App);
