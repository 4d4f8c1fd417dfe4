import { nearbyApi } from '@dos/core/api/nearby';
import { handle, type Routes } from '../http/handle';
import { countNearbyDogs, listNearbyDogs, listOccupiedCells } from '../services/nearby';

export const nearbyRoutes: Routes = (app, context) => {
  handle(app, nearbyApi.dogs, ({ viewer, query }) => listNearbyDogs(context, viewer, query));
  handle(app, nearbyApi.counts, ({ viewer, query }) => countNearbyDogs(context, viewer, query));
  handle(app, nearbyApi.cells, ({ viewer, query }) => listOccupiedCells(context, viewer, query));
};
