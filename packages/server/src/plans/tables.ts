export interface PlanTables {
  /** A user's Premium. It covers whichever family the user is in. */
  subscriptions: {
    userId: string;
    source: 'store' | 'operator';
    transactionId: string | null;
    expiresAt: Date;
  };
  /** The row outlives the trial, which is how a family gets only one. */
  trials: { familyId: string; transactionId: string; expiresAt: Date };
}
