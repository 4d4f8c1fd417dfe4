import { chatApi } from '@dos/core/api/chat';
import { handle, type Routes } from '../http/handle';
import { listConversations, readConversation } from '../services/chat/conversations';
import { listMessages } from '../services/chat/messages';

export const chatRoutes: Routes = (app, context) => {
  handle(app, chatApi.list, ({ viewer, query }) => listConversations(context, viewer, query));
  handle(app, chatApi.read, ({ viewer, params }) => readConversation(context, viewer, params.id));
  handle(app, chatApi.messages, ({ viewer, params, query }) =>
    listMessages(context, viewer, params.id, query),
  );
};
