import { friendshipsApi } from '@dos/core/api/friendships';
import { handle, type Routes } from '../http/handle';
import { listFriendships } from '../services/friendship-rows';
import { decideFriendship, requestFriendship } from '../services/friendships';

export const friendshipRoutes: Routes = (app, context) => {
  handle(app, friendshipsApi.list, ({ viewer, query }) => listFriendships(context, viewer, query));
  handle(app, friendshipsApi.request, ({ viewer, body }) =>
    requestFriendship(context, viewer, body),
  );
  handle(app, friendshipsApi.accept, ({ viewer, params }) =>
    decideFriendship(context, viewer, params.id, 'accepted'),
  );
  handle(app, friendshipsApi.decline, ({ viewer, params }) =>
    decideFriendship(context, viewer, params.id, 'declined'),
  );
  handle(app, friendshipsApi.cancel, ({ viewer, params }) =>
    decideFriendship(context, viewer, params.id, 'cancelled'),
  );
};
