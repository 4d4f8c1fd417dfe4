import area from './area.json';
import business from './business.json';
import carers from './carers.json';
import chat from './chat.json';
import common from './common.json';
import dogs from './dogs.json';
import friends from './friends.json';
import health from './health.json';
import inbox from './inbox.json';
import map from './map.json';
import me from './me.json';
import navigation from './navigation.json';
import nearby from './nearby.json';
import photos from './photos.json';
import safety from './safety.json';
import services from './services.json';
import settings from './settings.json';
import signIn from './sign-in.json';
import walks from './walks.json';

export const en = {
  area,
  business,
  carers,
  chat,
  common,
  dogs,
  friends,
  health,
  inbox,
  map,
  me,
  navigation,
  nearby,
  photos,
  safety,
  services,
  settings,
  signIn,
  walks,
};
