import type { Database } from '../db/database';

/** Every job, with the data that it is given. `handlers.ts` says what each does. */
export interface JobData {
  /** `cell` is where the listing stood when it was sent. */
  'deliver-announcement': { announcementId: string; cell: number; radiusKm: number };
  'build-export': { exportId: string };
  'sweep-exports': object;
  'purge-accounts': object;
  'sweep-media': object;
  'forget-sign-ins': object;
  'forget-save-tickets': object;
  'end-idle-sessions': object;
  'tend-safety-records': object;
  'clear-lapsed-dates': object;
  'trim-nearby-changes': object;
  'tell-of-new-dogs': object;
}

export type JobName = keyof JobData;

export interface Jobs {
  /** The job exists only if the transaction commits. */
  enqueue: <Name extends JobName>(tx: Database, name: Name, data: JobData[Name]) => Promise<void>;
}
