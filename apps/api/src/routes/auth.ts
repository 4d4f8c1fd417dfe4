import { authApi } from '@dos/core/api/auth';
import { handle, type Routes } from '../http/handle';
import { endSession } from '../services/sessions';
import { requestCode, verifyCode } from '../services/sign-in';

export const authRoutes: Routes = (app, context) => {
  handle(app, authApi.requestCode, ({ body, request }) =>
    requestCode(context, body.phone, request.ip),
  );
  handle(app, authApi.verifyCode, ({ body }) => verifyCode(context, body.phone, body.code));
  handle(app, authApi.signOut, ({ viewer }) => endSession(context, viewer));
};
