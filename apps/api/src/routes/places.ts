import { placesApi } from '@dos/core/api/places';
import { cellCentre } from '@dos/core/places/grid';
import { handle, type Routes } from '../http/handle';
import { locateAddress, searchPlaces } from '../services/places/places';

export const placeRoutes: Routes = (app, context) => {
  const { gazetteer, settings } = context;
  handle(app, placesApi.search, async ({ viewer, query }) => ({
    items: await searchPlaces(context, viewer, query.q),
    nextCursor: null,
  }));
  handle(app, placesApi.nearest, ({ query }) => gazetteer.nearest(cellCentre(query.cell)));
  handle(app, placesApi.tile, ({ params }) => gazetteer.tile(params));
  handle(app, placesApi.map, () => Promise.resolve({ streetTiles: settings.streetTiles }));
  handle(app, placesApi.geocode, ({ viewer, body }) =>
    locateAddress(context, viewer, body.address, body.near),
  );
};
