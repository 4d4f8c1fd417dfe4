import { Refusal } from '@dos/core/api/errors';

/** Refuses an action that was chosen in another state. `news` says what each state now means. */
export function requireExpected<State extends string>(
  expected: State | undefined,
  current: State,
  news: Record<State, string>,
): void {
  if (expected !== undefined && expected !== current) throw new Refusal('conflict', news[current]);
}
