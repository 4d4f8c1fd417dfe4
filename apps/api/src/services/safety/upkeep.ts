import type { Context } from '../../context';
import { sweepMedia } from '../photos/sweep';
import { forgetLapsedUses } from './caps/uses';
import { forgetFormerAccounts } from './former-accounts';
import { forgetExpiredReports } from './report-copies';

/** Lets go of what has been kept for its time. */
export async function tendSafetyRecords(context: Context): Promise<void> {
  await forgetExpiredReports(context);
  await sweepMedia(context);
  await forgetFormerAccounts(context);
  await forgetLapsedUses(context);
}
