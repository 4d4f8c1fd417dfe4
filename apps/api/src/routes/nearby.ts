import { nearbyApi } from '@dos/core/api/nearby';
import { handle, type Routes } from '../http/handle';
import { countNearbyDogs, listOccupiedCells } from '../services/nearby/counts';
import { listNearbyDogs } from '../services/nearby/list';

export const nearbyRoutes: Routes = (app, context) => {
  handle(app, nearbyApi.dogs, ({ viewer, query }) => listNearbyDogs(context, viewer, query));
  handle(app, nearbyApi.counts, ({ viewer, query }) => countNearbyDogs(context, viewer, query));
  handle(app, nearbyApi.cells, ({ viewer, query }) => listOccupiedCells(context, viewer, query));
};
