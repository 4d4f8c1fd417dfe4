import { favouritesApi } from '@dos/core/api/nearby';
import { handle, type Routes } from '../http/handle';
import { addFavourite, listFavourites, removeFavourite } from '../services/favourites';

export const favouriteRoutes: Routes = (app, context) => {
  handle(app, favouritesApi.list, ({ viewer, query }) => listFavourites(context, viewer, query));
  handle(app, favouritesApi.add, ({ viewer, params }) =>
    addFavourite(context, viewer, params.dogId),
  );
  handle(app, favouritesApi.remove, ({ viewer, params }) =>
    removeFavourite(context, viewer, params.dogId),
  );
};
