import { meApi } from '@dos/core/api/me';
import { handle, type Routes } from '../http/handle';
import { readAccount, updateAccount } from '../services/me';

export const meRoutes: Routes = (app, context) => {
  handle(app, meApi.read, ({ viewer }) => readAccount(context.db, viewer.id));
  handle(app, meApi.update, ({ viewer, body }) => updateAccount(context, viewer, body));
};
