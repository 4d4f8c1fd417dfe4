import { favouritesApi, nearbyApi } from '@dos/core/api/nearby';
import { handle, type Routes } from '../http/handle';
import { authenticateNearbyViewer } from '../services/nearby/dog-index';
import { addFavourite, listFavourites, removeFavourite } from '../services/nearby/favourites';

export const nearbyRoutes: Routes = (app, context) => {
  handle(app, favouritesApi.list, ({ viewer, query }) => listFavourites(context, viewer, query));
  handle(app, favouritesApi.add, ({ viewer, params }) =>
    addFavourite(context, viewer, params.dogId),
  );
  handle(app, favouritesApi.remove, ({ viewer, params }) =>
    removeFavourite(context, viewer, params.dogId),
  );

  const { dogs, counts, cells } = nearbyApi;
  const { clock } = context;
  const withIndex = { authenticate: authenticateNearbyViewer };
  handle(app, dogs, ({ viewer, query }) => viewer.nearby.page(query, clock.now()), withIndex);
  handle(app, counts, ({ viewer, query }) => viewer.nearby.counts(query, clock.now()), withIndex);
  handle(app, cells, ({ viewer, query }) => viewer.nearby.cells(query, clock.now()), withIndex);
};
