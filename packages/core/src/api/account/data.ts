import { z } from 'zod';
import { page, person } from '../common';
import { endpoint } from '../endpoint';

export const DELETION_WORD = 'DELETE';

export const deletionRequest = z.object({
  confirm: z
    .string(`Type ${DELETION_WORD} to confirm.`)
    .trim()
    .refine((typed): boolean => typed === DELETION_WORD, `Type ${DELETION_WORD} to confirm.`),
});

const dataExport = z.object({
  id: z.string(),
  status: z.enum(['preparing', 'ready']),
  requestedAt: z.string(),
  /** When the file is deleted. Null while it is prepared. */
  expiresAt: z.string().nullable(),
  /** A short-lived link to the ZIP, which also needs its owner's session. Null while it is prepared. */
  url: z.string().nullable(),
});
export type DataExport = z.output<typeof dataExport>;

const sharedDog = z.object({ id: z.string(), name: z.string(), coCarers: z.array(person) });
export type SharedDog = z.output<typeof sharedDog>;

export const accountDataApi = {
  requestExport: endpoint({
    method: 'POST',
    path: '/me/export',
    summary: 'Start a ZIP of your data, in place of any earlier one',
    access: 'session',
    response: dataExport,
  }),
  latestExport: endpoint({
    method: 'GET',
    path: '/me/export',
    summary: 'Read the state of your export. Null when there is none',
    access: 'session',
    response: dataExport.nullable(),
  }),
  dogsAtStake: endpoint({
    method: 'GET',
    path: '/me/deletion',
    summary: 'List your shared dogs, with the co-carers who would lose them with your account',
    access: 'session',
    response: page(sharedDog),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account and everything in it',
    access: 'session',
    body: deletionRequest,
  }),
};
