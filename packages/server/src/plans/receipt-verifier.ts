import type { Plan } from '@anouta/core';

/** The current state of a store subscription. */
export interface VerifiedPurchase {
  /** Stays the same over renewals, like the App Store's original transaction id. */
  transactionId: string;
  /** `free` means that the store has revoked or ended the subscription. */
  plan: Plan;
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Resolves to null when the store rejects the receipt. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
