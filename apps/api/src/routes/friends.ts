import { friendsApi } from '@dos/core/api/friends/friendships';
import { peopleApi } from '@dos/core/api/friends/people';
import { handle, type Routes } from '../http/handle';
import { decideFriendship, requestFriendship } from '../services/friends/friendships';
import { readAcquaintance, readPerson } from '../services/friends/people';
import { listFriendships } from '../services/friends/rows';

export const friendRoutes: Routes = (app, context) => {
  handle(app, peopleApi.read, ({ viewer, params }) => readPerson(context, viewer, params.id));
  handle(app, peopleApi.acquaintance, ({ viewer, params }) =>
    readAcquaintance(context, viewer, params.id),
  );
  handle(app, friendsApi.list, ({ viewer, query }) => listFriendships(context, viewer, query));
  handle(app, friendsApi.request, ({ viewer, body }) => requestFriendship(context, viewer, body));
  handle(app, friendsApi.accept, ({ viewer, params }) =>
    decideFriendship(context, viewer, params.id, 'accepted'),
  );
  handle(app, friendsApi.decline, ({ viewer, params }) =>
    decideFriendship(context, viewer, params.id, 'declined'),
  );
  handle(app, friendsApi.cancel, ({ viewer, params, query }) =>
    decideFriendship(context, viewer, params.id, 'cancelled', query.expected),
  );
};
