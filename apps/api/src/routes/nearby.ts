import { favouritesApi, nearbyApi, passesApi, visitingApi } from '@dos/core/api/nearby';
import { handle, type Routes } from '../http/handle';
import { authenticateNearbyViewer } from '../services/nearby/dog-index';
import {
  FAVOURITES,
  PASSES,
  addToDogList,
  readDogList,
  removeFromDogList,
} from '../services/nearby/dog-lists';
import { setVisiting } from '../services/nearby/visiting';

export const nearbyRoutes: Routes = (app, context) => {
  for (const [api, list] of [
    [favouritesApi, FAVOURITES],
    [passesApi, PASSES],
  ] as const) {
    handle(app, api.list, ({ viewer, query }) => readDogList(context, viewer, list, query));
    handle(app, api.add, ({ viewer, params }) => addToDogList(context, viewer, list, params.dogId));
    handle(app, api.remove, ({ viewer, params }) =>
      removeFromDogList(context, viewer, list, params.dogId),
    );
  }

  handle(app, visitingApi.start, ({ viewer, body }) =>
    setVisiting(context, viewer, { lat: body.approxLat, lng: body.approxLng }),
  );
  handle(app, visitingApi.end, ({ viewer }) => setVisiting(context, viewer, null));

  const { dogs, counts, cells } = nearbyApi;
  const withIndex = { authenticate: authenticateNearbyViewer };
  handle(app, dogs, ({ viewer, query }) => viewer.nearby.page(context, query), withIndex);
  handle(app, counts, ({ viewer, query }) => viewer.nearby.counts(context, query), withIndex);
  handle(app, cells, ({ viewer, query }) => viewer.nearby.cells(context, query), withIndex);
};
