import { HEALTH_TYPES } from '@dos/core/api/health';
import { NOTIFICATION_SUBJECTS } from '@dos/core/api/inbox';
import { z } from 'zod';

/** What a tap opens. It waits inside the system's notifications, so it is parsed on the way back. */
export const pushSubject = z.object({
  type: z.enum(NOTIFICATION_SUBJECTS),
  id: z.string(),
  /** Of a health record. */
  tab: z.enum(HEALTH_TYPES).optional(),
});
export type PushSubject = z.output<typeof pushSubject>;

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  subject: PushSubject;
  /** Absent, or in the past, means now. */
  at?: Date;
}

/** Notifications on this device. A push vendor would sit behind the same interface. */
export interface Push {
  readPermission: () => Promise<PushPermission>;
  /** Shows the system's question, unless it has been answered. */
  requestPermission: () => Promise<PushPermission>;
  registerDevice: () => Promise<void>;
  /** Does nothing without permission. */
  scheduleLocal: (notification: LocalNotification) => Promise<void>;
  /**
   * Makes `upcoming` the only notifications that are still to come. Android's alarms go off late, so
   * any of `past` that the device still holds is shown now.
   */
  replaceScheduled: (upcoming: LocalNotification[], past: LocalNotification[]) => Promise<void>;
  /** Takes away one that is showing. */
  dismiss: (id: string) => Promise<void>;
  /** Takes away all that are showing or still to come. */
  clear: () => Promise<void>;
  /** Reports taps, first the one that started the app. Returns the function that stops. */
  onTap: (listener: (subject: PushSubject) => void) => () => void;
}
