import { safetyApi } from '@dos/core/api/safety';
import { handle, type Routes } from '../http/handle';
import { blockUser, listBlocked, unblockUser } from '../services/safety/blocks';
import { readReachedLimits } from '../services/safety/caps/reached';
import { fileReport, listClosedChats } from '../services/safety/reports';

export const safetyRoutes: Routes = (app, context) => {
  handle(app, safetyApi.blocked, ({ viewer, query }) => listBlocked(context, viewer, query));
  handle(app, safetyApi.block, ({ viewer, params }) => blockUser(context, viewer, params.userId));
  handle(app, safetyApi.unblock, ({ viewer, params }) =>
    unblockUser(context, viewer, params.userId),
  );
  handle(app, safetyApi.closedChats, ({ viewer, query }) =>
    listClosedChats(context, viewer, query),
  );
  handle(app, safetyApi.reachedLimits, ({ viewer }) => readReachedLimits(context, viewer));
  handle(app, safetyApi.report, ({ viewer, body }) => fileReport(context, viewer, body));
};
