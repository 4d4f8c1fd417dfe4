import { carersApi, invitesApi } from '@dos/core/api/carers';
import { handle, type Routes } from '../http/handle';
import { listCarers, removeCarer, transferDog } from '../services/carers/carers';
import {
  acceptInvite,
  declineInvite,
  inviteCarer,
  listMyInvites,
} from '../services/carers/invites';

export const carerRoutes: Routes = (app, context) => {
  const { publicUrl, smsGatewayUrl } = context.settings;
  handle(app, carersApi.list, ({ viewer, params }) => listCarers(context, viewer, params.id));
  handle(app, carersApi.invite, ({ viewer, params, body, request }) =>
    inviteCarer(context, viewer, {
      ...body,
      dogId: params.id,
      address: request.ip,
      // The listening address suits only a text that is read in this machine's terminal.
      linkOrigin: publicUrl ?? (smsGatewayUrl ? undefined : app.listeningOrigin),
    }),
  );
  handle(app, carersApi.remove, ({ viewer, params, query }) =>
    removeCarer(context, viewer, params.id, params.carerId, query.expected),
  );
  handle(app, carersApi.transfer, ({ viewer, params, body }) =>
    transferDog(context, viewer, params.id, body.carerId),
  );

  handle(app, invitesApi.mine, ({ viewer }) => listMyInvites(context, viewer));
  handle(app, invitesApi.accept, ({ viewer, params }) => acceptInvite(context, viewer, params.id));
  handle(app, invitesApi.decline, ({ viewer, params }) =>
    declineInvite(context, viewer, params.id),
  );
};
