import { z } from 'zod';
import { calendarDate } from '../calendar';
import { baseShape } from '../edits';
import { limits } from '../limits';
import { line, requiredLine, text } from '../text';
import { id, idParams, page, pageQuery } from './common';
import { endpoint } from './endpoint';

export const HEALTH_TYPES = ['vaccination', 'deworming', 'visit', 'insurance'] as const;
export type HealthType = (typeof HEALTH_TYPES)[number];

/** What an entry says. The phone's queue stores this shape too. */
export const entryContent = z.object({
  id: z.string(),
  type: z.enum(HEALTH_TYPES),
  date: z.string(),
  title: z.string(),
  product: z.string().nullable(),
  nextDueDate: z.string().nullable(),
  vet: z.string().nullable(),
  policyNo: z.string().nullable(),
  insurer: z.string().nullable(),
  validUntil: z.string().nullable(),
  notes: z.string().nullable(),
});
export type EntryContent = z.output<typeof entryContent>;

export const healthEntry = entryContent.extend({
  dogId: z.string(),
  /** Null once the author's account is deleted. */
  createdBy: z.string().nullable(),
});
export type HealthEntry = z.output<typeof healthEntry>;

function optional(field: z.ZodString): z.ZodNullable<z.ZodString> {
  return field.nullable().overwrite((value) => value || null);
}

const entryFields = z.object({
  date: calendarDate,
  title: requiredLine(limits.title, 'Enter a title.'),
  product: optional(line(limits.title)),
  nextDueDate: calendarDate.nullable(),
  vet: optional(line(limits.title)),
  policyNo: optional(line(limits.title)),
  insurer: optional(line(limits.title)),
  validUntil: calendarDate.nullable(),
  notes: optional(text(limits.notes)),
});
export type EntryFields = z.output<typeof entryFields>;

export const entryField = entryFields.keyof();
export type EntryField = z.output<typeof entryField>;

/** A whole entry. The form checks it, and so does the server once it has merged an edit. */
export const wholeEntry = entryFields
  .refine(({ date, nextDueDate }) => !nextDueDate || nextDueDate > date, {
    path: ['nextDueDate'],
    error: "The next due date must be after the entry's date.",
  })
  .refine(({ date, validUntil }) => !validUntil || validUntil >= date, {
    path: ['validUntil'],
    error: 'Cover cannot end before it starts.',
  });

export const BLANK_DETAILS = {
  product: null,
  nextDueDate: null,
  vet: null,
  policyNo: null,
  insurer: null,
  validUntil: null,
  notes: null,
} satisfies Partial<EntryFields>;

const newEntry = entryFields
  .partial()
  .required({ date: true, title: true })
  .extend({ id: id.optional(), type: z.enum(HEALTH_TYPES, 'Choose a kind of entry.') });
export type NewEntry = z.output<typeof newEntry>;

const entryChanges = entryFields.partial().extend({
  ...baseShape,
  /** With it, a repeat changes nothing, so it cannot undo what another carer wrote in between. */
  editId: id.optional(),
});
export type EntryChanges = z.output<typeof entryChanges>;

const record = { path: '/dogs/:id/health', access: 'session', params: idParams } as const;
const entry = {
  path: '/dogs/:id/health/:entryId',
  access: 'session',
  params: idParams.extend({ entryId: id }),
} as const;

export const healthApi = {
  list: endpoint({
    ...record,
    method: 'GET',
    summary: "List a dog's health entries in the order that they were added",
    query: pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(limits.pageSize) }),
    response: page(healthEntry),
  }),
  create: endpoint({
    ...record,
    method: 'POST',
    summary: 'Add a health entry',
    body: newEntry,
    response: healthEntry,
  }),
  update: endpoint({
    ...entry,
    method: 'PATCH',
    summary: 'Change the given fields of a health entry',
    body: entryChanges,
    response: healthEntry,
  }),
  remove: endpoint({ ...entry, method: 'DELETE', summary: 'Delete a health entry' }),
};
