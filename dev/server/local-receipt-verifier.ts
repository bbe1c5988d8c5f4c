import { planSchema } from '@anouta/core';
import type { ReceiptVerifier } from '@anouta/server/plans/receipt-verifier';
import { z } from 'zod';

const receiptSchema = z.object({
  transactionId: z.uuid(),
  plan: planSchema,
  expiresAt: z.iso.datetime().transform((text) => new Date(text)),
});

/** Accepts the unsigned JSON receipts that the dev app's billing stand-in writes. */
export const localReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    try {
      return receiptSchema.parse(JSON.parse(receipt));
    } catch {
      return null;
    }
  },
};
