import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { serverUrl } from '@/lib/api/server-url';
import { openingLink } from '@/lib/device/opening-link';
import type { StackParams } from './params';

export type PushedRoute = Exclude<keyof StackParams, 'Tabs'>;

export const PUSHED_PATHS: Record<PushedRoute, string> = {
  Dog: 'dogs/:dogId',
  DogEditor: 'dog-editor/:dogId?',
  Favourites: 'favourites',
  HomeArea: 'area',
  Report: 'report/:targetType/:targetId',
  Friends: 'friends',
  Person: 'people/:userId',
  Thread: 'chats/:conversationId',
  Inbox: 'inbox',
  Walk: 'walks/:walkId',
  NewWalk: 'new-walk',
  Health: 'dogs/:dogId/health',
  HealthEntry: 'dogs/:dogId/health/:type/:entryId?',
  Carers: 'dogs/:dogId/carers',
  Invites: 'invites/:inviteId?',
  Listing: 'services/:businessId',
  Review: 'services/:businessId/review',
  MyReviews: 'settings/reviews',
  BusinessConsole: 'business',
  ListingConsole: 'business/:businessId',
  ListingEditor: 'listing-editor/:businessId?',
  Announcements: 'business/:businessId/announcements',
  Statistics: 'business/:businessId/statistics',
  Settings: 'settings',
  EditProfile: 'settings/profile',
  Passes: 'settings/not-for-us',
  BlockedUsers: 'settings/blocked',
  DataExport: 'settings/export',
  Credits: 'settings/credits',
  DeleteAccount: 'settings/delete',
};

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/'), serverUrl('/')],
  getInitialURL: openingLink,
  config: {
    path: 'app',
    // A link opens its screen on top of the tabs, so that Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Nearby: 'nearby',
          Walks: 'walks',
          Businesses: 'services',
          Chats: 'chats',
          Me: 'me',
        },
      },
      ...PUSHED_PATHS,
    },
  },
};
