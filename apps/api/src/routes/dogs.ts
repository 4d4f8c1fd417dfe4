import { dogsApi } from '@dos/core/api/dogs';
import { handle, type Routes } from '../http/handle';
import { createDog, deleteDog, listMyDogs, readDog, updateDog } from '../services/dogs/dogs';

export const dogRoutes: Routes = (app, context) => {
  handle(app, dogsApi.mine, ({ viewer }) => listMyDogs(context, viewer));
  handle(app, dogsApi.create, ({ viewer, body }) => createDog(context, viewer, body));
  handle(app, dogsApi.read, ({ viewer, params }) => readDog(context, viewer, params.id));
  handle(app, dogsApi.update, ({ viewer, params, body }) =>
    updateDog(context, viewer, params.id, body),
  );
  handle(app, dogsApi.remove, ({ viewer, params }) => deleteDog(context, viewer, params.id));
};
