import { z } from 'zod';

export const planSchema = z.enum(['free', 'trial', 'premium']);
export type Plan = z.infer<typeof planSchema>;

/** The best plan that any member holds, and the family's search quota. */
export const entitlementSchema = z.object({
  plan: planSchema,
  expiresAt: z.string().nullable(),
  isTrialAvailable: z.boolean(),
  /** Searches charged to the free quota since `periodStart`. */
  humSearchesThisMonth: z.number(),
  /** Null when the plan has no limit. */
  searchesLeft: z.number().nullable(),
  periodStart: z.string(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const receiptRequestSchema = z.object({ receipt: z.string().min(1).max(16_384) });
