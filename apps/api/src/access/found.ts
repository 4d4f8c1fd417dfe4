import { Refusal } from '@dos/core/api/errors';

/** The one answer for a record that is missing and for one that the viewer may not see. */
export function notFound(noun: string): Refusal {
  return new Refusal('not_found', `That ${noun} could not be found.`);
}

/** The first row of a query whose `where` holds the access rule. */
export function found<Row>([row]: Row[], noun: string): Row {
  if (row === undefined) throw notFound(noun);
  return row;
}
