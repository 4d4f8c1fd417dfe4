import { accountApi } from '@dos/core/api/account';
import { idParams } from '@dos/core/api/common';
import { z } from 'zod';
import { notFound } from '../access/found';
import { handle, type Routes } from '../http/handle';
import { deleteAccount, listDogsAtStake } from '../services/account/deletion';
import { openExport, readLatestExport, requestExport } from '../services/account/exports';

const EXPORTS_PER_MINUTE = 10;

const exportLink = idParams.extend({ expires: z.string(), signature: z.string() });

export const accountRoutes: Routes = (app, context) => {
  handle(app, accountApi.dogsAtStake, ({ viewer }) => listDogsAtStake(context, viewer));
  handle(app, accountApi.remove, ({ viewer }) => deleteAccount(context, viewer));
  handle(app, accountApi.latestExport, ({ viewer }) => readLatestExport(context, viewer));
  handle(app, accountApi.requestExport, ({ viewer }) => requestExport(context, viewer), {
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
        .headers({ 'content-length': size, 'cache-control': 'no-store' })
        .send(file.createReadStream());
    },
  );
};
