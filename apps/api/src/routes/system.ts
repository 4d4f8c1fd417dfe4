import { systemApi } from '@dos/core/api/system';
import { handle, type Routes } from '../http/handle';
import { checkHealth } from '../services/system';

export const systemRoutes: Routes = (app, context) => {
  handle(app, systemApi.health, () => checkHealth(context));
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
};
