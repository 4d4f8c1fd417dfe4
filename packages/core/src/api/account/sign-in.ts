import { z } from 'zod';
import { asciiDigits } from '../../digits';
import { limits } from '../../limits';
import { typedPhone } from '../common';
import { endpoint } from '../endpoint';
import { account } from './profile';

const signInCode = z
  .string()
  .overwrite((typed) => asciiDigits(typed).replace(/[\s\p{Cf}\p{Pd}]/gu, ''))
  .regex(new RegExp(`^\\d{${limits.codeDigits}}$`), `Enter the ${limits.codeDigits}-digit code.`);

export const signInApi = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'Text a sign-in code',
    access: 'public',
    body: z.object({ phone: typedPhone }),
    response: z.object({ phone: z.string(), resendAfterSeconds: z.int() }),
  }),
  verifyCode: endpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a code for a session',
    access: 'public',
    body: z.object({ phone: typedPhone, code: signInCode }),
    response: z.object({ token: z.string(), user: account }),
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'session',
  }),
  signOutOthers: endpoint({
    method: 'POST',
    path: '/auth/sign-out-others',
    summary: 'End every other session of your account',
    access: 'session',
  }),
};
