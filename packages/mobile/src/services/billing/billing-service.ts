import type { Plan } from '@anouta/core';

/** What the app store says a user holds. It counts only once the server accepts `receipt`. */
export interface StoreEntitlement {
  plan: Plan;
  expiresAt: string;
  receipt: string;
}

export interface BillingService {
  /** Formatted by the store in its own currency, for example "¥480". */
  getMonthlyPrice(): Promise<string>;
  /** Never prompts. Null when the store knows of no purchase. */
  getEntitlement(): Promise<StoreEntitlement | null>;
  /** Null when the user cancels. */
  purchase(plan: Exclude<Plan, 'free'>): Promise<StoreEntitlement | null>;
  /** Null when there is nothing to restore. */
  restore(): Promise<StoreEntitlement | null>;
}
