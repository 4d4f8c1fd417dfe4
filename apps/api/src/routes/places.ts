import { placesApi } from '@dos/core/api/places';
import { cellCentre } from '@dos/core/places/grid';
import { handle, type Routes } from '../http/handle';
import { locateAddress } from '../services/places/places';

export const placeRoutes: Routes = (app, context) => {
  const { gazetteer } = context;
  handle(app, placesApi.search, async ({ query }) => ({
    items: await gazetteer.search(query.q),
    nextCursor: null,
  }));
  handle(app, placesApi.nearest, ({ query }) => gazetteer.nearest(cellCentre(query.cell)));
  handle(app, placesApi.tile, ({ params }) => gazetteer.tile(params));
  handle(app, placesApi.geocode, ({ viewer, body }) =>
    locateAddress(context, viewer, body.address, body.near),
  );
};
