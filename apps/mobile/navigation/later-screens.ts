// Every screen but sign-in and Nearby, by route name. On the web these load after the first paint.
export { HomeAreaScreen as HomeArea } from '@/screens/places/HomeAreaScreen';
export { ProfileSetupScreen as ProfileSetup } from '@/screens/account/ProfileSetupScreen';
export { AnnouncementsScreen as Announcements } from '@/screens/businesses/AnnouncementsScreen';
export { BusinessConsoleScreen as BusinessConsole } from '@/screens/businesses/BusinessConsoleScreen';
export { ListingConsoleScreen as ListingConsole } from '@/screens/businesses/ListingConsoleScreen';
export { ListingEditorScreen as ListingEditor } from '@/screens/businesses/ListingEditorScreen';
export { StatisticsScreen as Statistics } from '@/screens/businesses/StatisticsScreen';
export { CarersScreen as Carers } from '@/screens/carers/CarersScreen';
export { InvitesScreen as Invites } from '@/screens/carers/InvitesScreen';
export { ChatsScreen as Chats } from '@/screens/chat/ChatsScreen';
export { ThreadScreen as Thread } from '@/screens/chat/ThreadScreen';
export { DogEditorScreen as DogEditor } from '@/screens/dogs/DogEditorScreen';
export { DogProfileScreen as Dog } from '@/screens/dogs/DogProfileScreen';
export { FriendsScreen as Friends } from '@/screens/friends/FriendsScreen';
export { PersonScreen as Person } from '@/screens/friends/PersonScreen';
export { HealthEntryScreen as HealthEntry } from '@/screens/health/HealthEntryScreen';
export { HealthRecordScreen as Health } from '@/screens/health/HealthRecordScreen';
export { InboxScreen as Inbox } from '@/screens/inbox/InboxScreen';
export { MeScreen as Me } from '@/screens/account/MeScreen';
export { FavouritesScreen as Favourites } from '@/screens/nearby/FavouritesScreen';
export { PassesScreen as Passes } from '@/screens/nearby/PassesScreen';
export { ReportScreen as Report } from '@/screens/safety/ReportScreen';
export { ListingScreen as Listing } from '@/screens/businesses/ListingScreen';
export { ReviewScreen as Review } from '@/screens/businesses/ReviewScreen';
export { MyReviewsScreen as MyReviews } from '@/screens/businesses/MyReviewsScreen';
export { BusinessesScreen as Businesses } from '@/screens/businesses/BusinessesScreen';
export { BlockedUsersScreen as BlockedUsers } from '@/screens/safety/BlockedUsersScreen';
export { CreditsScreen as Credits } from '@/screens/account/CreditsScreen';
export { DataExportScreen as DataExport } from '@/screens/account/DataExportScreen';
export { DeleteAccountScreen as DeleteAccount } from '@/screens/account/DeleteAccountScreen';
export { EditProfileScreen as EditProfile } from '@/screens/account/EditProfileScreen';
export { SettingsScreen as Settings } from '@/screens/account/SettingsScreen';
export { NewWalkScreen as NewWalk } from '@/screens/walks/NewWalkScreen';
export { WalkOverviewScreen as Walk } from '@/screens/walks/WalkOverviewScreen';
export { WalksScreen as Walks } from '@/screens/walks/WalksScreen';

// So do the parts of Nearby that its first paint does not show.
export { NearbySheet } from '@/components/nearby/sheets/NearbySheet';
export { NearbyMap } from '@/components/nearby/NearbyMap';

// And the socket, the queues and the reminders, which that paint does not wait for.
export { BackgroundWork } from './BackgroundWork';
