import { walksApi } from '@dos/core/api/walks';
import { handle, type Routes } from '../http/handle';
import { joinWalk, leaveWalk } from '../services/walks/attending';
import { cancelWalk, createWalk } from '../services/walks/organising';
import { listMyWalks, listOpenWalks, readWalk } from '../services/walks/reading';
import { removeParticipant } from '../services/walks/removal';

export const walkRoutes: Routes = (app, context) => {
  handle(app, walksApi.mine, ({ viewer, query }) => listMyWalks(context, viewer, query));
  handle(app, walksApi.nearby, ({ viewer, query }) => listOpenWalks(context, viewer, query));
  handle(app, walksApi.create, ({ viewer, body }) => createWalk(context, viewer, body));
  handle(app, walksApi.read, ({ viewer, params }) =>
    readWalk(context.db, viewer, params.id, context.clock.now()),
  );
  handle(app, walksApi.join, ({ viewer, params, query, body }) =>
    joinWalk(context, viewer, params.id, body?.dogIds, query.expected),
  );
  handle(app, walksApi.leave, ({ viewer, params, query }) =>
    leaveWalk(context, viewer, params.id, query.expected),
  );
  handle(app, walksApi.removeParticipant, ({ viewer, params }) =>
    removeParticipant(context, viewer, params.id, params.userId),
  );
  handle(app, walksApi.cancel, ({ viewer, params }) => cancelWalk(context, viewer, params.id));
};
