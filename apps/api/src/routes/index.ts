import type { Routes } from '../http/handle';
import { authRoutes } from './auth';
import { dogRoutes } from './dogs';
import { favouriteRoutes } from './favourites';
import { meRoutes } from './me';
import { mediaRoutes } from './media';
import { nearbyRoutes } from './nearby';
import { placeRoutes } from './places';
import { systemRoutes } from './system';
import { walkRoutes } from './walks';
import { webAppRoutes } from './web-app';

export const allRoutes: Routes[] = [
  authRoutes,
  dogRoutes,
  favouriteRoutes,
  meRoutes,
  mediaRoutes,
  nearbyRoutes,
  placeRoutes,
  systemRoutes,
  walkRoutes,
  webAppRoutes,
];
