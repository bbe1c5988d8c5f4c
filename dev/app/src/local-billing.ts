import { LIMITS } from '@anouta/core';
import type { BillingService, StoreEntitlement } from '@anouta/mobile';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const STORAGE_KEY = 'anouta-dev.purchase';
const DAY_MS = 24 * 60 * 60 * 1000;
const PLAN_DAYS = { trial: LIMITS.trialDays, premium: 30 };

async function readPurchase(): Promise<StoreEntitlement | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json === null) return null;
  const purchase = JSON.parse(json) as StoreEntitlement;
  return Date.parse(purchase.expiresAt) > Date.now() ? purchase : { ...purchase, plan: 'free' };
}

/** A store in which every purchase succeeds. Only the dev server accepts its receipts. */
export const localBilling: BillingService = {
  getMonthlyPrice: async () => '¥480',
  getEntitlement: readPurchase,
  restore: readPurchase,

  async purchase(plan) {
    const expiresAt = new Date(Date.now() + PLAN_DAYS[plan] * DAY_MS).toISOString();
    const receipt = JSON.stringify({ transactionId: randomUUID(), plan, expiresAt });
    const purchase = { plan, expiresAt, receipt };
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(purchase));
    return purchase;
  },
};
