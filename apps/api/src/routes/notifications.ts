import { notificationsApi } from '@dos/core/api/notifications';
import { handle, type Routes } from '../http/handle';
import { countUnread, listInbox, markInboxRead, registerDevice } from '../services/inbox';

export const notificationRoutes: Routes = (app, context) => {
  handle(app, notificationsApi.list, ({ viewer, query }) => listInbox(context, viewer, query));
  handle(app, notificationsApi.markRead, ({ viewer, body }) =>
    markInboxRead(context, viewer, body.upToId),
  );
  handle(app, notificationsApi.unread, ({ viewer }) => countUnread(context, viewer));
  handle(app, notificationsApi.registerDevice, ({ viewer, body }) =>
    registerDevice(context, viewer, body),
  );
};
