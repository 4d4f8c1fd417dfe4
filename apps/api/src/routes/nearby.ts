import { favouritesApi, nearbyApi } from '@dos/core/api/nearby';
import { handle, type Routes } from '../http/handle';
import { countNearbyDogs, listOccupiedCells } from '../services/nearby/counts';
import { addFavourite, listFavourites, removeFavourite } from '../services/nearby/favourites';
import { listNearbyDogs } from '../services/nearby/list';
import { authenticateSeeker } from '../services/nearby/seeker';

export const nearbyRoutes: Routes = (app, context) => {
  handle(app, favouritesApi.list, ({ viewer, query }) => listFavourites(context, viewer, query));
  handle(app, favouritesApi.add, ({ viewer, params }) =>
    addFavourite(context, viewer, params.dogId),
  );
  handle(app, favouritesApi.remove, ({ viewer, params }) =>
    removeFavourite(context, viewer, params.dogId),
  );

  const { dogs, counts, cells } = nearbyApi;
  const asSeeker = { authenticate: authenticateSeeker };
  handle(app, dogs, ({ viewer, query }) => listNearbyDogs(context, viewer, query), asSeeker);
  handle(app, counts, ({ viewer, query }) => countNearbyDogs(context, viewer, query), asSeeker);
  handle(app, cells, ({ viewer, query }) => listOccupiedCells(context, viewer, query), asSeeker);
};
