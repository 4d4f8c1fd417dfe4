import me from './account/me.json';
import settings from './account/settings.json';
import signIn from './account/sign-in.json';
import businessConsole from './businesses/console.json';
import directory from './businesses/directory.json';
import carers from './carers.json';
import chat from './chat.json';
import common from './common.json';
import dogs from './dogs.json';
import friends from './friends.json';
import health from './health.json';
import inbox from './inbox.json';
import navigation from './navigation.json';
import nearby from './nearby.json';
import photos from './photos.json';
import area from './places/area.json';
import map from './places/map.json';
import safety from './safety.json';
import saving from './saving.json';
import walks from './walks.json';

export const en = {
  common,
  navigation,
  account: { me, settings, signIn },
  businesses: { console: businessConsole, directory },
  carers,
  chat,
  dogs,
  friends,
  health,
  inbox,
  nearby,
  photos,
  places: { area, map },
  safety,
  saving,
  walks,
};
