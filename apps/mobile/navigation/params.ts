import type { ReportTarget } from '@dos/core/api/safety';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Nearby: undefined;
  Walks: undefined;
  Businesses: undefined;
  Chats: undefined;
  Me: undefined;
};

/** Params are ids and other short strings only, since they travel in links. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Dog: { dogId: string };
  DogEditor: { dogId?: string } | undefined;
  Favourites: undefined;
  HomeArea: undefined;
  Report: { targetType: ReportTarget; targetId: string };

  Friends: undefined;
  /** `walkId` is a walk that both are on. */
  Person: { userId: string; walkId?: string };
  Thread: { conversationId: string };
  Inbox: undefined;

  Walk: { walkId: string };
  NewWalk: { inviteeId?: string; dogId?: string; title?: string; startAt?: string } | undefined;

  Health: { dogId: string; tab?: string };
  HealthEntry: { dogId: string; type: string; entryId?: string };
  Carers: { dogId: string };
  Invites: { inviteId?: string } | undefined;

  Listing: { businessId: string };
  Review: { businessId: string };
  MyReviews: undefined;
  BusinessConsole: undefined;
  ListingConsole: { businessId: string };
  ListingEditor: { businessId?: string } | undefined;
  Announcements: { businessId: string };
  Statistics: { businessId: string };

  Settings: undefined;
  EditProfile: undefined;
  Passes: undefined;
  BlockedUsers: undefined;
  DataExport: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- As above.
    interface RootParamList extends StackParams {}
  }
}
