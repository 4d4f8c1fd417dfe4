import { z } from 'zod';

/** The query of an action that means one thing in one state, and something else in another. */
export function expectedState<const State extends string>(
  ...states: [State, ...State[]]
): z.ZodObject<{ expected: z.ZodOptional<z.ZodEnum<{ [Name in State]: Name }>> }> {
  return z.object({
    expected: z.enum(states).optional().describe('Refuses with 409 if the status is another.'),
  });
}
