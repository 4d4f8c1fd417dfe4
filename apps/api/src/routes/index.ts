import type { Routes } from '../http/handle';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { businessRoutes } from './businesses';
import { carerRoutes } from './carers';
import { chatRoutes } from './chat';
import { dogRoutes } from './dogs';
import { favouriteRoutes } from './favourites';
import { friendshipRoutes } from './friendships';
import { healthRoutes } from './health';
import { meRoutes } from './me';
import { mediaRoutes } from './media';
import { nearbyRoutes } from './nearby';
import { notificationRoutes } from './notifications';
import { placeRoutes } from './places';
import { safetyRoutes } from './safety';
import { socketRoutes } from './socket';
import { systemRoutes } from './system';
import { walkRoutes } from './walks';
import { webAppRoutes } from './web-app';

export const allRoutes: Routes[] = [
  accountRoutes,
  authRoutes,
  businessRoutes,
  carerRoutes,
  chatRoutes,
  dogRoutes,
  favouriteRoutes,
  friendshipRoutes,
  healthRoutes,
  meRoutes,
  mediaRoutes,
  nearbyRoutes,
  notificationRoutes,
  placeRoutes,
  safetyRoutes,
  socketRoutes,
  systemRoutes,
  walkRoutes,
  webAppRoutes,
];
