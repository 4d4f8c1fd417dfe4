import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { Refusal } from '@dos/core/api/errors';
import staticFiles from '@fastify/static';
import type { Routes } from '../http/handle';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FOR_GOOD = { maxAge: '1y', immutable: true };
/** An ETag is a size and a time, and an installer can leave both the same in two releases. */
const EVERY_TIME = { maxAge: 0, etag: false, lastModified: false };
const openRoute = { config: { access: 'public' }, schema: { hide: true } } as const;

export const webAppRoutes: Routes = async (app, { settings }) => {
  const root = settings.webBuildDir;
  await app.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  for (const path of ['/', '/app']) {
    app.get(path, openRoute, (_request, reply) => reply.redirect('/app/'));
  }

  // A page cannot clear the browser's cache of photos by itself.
  app.delete('/app/cache', openRoute, (_request, reply) =>
    reply.header('clear-site-data', '"cache"').code(204).send(),
  );

  app.get<{ Params: { '*': string } }>('/app/*', openRoute, ({ params }, reply) => {
    // A path without an extension is one of the app's own screens.
    const file = extname(params['*']) ? params['*'] : 'index.html';
    if (file === 'index.html' && !existsSync(join(root, file))) {
      throw new Refusal('not_found', 'The web app is not built. Run "npm run build:web".');
    }
    return reply.sendFile(file, HASHED_NAME.test(file) ? FOR_GOOD : EVERY_TIME);
  });
};
