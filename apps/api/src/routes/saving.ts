import { savesApi } from '@dos/core/api/saving';
import { handle, type Routes } from '../http/handle';
import { closeTicket } from '../services/saving';

export const saveRoutes: Routes = (app, context) => {
  handle(app, savesApi.close, ({ viewer, params }) =>
    closeTicket(context, { userId: viewer.id, id: params.id }),
  );
};
