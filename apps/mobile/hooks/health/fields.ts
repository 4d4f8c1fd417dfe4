import {
  entryField,
  type EntryContent,
  type EntryField,
  type EntryFields,
  type HealthType,
} from '@dos/core/api/health';
import { t } from 'i18next';
import { formatDay } from '@/lib/i18n/dates';

/** What each kind of entry asks for, in the form's order. */
const FORM_FIELDS: Record<HealthType, EntryField[]> = {
  vaccination: ['title', 'date', 'nextDueDate', 'product', 'vet', 'notes'],
  deworming: ['title', 'date', 'nextDueDate', 'product', 'notes'],
  visit: ['title', 'date', 'nextDueDate', 'vet', 'notes'],
  insurance: ['title', 'insurer', 'policyNo', 'date', 'validUntil', 'nextDueDate', 'notes'],
};

/** Its kind's fields, and any other that a client of the API has filled. */
export function fieldsOf(entry: EntryContent): EntryField[] {
  const filled = entryField.options.filter((field) => entry[field] !== null);
  return [...new Set([...FORM_FIELDS[entry.type], ...filled])];
}

export function isDateField(field: EntryField): boolean {
  return field === 'date' || field === 'nextDueDate' || field === 'validUntil';
}

export function fieldLabel(type: HealthType, field: EntryField): string {
  return field === 'date' || field === 'nextDueDate'
    ? t(`health.${type}.${field}`)
    : t(`health.field.${field}`);
}

export function shownValue(entry: EntryFields, field: EntryField): string {
  const value = entry[field];
  return value && isDateField(field) ? formatDay(value) : (value ?? '');
}

/** A line such as "Vet: Park Vets" for each filled field that is not shown elsewhere. */
export function detailLines(entry: EntryContent, shownElsewhere: EntryField[]): string[] {
  return fieldsOf(entry).flatMap((field) => {
    if (entry[field] === null || shownElsewhere.includes(field)) return [];
    return `${fieldLabel(entry.type, field)}: ${shownValue(entry, field)}`;
  });
}

/** Oldest first. Ties are broken so that the order is the same on every carer's phone. */
export function inDateOrder<Entry extends EntryContent>(
  entries: Entry[],
  type: HealthType,
): Entry[] {
  return entries
    .filter((entry) => entry.type === type)
    .sort((a, b) => (a.date + a.id < b.date + b.id ? -1 : 1));
}
