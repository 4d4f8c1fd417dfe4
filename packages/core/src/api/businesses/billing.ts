import { z } from 'zod';
import { limits } from '../../limits';
import { requiredText } from '../../text';
import { idParams } from '../common';
import { endpoint } from '../endpoint';

export const SUBSCRIPTION_STATUSES = ['none', 'active', 'past_due', 'cancelled'] as const;

export const subscription = z.object({
  /** `past_due` becomes `cancelled` when its grace period ends. */
  subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES),
  /** Whether announcements and statistics are open now. */
  isSubscribed: z.boolean(),
  /** Set while `past_due`. */
  graceEndsAt: z.string().nullable(),
});
export type Subscription = z.output<typeof subscription>;

const subscriptionChange = z.object({
  subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES).exclude(['none']),
  subscriptionRef: requiredText(limits.title, 'Send the reference of the purchase.').optional(),
});
export type SubscriptionChange = z.output<typeof subscriptionChange>;

const ofListing = {
  path: '/businesses/:id/subscription',
  access: 'session',
  params: idParams,
  response: subscription,
} as const;

export const billingApi = {
  read: endpoint({ ...ofListing, method: 'GET', summary: "Read your listing's subscription" }),
  report: endpoint({
    ...ofListing,
    method: 'PUT',
    summary: 'Report what happened to a test subscription. No payment is taken or checked',
    body: subscriptionChange,
  }),
};
