import { announcementsApi } from '@dos/core/api/businesses/announcements';
import { billingApi } from '@dos/core/api/businesses/billing';
import { businessesApi } from '@dos/core/api/businesses/listings';
import { reviewsApi } from '@dos/core/api/businesses/reviews';
import { handle, type Routes } from '../http/handle';
import { listAnnouncements, sendAnnouncement } from '../services/businesses/announcements';
import {
  createListing,
  deleteListing,
  listMyListings,
  readListing,
  updateListing,
} from '../services/businesses/listings';
import {
  deleteReview,
  listMyReviews,
  listReviews,
  replyToReview,
  writeReview,
} from '../services/businesses/reviews';
import { searchListings } from '../services/businesses/search';
import { countTap, readStatistics } from '../services/businesses/statistics';
import { changeSubscription, readSubscription } from '../services/businesses/subscriptions';

export const businessRoutes: Routes = (app, context) => {
  handle(app, businessesApi.search, ({ viewer, query }) => searchListings(context, viewer, query));
  handle(app, businessesApi.mine, ({ viewer, query }) => listMyListings(context, viewer, query));
  handle(app, businessesApi.create, ({ viewer, body }) => createListing(context, viewer, body));
  handle(app, businessesApi.read, ({ viewer, params }) => readListing(context, viewer, params.id));
  handle(app, businessesApi.update, ({ viewer, params, body }) =>
    updateListing(context, viewer, params.id, body),
  );
  handle(app, businessesApi.remove, ({ viewer, params }) =>
    deleteListing(context, viewer, params.id),
  );
  handle(app, businessesApi.countTap, ({ viewer, params, body }) =>
    countTap(context, viewer, params.id, body.kind),
  );
  handle(app, businessesApi.statistics, ({ viewer, params }) =>
    readStatistics(context, viewer, params.id),
  );

  handle(app, reviewsApi.mine, ({ viewer, query }) => listMyReviews(context, viewer, query));
  handle(app, reviewsApi.list, ({ viewer, params, query }) =>
    listReviews(context, viewer, params.id, query),
  );
  handle(app, reviewsApi.write, ({ viewer, params, body }) =>
    writeReview(context, viewer, params.id, body),
  );
  handle(app, reviewsApi.remove, ({ viewer, params }) => deleteReview(context, viewer, params.id));
  handle(app, reviewsApi.reply, ({ viewer, params, body }) =>
    replyToReview(context, viewer, params.id, body),
  );

  handle(app, billingApi.read, ({ viewer, params }) =>
    readSubscription(context, viewer, params.id),
  );
  handle(app, billingApi.report, ({ viewer, params, body }) =>
    changeSubscription(context, viewer, params.id, body),
  );

  handle(app, announcementsApi.list, ({ viewer, params, query }) =>
    listAnnouncements(context, viewer, params.id, query),
  );
  handle(app, announcementsApi.send, ({ viewer, params, body }) =>
    sendAnnouncement(context, viewer, params.id, body),
  );
};
