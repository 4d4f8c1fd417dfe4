import type { Routes } from '../http/handle';
import { accountRoutes } from './account';
import { businessRoutes } from './businesses';
import { carerRoutes } from './carers';
import { chatRoutes } from './chat';
import { dogRoutes } from './dogs';
import { friendRoutes } from './friends';
import { healthRoutes } from './health';
import { inboxRoutes } from './inbox';
import { nearbyRoutes } from './nearby';
import { photoRoutes } from './photos';
import { placeRoutes } from './places';
import { safetyRoutes } from './safety';
import { saveRoutes } from './saving';
import { socketRoutes } from './socket';
import { systemRoutes } from './system';
import { walkRoutes } from './walks';
import { webAppRoutes } from './web-app';

export const allRoutes: Routes[] = [
  accountRoutes,
  businessRoutes,
  carerRoutes,
  chatRoutes,
  dogRoutes,
  friendRoutes,
  healthRoutes,
  inboxRoutes,
  nearbyRoutes,
  photoRoutes,
  placeRoutes,
  safetyRoutes,
  saveRoutes,
  socketRoutes,
  systemRoutes,
  walkRoutes,
  webAppRoutes,
];
