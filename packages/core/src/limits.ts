/** Every size, count and duration that both the app and the server enforce. */
export const limits = {
  // Text, in Unicode code points
  name: 40,
  title: 100,
  address: 200,
  hours: 300,
  notes: 1000,
  description: 1000,
  message: 2000,
  review: 1000,
  announcement: 500,
  reportReason: 500,

  // Counts
  photos: 10,
  dogsPerAccount: 20,
  listingsPerAccount: 10,
  plannedWalks: 50,
  reportedMessages: 20,
  coCarers: 5,
  favourites: 1000,
  passes: 1000,
  pendingFriendRequests: 20,
  defaultPageSize: 20,
  pageSize: 50,

  // Payloads
  jsonBytes: 64 * 1024,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 50_000_000,
  pickedPhotoBytes: 100 * 1024 * 1024,
  pickedPhotoPixels: 210_000_000,
  photoLongSide: 1600,

  // Sign-in
  codeDigits: 6,
  codeAttempts: 5,
  codeLifetimeMinutes: 10,
  resendSeconds: 60,
  lockMinutes: 15,

  // Days
  inviteDays: 7,
  declinedRequestDays: 7,
  subscriptionGraceDays: 7,
  statisticsDays: 30,
  exportDays: 7,
  newDogDays: 14,
  unusedAccountDays: 90,
  idleSessionDays: 180,
  reportCopyDays: 30,
  numberHashDays: 365,

  // Walks and businesses
  walkMinMinutes: 15,
  walkMaxMinutes: 240,
  walkInvitees: 50,
  openWalkKm: 5,
  announcementKm: 10,
  serviceKm: 200,
} as const;
