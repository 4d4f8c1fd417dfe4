import { accountDataApi } from '@dos/core/api/account/data';
import { profileApi } from '@dos/core/api/account/profile';
import { signInApi } from '@dos/core/api/account/sign-in';
import { idParams } from '@dos/core/api/common';
import { z } from 'zod';
import { notFound } from '../access/found';
import { handle, type Routes } from '../http/handle';
import { deleteAccount, listDogsAtStake } from '../services/account/deletion';
import { openExport, readLatestExport, requestExport } from '../services/account/exports';
import { readAccount, updateAccount } from '../services/account/profile';
import { endOtherSessions, endSession } from '../services/account/sessions';
import { requestCode, verifyCode } from '../services/account/sign-in';

const EXPORTS_PER_MINUTE = 10;

const exportLink = idParams.extend({ expires: z.string(), signature: z.string() });

export const accountRoutes: Routes = (app, context) => {
  handle(app, signInApi.requestCode, ({ body, request }) =>
    requestCode(context, body.phone, request.ip),
  );
  handle(app, signInApi.verifyCode, ({ body }) => verifyCode(context, body.phone, body.code));
  handle(app, signInApi.signOut, ({ viewer }) => endSession(context, viewer));
  handle(app, signInApi.signOutOthers, ({ viewer }) => endOtherSessions(context, viewer));

  handle(app, profileApi.read, ({ viewer }) => readAccount(context.db, viewer.id));
  handle(app, profileApi.update, ({ viewer, body }) => updateAccount(context, viewer, body));

  handle(app, accountDataApi.dogsAtStake, ({ viewer }) => listDogsAtStake(context, viewer));
  handle(app, accountDataApi.remove, ({ viewer }) => deleteAccount(context, viewer));
  handle(app, accountDataApi.latestExport, ({ viewer }) => readLatestExport(context, viewer));
  handle(app, accountDataApi.requestExport, ({ viewer }) => requestExport(context, viewer), {
    rateLimit: { max: EXPORTS_PER_MINUTE },
  });

  app.get<{ Params: Record<string, string>; Querystring: Record<string, unknown> }>(
    '/me/export/:id.zip',
    { config: { access: 'session' }, schema: { hide: true } },
    async ({ viewer, params, query }, reply) => {
      const { data: link } = exportLink.safeParse({ ...query, ...params });
      if (!viewer || !link) throw notFound('export');
      const file = await openExport(context, viewer, link.id, link);
      const { size } = await file.stat();
      return reply
        .type('application/zip')
        .header('content-length', size)
        .send(file.createReadStream());
    },
  );
};
