import { FORM_LIMITS, type ReachedLimits } from '@dos/core/api/safety';
import type { Viewer } from '../../../access/viewer';
import type { Context } from '../../../context';
import { refusalFor } from './caps';

/** So that a form can name its limit before anything is typed. */
export async function readReachedLimits(context: Context, viewer: Viewer): Promise<ReachedLimits> {
  const reached: ReachedLimits = {};
  for (const name of FORM_LIMITS) {
    const refusal = await refusalFor(context.db, context, [name, viewer.id]);
    if (refusal) reached[name] = refusal.message;
  }
  return reached;
}
