import type { Context } from '../context';
import { openContext } from '../open-context';
import { readSettings } from '../settings';

/** Runs a command that needs the data but serves nothing. */
export async function withContext(
  work: (context: Context) => Promise<void>,
  { migrates = false } = {},
): Promise<void> {
  const { context, close } = await openContext(readSettings(process.env), { migrates });
  await work(context).finally(close);
}
