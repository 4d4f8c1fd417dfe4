import { savesApi } from '@dos/core/api/saves';
import { handle, type Routes } from '../http/handle';
import { closeTicket } from '../services/saves';

export const saveRoutes: Routes = (app, context) => {
  handle(app, savesApi.close, ({ viewer, params }) =>
    closeTicket(context, { userId: viewer.id, id: params.id }),
  );
};
