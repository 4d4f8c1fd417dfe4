import { healthApi } from '@dos/core/api/health';
import { handle, type Routes } from '../http/handle';
import { addEntry, deleteEntry, listEntries, updateEntry } from '../services/health/entries';

export const healthRoutes: Routes = (app, context) => {
  handle(app, healthApi.list, ({ viewer, params, query }) =>
    listEntries(context, viewer, params.id, query),
  );
  handle(app, healthApi.create, ({ viewer, params, body }) =>
    addEntry(context, viewer, params.id, body),
  );
  handle(app, healthApi.update, ({ viewer, params: { id, entryId }, body }) =>
    updateEntry(context, viewer, { dogId: id, entryId }, body),
  );
  handle(app, healthApi.remove, ({ viewer, params: { id, entryId } }) =>
    deleteEntry(context, viewer, { dogId: id, entryId }),
  );
};
