import { Refusal } from '@dos/core/api/errors';
import pLimit, { type Limit } from 'p-limit';
import type { Viewer } from '../../access/viewer';
import { RESERVE_BYTES, freeBytes } from '../../adapters/disk-space';
import { withSpooled } from '../../adapters/spool';
import type { Context } from '../../context';
import { uploadPhoto } from './uploads';

/** Uploads that are arriving or waiting. They take disk space, and next to no memory. */
export const UNDER_WAY = { onServer: 200, perAccount: 20 };
const IN_MEMORY = 2;
const RETRY = { retryAfterSeconds: 10 };

interface Upload {
  /** The most that `content` can hold. */
  bytes: number;
  content: AsyncIterable<Buffer>;
}

type Intake = (uploader: Viewer, upload: Upload) => Promise<{ url: string }>;

/** One server's queue of uploads. Accounts take turns, so one's backlog delays others little. */
export function createIntake(context: Context): Intake {
  const { dataDir, hasRateLimits } = context.settings;
  const onServer = { uploads: 0, bytes: 0, inTurn: pLimit(IN_MEMORY) };
  const accounts = new Map<string, { uploads: number; inTurn: Limit }>();

  return async (uploader, { bytes, content }) => {
    if ((await freeBytes(dataDir)) - onServer.bytes - bytes < RESERVE_BYTES.uploads) {
      throw new Refusal('unavailable', 'The server has no room for photos. Try again later.');
    }
    const account = accounts.get(uploader.id) ?? { uploads: 0, inTurn: pLimit(IN_MEMORY) };
    if (hasRateLimits && account.uploads >= UNDER_WAY.perAccount) {
      const message = `You can upload ${UNDER_WAY.perAccount} photos at a time. Wait for those.`;
      throw new Refusal('rate_limited', message, RETRY);
    }
    if (onServer.uploads >= UNDER_WAY.onServer) {
      throw new Refusal('unavailable', 'The server is busy with photos. Try again soon.', RETRY);
    }

    accounts.set(uploader.id, account);
    account.uploads++;
    onServer.uploads++;
    onServer.bytes += bytes;
    try {
      return await withSpooled(dataDir, content, (read) =>
        account.inTurn(() =>
          onServer.inTurn(async () => uploadPhoto(context, uploader, await read())),
        ),
      );
    } finally {
      if (--account.uploads === 0) accounts.delete(uploader.id);
      onServer.uploads--;
      onServer.bytes -= bytes;
    }
  };
}
