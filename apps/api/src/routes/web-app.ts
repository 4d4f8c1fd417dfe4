import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { Refusal } from '@dos/core/api/errors';
import staticFiles from '@fastify/static';
import type { Routes } from '../http/handle';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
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

  app.get<{ Params: { '*': string } }>('/app/*', openRoute, ({ params }, reply) => {
    // A path without an extension is one of the app's own screens.
    const file = extname(params['*']) ? params['*'] : 'index.html';
    if (file === 'index.html' && !existsSync(join(root, file))) {
      throw new Refusal('not_found', 'The web app is not built. Run "npm run build:web".');
    }
    const caching = HASHED_NAME.test(file) ? { maxAge: '1y', immutable: true } : { maxAge: 0 };
    return reply.sendFile(file, caching);
  });
};
