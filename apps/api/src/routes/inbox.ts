import { inboxApi } from '@dos/core/api/inbox';
import { handle, type Routes } from '../http/handle';
import { countUnread, listInbox, markInboxRead, registerDevice } from '../services/inbox/inbox';

export const inboxRoutes: Routes = (app, context) => {
  handle(app, inboxApi.list, ({ viewer, query }) => listInbox(context, viewer, query));
  handle(app, inboxApi.markRead, ({ viewer, body }) => markInboxRead(context, viewer, body.upToId));
  handle(app, inboxApi.unread, ({ viewer }) => countUnread(context, viewer));
  handle(app, inboxApi.registerDevice, ({ viewer, body }) => registerDevice(context, viewer, body));
};
