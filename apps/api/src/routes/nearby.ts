import { nearbyApi } from '@dos/core/api/nearby';
import { handle, type Routes } from '../http/handle';
import { countNearbyDogs, listOccupiedCells } from '../services/nearby/counts';
import { listNearbyDogs } from '../services/nearby/list';
import { authenticateSeeker } from '../services/nearby/seeker';

export const nearbyRoutes: Routes = (app, context) => {
  const { dogs, counts, cells } = nearbyApi;
  const asSeeker = { authenticate: authenticateSeeker };
  handle(app, dogs, ({ viewer, query }) => listNearbyDogs(context, viewer, query), asSeeker);
  handle(app, counts, ({ viewer, query }) => countNearbyDogs(context, viewer, query), asSeeker);
  handle(app, cells, ({ viewer, query }) => listOccupiedCells(context, viewer, query), asSeeker);
};
